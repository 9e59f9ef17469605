import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { getWallTime } from '~/domain/time/zonedTime';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { COMMON_TEXT } from '~/locale/common';

export function MissedAlarmNotice(): ReactNode {
  const { alarmController } = useRuntime();
  const missedTime = useAppState(
    ({ missedAlarm, timeZone }) => missedAlarm && getWallTime(missedAlarm.targetAt, timeZone),
  );
  if (!missedTime) return null;
  return (
    <Notice
      tone="warning"
      title={ALARM_TEXT.missedTitle(missedTime)}
      message={ALARM_TEXT.missedMessage}
      action={{ label: COMMON_TEXT.close, onPress: alarmController.dismissMissedAlarm }}
    />
  );
}
