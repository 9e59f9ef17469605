import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { overlapsRange } from '~/domain/departure/scheduleRange';
import { HOUR_MS } from '~/domain/time/units';
import type { CalendarReader, DeviceCalendar } from '~/services/calendar';

const DEFAULT_CALENDAR_ID = 'work';

export class FakeCalendar implements CalendarReader {
  calendars: DeviceCalendar[] = [
    { calendarId: DEFAULT_CALENDAR_ID, title: '仕事', accountName: 'この端末' },
    { calendarId: 'personal', title: 'プライベート', accountName: 'この端末' },
  ];
  events: CalendarEvent[] = [];

  async listCalendars(): Promise<DeviceCalendar[]> {
    return this.calendars;
  }

  async listEvents(
    calendarIds: string[],
    startAt: number,
    endAt: number,
  ): Promise<CalendarEvent[]> {
    return this.events.filter(
      (event) => calendarIds.includes(event.calendarId) && overlapsRange(event, { startAt, endAt }),
    );
  }
}

/** Returns a one-hour event whose ID is its title. */
export function buildCalendarEvent(
  fields: Pick<CalendarEvent, 'title' | 'startAt'> & Partial<CalendarEvent>,
): CalendarEvent {
  return {
    calendarId: DEFAULT_CALENDAR_ID,
    eventId: fields.title,
    endAt: fields.startAt + HOUR_MS,
    locationText: '',
    notes: '',
    isAllDay: false,
    isCancelled: false,
    isDeclined: false,
    ...fields,
  };
}
