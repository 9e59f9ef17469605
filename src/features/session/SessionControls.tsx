import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from '~/components/controls/Button';
import { IconButton } from '~/components/controls/IconButton';
import { TimePickerCard } from '~/components/controls/TimePickerCard';
import { HeaderBar } from '~/components/layout/HeaderBar';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { TwoColumns } from '~/components/layout/TwoColumns';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import type { Occurrence } from '~/domain/alarm/occurrence';
import { AmbientPicker } from '~/features/sounds/AmbientPicker';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { COMMON_TEXT } from '~/locale/common';
import { SESSION_TEXT } from '~/locale/session';
import { FLEX } from '~/theme/flexStyles';

/** The controls close by themselves, so that a sleeper's stray touch cannot change the alarm. */
const IDLE_TIMEOUT_MS = 60_000;

interface SessionControlsProps {
  occurrence: Occurrence | null;
  onClose: () => void;
}

export function SessionControls({ occurrence, onClose }: SessionControlsProps): ReactNode {
  const { alarmController } = useRuntime();
  const runAction = useActionRunner();
  const alarm = useAppState(({ alarms }) => alarms.find(({ id }) => id === occurrence?.alarmId));
  const [targetTime, setTargetTime] = useState((alarm ?? DEFAULT_ALARM_SETTINGS).targetTime);
  const restartIdleTimeout = useDebouncedCallback(onClose, IDLE_TIMEOUT_MS);

  useEffect(() => {
    restartIdleTimeout();
    return restartIdleTimeout.cancel;
  }, [restartIdleTimeout]);

  function saveTargetTime(): void {
    if (alarm) alarmController.updateAlarm(alarm.id, { targetTime });
    else alarmController.addAlarm({ ...DEFAULT_ALARM_SETTINGS, repeatDays: [], targetTime });
    onClose();
  }

  return (
    <View onTouchStart={() => restartIdleTimeout()} style={FLEX.fill}>
      <HeaderBar
        title={SESSION_TEXT.openControls}
        trailing={<IconButton icon="close" label={COMMON_TEXT.close} onPress={onClose} />}
      />
      <ScrollContent>
        <TwoColumns>
          <AmbientPicker />
          <>
            <TimePickerCard
              label={ALARM_TEXT.targetTime}
              value={targetTime}
              onChange={setTargetTime}
            />
            <Button
              variant="tinted"
              label={SESSION_TEXT.changeAlarm(targetTime)}
              isDisabled={targetTime === alarm?.targetTime}
              onPress={() => runAction(saveTargetTime)}
            />
          </>
        </TwoColumns>
      </ScrollContent>
    </View>
  );
}
