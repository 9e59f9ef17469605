import { AttendeeStatus, EntityTypes, getCalendars, listEvents } from 'expo-calendar';
import type { ExpoCalendar, ExpoCalendarAttendee, ExpoCalendarEvent } from 'expo-calendar';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import type { CalendarReader } from '~/services/calendar';

/** The spellings of Android and iOS. */
const CANCELLED_STATUSES = ['canceled', 'cancelled'];

/** Android returns no events for a calendar that is hidden in the calendar app. */
async function listVisibleCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.isVisible !== false);
}

/** Only iOS sets `isCurrentUser`; only Android sets `ownerAccount` and `email`. */
function isCalendarOwner(attendee: ExpoCalendarAttendee, { ownerAccount }: ExpoCalendar): boolean {
  if (!ownerAccount) return attendee.isCurrentUser === true;
  return attendee.email?.toLowerCase() === ownerAccount.toLowerCase();
}

/** Text fields can be null at run time, whatever their declared type. */
async function convertEvent(
  event: ExpoCalendarEvent,
  calendar: ExpoCalendar,
): Promise<CalendarEvent> {
  const attendees = await event.getAttendees();
  return {
    calendarId: calendar.id,
    // On Android an edited occurrence has its own `id` and names its series in `originalId`.
    eventId: event.originalId ?? event.id,
    title: event.title ?? '',
    startAt: new Date(event.startDate).getTime(),
    endAt: new Date(event.endDate).getTime(),
    locationText: event.location ?? '',
    notes: [event.notes, event.url].filter(Boolean).join('\n'),
    isAllDay: event.allDay,
    isCancelled: CANCELLED_STATUSES.includes(event.status),
    isDeclined: attendees.some(
      (attendee) =>
        attendee.status === AttendeeStatus.DECLINED && isCalendarOwner(attendee, calendar),
    ),
  };
}

async function listCalendarEvents(
  calendar: ExpoCalendar,
  startAt: number,
  endAt: number,
): Promise<CalendarEvent[]> {
  const events = await listEvents([calendar.id], new Date(startAt), new Date(endAt));
  return Promise.all(events.map((event) => convertEvent(event, calendar)));
}

export function createCalendarReader(): CalendarReader {
  return {
    async listCalendars() {
      const calendars = await listVisibleCalendars();
      return calendars.map(({ id, title, source }) => ({
        calendarId: id,
        title: title ?? '',
        accountName: source?.name ?? '',
      }));
    },

    // A native query without an existing calendar ID would return the events of every calendar.
    async listEvents(calendarIds, startAt, endAt) {
      const calendars = await listVisibleCalendars();
      const events: CalendarEvent[] = [];
      // Concurrent queries on Android would share a date formatter that is not thread-safe.
      for (const calendar of calendars.filter(({ id }) => calendarIds.includes(id)))
        events.push(...(await listCalendarEvents(calendar, startAt, endAt)));
      return events.sort((first, second) => first.startAt - second.startAt);
    },
  };
}
