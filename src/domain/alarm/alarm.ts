import { z } from 'zod';
import { DEFAULT_ALARM_SOUND_ID } from '~/domain/sound/catalog';
import { localDateSchema, MONDAY_TO_FRIDAY, weekdaysSchema } from '~/domain/time/localDate';
import { wallTimeSchema } from '~/domain/time/wallTime';

export const WAKE_WINDOWS_MIN = [0, 15, 30, 45] as const;
export const MAX_ALARM_COUNT = 20;
export const MAX_ALARM_LABEL_LENGTH = 30;
export const MIN_ALARM_VOLUME = 0.2;
export const BEDTIME_REMINDER_LEAD_MIN = 510;

/** The fields that the user edits. */
export const alarmSettingsSchema = z.object({
  label: z.string().trim().max(MAX_ALARM_LABEL_LENGTH),
  targetTime: wallTimeSchema,
  windowMin: z.literal(WAKE_WINDOWS_MIN),
  /** An empty list rings once. */
  repeatDays: weekdaysSchema,
  skipsHolidays: z.boolean(),
  enabled: z.boolean(),
  soundId: z.string(),
  volume: z.number().min(MIN_ALARM_VOLUME).max(1),
  vibrates: z.boolean(),
  bedtimeReminder: z.boolean(),
  /** Lets weather or congestion found overnight move the ring earlier. */
  followsSchedule: z.boolean(),
});
export type AlarmSettings = z.infer<typeof alarmSettingsSchema>;

export const delayReasonSchema = z.enum(['rain', 'snow', 'storm', 'traffic']);
export type DelayReason = z.infer<typeof delayReasonSchema>;

/** Moves the occurrence on `date` earlier by the sum of both amounts. */
const adjustmentSchema = z.object({
  date: localDateSchema,
  manualMin: z.int().nonnegative(),
  automaticMin: z.int().nonnegative(),
  reason: delayReasonSchema.nullable(),
  /** An automatic move that the user has undone. Only a larger one is applied again. */
  undoneMin: z.int().positive().optional(),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const alarmSchema = alarmSettingsSchema.extend({
  id: z.string(),
  /** Earlier occurrences are dismissed or predate the alarm. A one-time alarm rings on this date. */
  earliestDate: localDateSchema,
  skippedDate: localDateSchema.nullable(),
  adjustment: adjustmentSchema.nullable(),
  reminderNotifId: z.string().nullable(),
  backupNotifId: z.string().nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const DEFAULT_ALARM_SETTINGS: AlarmSettings = {
  label: '',
  targetTime: '07:00',
  windowMin: 30,
  repeatDays: MONDAY_TO_FRIDAY,
  skipsHolidays: false,
  enabled: true,
  soundId: DEFAULT_ALARM_SOUND_ID,
  volume: 0.8,
  vibrates: true,
  bedtimeReminder: true,
  followsSchedule: false,
};

export function isOneTimeAlarm(alarm: Pick<Alarm, 'repeatDays'>): boolean {
  return alarm.repeatDays.length === 0;
}
