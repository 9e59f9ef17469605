import type { CalendarEvent } from '~/domain/departure/calendarEvent';

export interface DeviceCalendar {
  calendarId: string;
  title: string;
  accountName: string;
}

export interface CalendarReader {
  listCalendars(): Promise<DeviceCalendar[]>;
  /** Lists the occurrences that overlap the range. An empty `calendarIds` gives no events. */
  listEvents(calendarIds: string[], startAt: number, endAt: number): Promise<CalendarEvent[]>;
}
