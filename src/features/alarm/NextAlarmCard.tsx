import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '~/components/Card';
import { CardHeading } from '~/components/CardHeading';
import { Button } from '~/components/controls/Button';
import { Touchable } from '~/components/controls/Touchable';
import { TitledText } from '~/components/TitledText';
import { MAX_ALARM_COUNT } from '~/domain/alarm/alarm';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { selectNextOccurrence } from '~/state/selectors';
import { SPACE } from '~/theme/tokens';
import { OccurrenceSummary } from './OccurrenceSummary';

export function NextAlarmCard(): ReactNode {
  const navigation = useNavigation();
  const occurrence = useAppState(selectNextOccurrence);
  const canAddAlarm = useAppState((state) => state.alarms.length < MAX_ALARM_COUNT);

  return (
    <Card isLead style={styles.card}>
      <Touchable
        aria-label={ALARM_TEXT.showAll}
        onPress={() => navigation.navigate('Alarms')}
        style={styles.heading}
      >
        <CardHeading icon="alarm" label={ALARM_TEXT.next} />
      </Touchable>
      {occurrence ? (
        <OccurrenceSummary occurrence={occurrence} />
      ) : (
        <TitledText title={ALARM_TEXT.none} message={ALARM_TEXT.noneHint} />
      )}
      {(occurrence || canAddAlarm) && (
        <Button
          variant="tinted"
          label={occurrence ? ALARM_TEXT.edit : ALARM_TEXT.add}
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
