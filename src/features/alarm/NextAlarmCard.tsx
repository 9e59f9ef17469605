import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '~/components/Card';
import { Button } from '~/components/controls/Button';
import { IconLabel } from '~/components/IconLabel';
import { Row } from '~/components/layout/Row';
import { TitledText } from '~/components/TitledText';
import { MAX_ALARM_COUNT } from '~/domain/alarm/alarm';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { selectNextOccurrence } from '~/state/selectors';
import { OccurrenceSummary } from './OccurrenceSummary';

export function NextAlarmCard(): ReactNode {
  const navigation = useNavigation();
  const occurrence = useAppState(selectNextOccurrence);
  const alarmCount = useAppState((state) => state.alarms.length);

  return (
    <Card isLead>
      <IconLabel icon="alarm" label={ALARM_TEXT.next} variant="label" color="accent" />
      {occurrence ? (
        <OccurrenceSummary occurrence={occurrence} />
      ) : (
        <TitledText title={ALARM_TEXT.none} message={ALARM_TEXT.noneHint} />
      )}
      <Row wraps>
        {(occurrence || alarmCount < MAX_ALARM_COUNT) && (
          <Button
            variant="tinted"
            label={occurrence ? ALARM_TEXT.edit : ALARM_TEXT.add}
            onPress={() => navigation.navigate('AlarmEditor', { alarmId: occurrence?.alarmId })}
          />
        )}
        {alarmCount > 0 && (
          <Button
            variant="text"
            label={ALARM_TEXT.showAll}
            onPress={() => navigation.navigate('Alarms')}
          />
        )}
      </Row>
    </Card>
  );
}
