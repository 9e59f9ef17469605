import type { ReactNode } from 'react';
import { DurationRow } from '~/components/list/DurationRow';
import { GroupedList } from '~/components/list/GroupedList';
import { ToggleRow } from '~/components/list/ToggleRow';
import { SLEEP_GOAL_RANGE } from '~/domain/settings';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { SETTINGS_TEXT } from '~/locale/settings';
import { KeepClipsRow } from './KeepClipsRow';
import { useSettings } from './useSettings';

export function SleepSettings(): ReactNode {
  const { alarmController } = useRuntime();
  const runAction = useActionRunner();
  const [settings, updateSettings] = useSettings();
  const alarms = useAppState((state) => state.alarms);
  return (
    <GroupedList title={SETTINGS_TEXT.sleepSection}>
      <DurationRow
        label={SETTINGS_TEXT.sleepGoal}
        valueMin={settings.sleepGoalMin}
        range={SLEEP_GOAL_RANGE}
        onChange={(sleepGoalMin) => updateSettings({ sleepGoalMin })}
      />
      <ToggleRow
        label={ALARM_TEXT.bedtimeReminder}
        subtitle={
          alarms.length > 0
            ? SETTINGS_TEXT.bedtimeReminderHint
            : SETTINGS_TEXT.bedtimeReminderNeedsAlarm
        }
        value={alarms.some((alarm) => alarm.bedtimeReminder)}
        isDisabled={alarms.length === 0}
        onChange={(value) => runAction(() => alarmController.setBedtimeReminders(value))}
      />
      <KeepClipsRow />
    </GroupedList>
  );
}
