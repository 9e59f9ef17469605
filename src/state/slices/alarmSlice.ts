import { z } from 'zod';
import { alarmSchema } from '~/domain/alarm/alarm';
import { defineCollectionField, defineRecordField, defineTransientField } from '~/state/fields';

const missedAlarmSchema = z.object({ targetAt: z.number(), endedAt: z.number() });

/** `Intl` throws for an unknown zone, which quarantines the record. */
const timeZoneSchema = z.string().refine((timeZone) => Intl.DateTimeFormat('en-US', { timeZone }));

export const ALARM_SLICE = {
  alarms: defineCollectionField('alarm/', alarmSchema),
  missedAlarm: defineRecordField('missedAlarm', missedAlarmSchema.nullable(), null),
  /** Maps the ID of each notification handed to the system to its serialised content. */
  scheduledNotifications: defineRecordField(
    'scheduledNotifications',
    z.record(z.string(), z.string()),
    {},
  ),
  /** The time zone of `scheduledNotifications`; null before the first synchronisation. */
  notificationTimeZone: defineRecordField('notificationTimeZone', timeZoneSchema.nullable(), null),
  hasNotificationFailure: defineTransientField(false),
};
