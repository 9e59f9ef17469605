import { z } from 'zod';
import { alarmSchema } from '~/domain/alarm/alarm';
import { defineCollectionField, defineRecordField, defineTransientField } from '~/state/fields';

const missedAlarmSchema = z.object({ targetAt: z.number(), endedAt: z.number() });

export const ALARM_SLICE = {
  alarms: defineCollectionField('alarm/', alarmSchema),
  missedAlarm: defineRecordField('missedAlarm', missedAlarmSchema.nullable(), null),
  /** Maps the ID of each notification handed to the system to its serialised content. */
  scheduledNotifications: defineRecordField(
    'scheduledNotifications',
    z.record(z.string(), z.string()),
    {},
  ),
  hasNotificationFailure: defineTransientField(false),
};
