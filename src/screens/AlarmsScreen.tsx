import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '~/components/controls/Button';
import { EmptyState } from '~/components/EmptyState';
import { Footnote } from '~/components/Footnote';
import { DetailScreen } from '~/components/layout/DetailScreen';
import { Grid } from '~/components/layout/Grid';
import { MAX_ALARM_COUNT } from '~/domain/alarm/alarm';
import { parseWallTime } from '~/domain/time/wallTime';
import { AlarmCard } from '~/features/alarm/AlarmCard';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';

export function AlarmsScreen(): ReactNode {
  const navigation = useNavigation();
  const { isTwoColumn } = useLayout();
  const alarms = useAppState((state) => state.alarms);
  const sortedAlarms = [...alarms].sort(
    (left, right) => parseWallTime(left.targetTime) - parseWallTime(right.targetTime),
  );
  const isFull = alarms.length >= MAX_ALARM_COUNT;
  const footer = (
    <>
      {isFull && <Footnote>{ALARM_TEXT.limitReached(MAX_ALARM_COUNT)}</Footnote>}
      <Button
        icon="add"
        label={ALARM_TEXT.add}
        isDisabled={isFull}
        onPress={() => navigation.navigate('AlarmEditor', {})}
      />
    </>
  );

  return (
    <DetailScreen title={ALARM_TEXT.listTitle} footer={footer}>
      {alarms.length === 0 && (
        <EmptyState icon="alarm" title={ALARM_TEXT.none} message={ALARM_TEXT.noneHint} />
      )}
      <Grid columnCount={isTwoColumn ? 2 : 1}>
        {sortedAlarms.map((alarm) => (
          <AlarmCard key={alarm.id} alarm={alarm} />
        ))}
      </Grid>
    </DetailScreen>
  );
}
