import { z } from 'zod';
import { travelModeSchema } from '@contracts/travel';
import { matchesRecurrence, weekdaysSchema } from '~/domain/time/localDate';
import { wallTimeSchema } from '~/domain/time/wallTime';
import { type CurrentTime, getTimestamp } from '~/domain/time/zonedTime';
import type { CalendarEvent } from './calendarEvent';
import { listScheduleDates } from './scheduleRange';

export const COMMUTE_SERIES = { calendarId: 'asayomi', eventId: 'commute' };

export const commuteSchema = z.object({
  savedPlaceId: z.string().min(1),
  arrivalTime: wallTimeSchema,
  repeatDays: weekdaysSchema.min(1),
  skipsHolidays: z.boolean(),
  mode: travelModeSchema,
});
export type Commute = z.infer<typeof commuteSchema>;

/** Returns the commute of today and tomorrow as calendar events that end on arrival. */
export function listCommuteEvents(
  commute: Commute,
  texts: Pick<CalendarEvent, 'title' | 'locationText'>,
  time: CurrentTime,
): CalendarEvent[] {
  return listScheduleDates(time)
    .filter((date) => matchesRecurrence(date, commute))
    .map((date) => getTimestamp(date, commute.arrivalTime, time.timeZone))
    .map((arrivalAt) => ({
      ...COMMUTE_SERIES,
      ...texts,
      startAt: arrivalAt,
      endAt: arrivalAt,
      notes: '',
      isAllDay: false,
      isCancelled: false,
      isDeclined: false,
    }));
}
