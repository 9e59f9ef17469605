import type { ReactNode } from 'react';
import { SegmentedControl } from '~/components/controls/SegmentedControl';
import { TimePickerCard } from '~/components/controls/TimePickerCard';
import { WeekdayPicker } from '~/components/controls/WeekdayPicker';
import { GroupedList } from '~/components/list/GroupedList';
import { Section } from '~/components/list/Section';
import { ToggleRow } from '~/components/list/ToggleRow';
import { MAX_AUTOMATIC_ADJUSTMENT_MIN } from '~/domain/alarm/adjustment';
import { type AlarmSettings, isOneTimeAlarm, WAKE_WINDOWS_MIN } from '~/domain/alarm/alarm';
import type { Draft } from '~/hooks/useDraft';
import { ALARM_TEXT } from '~/locale/alarm';
import { formatRepeatDays } from '~/locale/format';
import { getBedtimeReminderTime } from './alarmViewModel';

export function AlarmTimeFields({
  draft: { values, updateValues },
}: {
  draft: Draft<AlarmSettings>;
}): ReactNode {
  return (
    <>
      <TimePickerCard
        label={ALARM_TEXT.targetTime}
        value={values.targetTime}
        onChange={(targetTime) => updateValues({ targetTime, enabled: true })}
      />
      <Section title={ALARM_TEXT.window} footnote={ALARM_TEXT.windowHint}>
        <SegmentedControl
          label={ALARM_TEXT.window}
          options={WAKE_WINDOWS_MIN}
          value={values.windowMin}
          formatOption={ALARM_TEXT.windowOption}
          onChange={(windowMin) => updateValues({ windowMin })}
        />
      </Section>
      <GroupedList title={ALARM_TEXT.repeat(formatRepeatDays(values.repeatDays))}>
        <WeekdayPicker
          value={values.repeatDays}
          onChange={(repeatDays) => updateValues({ repeatDays })}
        />
        {!isOneTimeAlarm(values) && (
          <ToggleRow
            label={ALARM_TEXT.skipsHolidays}
            value={values.skipsHolidays}
            onChange={(skipsHolidays) => updateValues({ skipsHolidays })}
          />
        )}
      </GroupedList>
      <GroupedList>
        <ToggleRow
          label={ALARM_TEXT.enabled}
          value={values.enabled}
          onChange={(enabled) => updateValues({ enabled })}
        />
        <ToggleRow
          label={ALARM_TEXT.bedtimeReminder}
          subtitle={ALARM_TEXT.bedtimeReminderAt(getBedtimeReminderTime(values.targetTime))}
          value={values.bedtimeReminder}
          onChange={(bedtimeReminder) => updateValues({ bedtimeReminder })}
        />
        <ToggleRow
          label={ALARM_TEXT.followsSchedule}
          subtitle={ALARM_TEXT.followsScheduleHint(MAX_AUTOMATIC_ADJUSTMENT_MIN)}
          value={values.followsSchedule}
          onChange={(followsSchedule) => updateValues({ followsSchedule })}
        />
      </GroupedList>
    </>
  );
}
