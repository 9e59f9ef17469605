import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { Card } from '~/components/Card';
import { Button } from '~/components/controls/Button';
import { Toggle } from '~/components/controls/Toggle';
import { Touchable } from '~/components/controls/Touchable';
import { IconLabel } from '~/components/IconLabel';
import { Row } from '~/components/layout/Row';
import type { Alarm } from '~/domain/alarm/alarm';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { joinSpoken } from '~/locale/format';
import { selectDisplayTime } from '~/state/selectors';
import { FLEX } from '~/theme/flexStyles';
import { buildAlarmCardViewModel } from './alarmViewModel';

export function AlarmCard({ alarm }: { alarm: Alarm }): ReactNode {
  const navigation = useNavigation();
  const { alarmController } = useRuntime();
  const runAction = useActionRunner();
  const { summary, nextRing, exception, canSkip } = buildAlarmCardViewModel(
    alarm,
    useAppState(selectDisplayTime),
  );

  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          aria-label={joinSpoken(alarm.targetTime, summary, ALARM_TEXT.edit)}
          onPress={() => navigation.navigate('AlarmEditor', { alarmId: alarm.id })}
          style={FLEX.fill}
        >
          <AppText variant="display" color={alarm.enabled ? 'text' : 'secondaryText'}>
            {alarm.targetTime}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {summary}
          </AppText>
        </Touchable>
        <Toggle
          label={ALARM_TEXT.switchLabel(alarm.targetTime)}
          value={alarm.enabled}
          onChange={(enabled) =>
            runAction(() => alarmController.updateAlarm(alarm.id, { enabled }))
          }
        />
      </Row>
      <IconLabel icon="alarm" label={nextRing} />
      {exception !== null && <Badge tone="info" icon="clock" label={exception} />}
      {(canSkip || exception !== null) && (
        <Row wraps>
          {canSkip && (
            <Button
              variant="tinted"
              label={ALARM_TEXT.skipNext}
              onPress={() => runAction(() => alarmController.skipNextRing(alarm.id))}
            />
          )}
          {exception !== null && (
            <Button
              variant="tinted"
              label={ALARM_TEXT.restore}
              onPress={() => runAction(() => alarmController.restoreNextRing(alarm.id))}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
