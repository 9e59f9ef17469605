/** One occurrence of an event. The occurrences of a series share `eventId`. */
export interface CalendarEvent {
  calendarId: string;
  eventId: string;
  title: string;
  startAt: number;
  endAt: number;
  locationText: string;
  /** The event's notes and URL, which may hold a meeting link. */
  notes: string;
  isAllDay: boolean;
  isCancelled: boolean;
  isDeclined: boolean;
}
