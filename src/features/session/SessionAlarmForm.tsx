import { type ReactNode, useState } from 'react';
import { Button } from '~/components/controls/Button';
import { TimePickerCard } from '~/components/controls/TimePickerCard';
import { Footnote } from '~/components/Footnote';
import { DEFAULT_ALARM_SETTINGS, MAX_ALARM_COUNT } from '~/domain/alarm/alarm';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { SESSION_TEXT } from '~/locale/session';

interface SessionAlarmFormProps {
  occurrence: Occurrence | null;
  onSaved: () => void;
}

/** Changes the time of the session's alarm, or adds a one-time alarm when it has none. */
export function SessionAlarmForm({ occurrence, onSaved }: SessionAlarmFormProps): ReactNode {
  const { alarmController } = useRuntime();
  const runAction = useActionRunner();
  const alarm = useAppState(({ alarms }) => alarms.find(({ id }) => id === occurrence?.alarmId));
  const [targetTime, setTargetTime] = useState((alarm ?? DEFAULT_ALARM_SETTINGS).targetTime);
  const isFull = useAppState(({ alarms }) => alarms.length >= MAX_ALARM_COUNT);

  function saveTargetTime(): void {
    if (alarm) alarmController.updateAlarm(alarm.id, { targetTime });
    else alarmController.addAlarm({ ...DEFAULT_ALARM_SETTINGS, repeatDays: [], targetTime });
    onSaved();
  }

  if (!alarm && isFull) return <Footnote>{ALARM_TEXT.limitReached(MAX_ALARM_COUNT)}</Footnote>;

  return (
    <>
      <TimePickerCard label={ALARM_TEXT.targetTime} value={targetTime} onChange={setTargetTime} />
      <Button
        variant="tinted"
        label={SESSION_TEXT.changeAlarm(targetTime)}
        isDisabled={targetTime === alarm?.targetTime}
        onPress={() => runAction(saveTargetTime)}
      />
    </>
  );
}
