import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { CardHeading } from '~/components/CardHeading';
import { Button } from '~/components/controls/Button';
import { Touchable } from '~/components/controls/Touchable';
import { TitledText } from '~/components/TitledText';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { selectNextOccurrence } from '~/state/selectors';
import { SPACE } from '~/theme/tokens';
import { OccurrenceSummary } from './OccurrenceSummary';

export function NextAlarmCard(): ReactNode {
  const navigation = useNavigation();
  const occurrence = useAppState(selectNextOccurrence);
  const hasAlarms = useAppState((state) => state.alarms.length > 0);
  const openAlarmList = (): void => navigation.navigate('Alarms');
  const editorAction = occurrence ? 'edit' : 'add';

  return (
    <Card isLead style={styles.card}>
      <Touchable aria-label={ALARM_TEXT.showAll} onPress={openAlarmList} style={styles.heading}>
        <CardHeading icon="alarm" label={ALARM_TEXT.next} />
      </Touchable>
      {occurrence ? (
        <OccurrenceSummary occurrence={occurrence} />
      ) : (
        <TitledText
          title={ALARM_TEXT.none}
          message={hasAlarms ? ALARM_TEXT.allOffHint : ALARM_TEXT.noneHint}
        />
      )}
      {hasAlarms && !occurrence ? (
        <Button variant="tinted" label={ALARM_TEXT.shortLabels.showAll} onPress={openAlarmList} />
      ) : (
        <Button
          variant="tinted"
          label={ALARM_TEXT.shortLabels[editorAction]}
          spokenLabel={ALARM_TEXT[editorAction]}
          onPress={() => navigation.navigate('AlarmEditor', { alarmId: occurrence?.alarmId })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between' },
  heading: { marginVertical: -SPACE.sm, paddingVertical: SPACE.sm },
});
