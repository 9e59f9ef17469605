import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { MINUTE_MS } from '~/domain/time/units';
import { getWallTime } from '~/domain/time/zonedTime';
import { getEventTitle } from '~/features/schedule/planViewModel';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { formatDuration } from '~/locale/format';
import { selectWakeCheck } from '~/state/selectors';

/** Says when the next ring leaves too little time before the first departure, and moves that ring. */
export function LateAlarmNotice(): ReactNode {
  const { alarmController } = useRuntime();
  const runAction = useActionRunner();
  const wakeCheck = useAppState(selectWakeCheck);
  const timeZone = useAppState((state) => state.timeZone);
  const preparationMin = useAppState((state) => state.settings.preparationMin);
  if (!wakeCheck?.moveMin) return null;

  const { plan, occurrence, moveMin } = wakeCheck;
  return (
    <Notice
      tone="warning"
      title={ALARM_TEXT.tooLateTitle}
      message={ALARM_TEXT.tooLateMessage(
        getEventTitle(plan.event),
        getWallTime(plan.departure.leaveBy, timeZone),
        formatDuration(preparationMin),
      )}
      action={{
        label: ALARM_TEXT.moveOnce(
          getWallTime(occurrence.targetAt - moveMin * MINUTE_MS, timeZone),
        ),
        onPress: () => runAction(() => alarmController.moveRingEarlier(wakeCheck)),
      }}
    />
  );
}
