import { getUtcDate } from '~/domain/time/localDate';
import { DAY_MS } from '~/domain/time/units';
import { getTimestamp } from '~/domain/time/zonedTime';
import { normalizePlaceText } from './places';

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

export const EVENT_KINDS = ['trip', 'allDay', 'online'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

const MEETING_URL_PATTERN =
  /zoom\.(us|com)\/|meet\.google\.com|teams\.(microsoft|live)\.com|webex\.com|whereby\.com/;
const ONLINE_WORD_PATTERN =
  /オンライン|リモート|テレワーク|在宅勤務|ウェビナー|(web|ウェブ|ビデオ|電話) ?(会議|面接|面談|ミーティング|mtg)/;
/** These words also occur in place names, so they count only alone or in brackets. */
const ONLINE_LABEL_PATTERN = /(^|[(【[])(web|ウェブ|電話|在宅)($|[)】\]])/;
const MEETING_SERVICE_PATTERN = /(?<![a-z])(zoom|teams|google ?meet|webex|skype|online)(?![a-z])/;

const ONLINE_PATTERNS = [
  MEETING_URL_PATTERN,
  ONLINE_WORD_PATTERN,
  ONLINE_LABEL_PATTERN,
  MEETING_SERVICE_PATTERN,
];

function mentionsOnlineMeeting(text: string): boolean {
  const normalizedText = normalizePlaceText(text);
  return ONLINE_PATTERNS.some((pattern) => pattern.test(normalizedText));
}

/** A location takes precedence, because calendars add meeting links to in-person events too. */
function isOnlineEvent({ locationText, title, notes }: CalendarEvent): boolean {
  if (locationText.trim() !== '') return mentionsOnlineMeeting(locationText);
  return mentionsOnlineMeeting(title) || MEETING_URL_PATTERN.test(notes);
}

export function classifyEvent(event: CalendarEvent): EventKind {
  if (event.isAllDay) return 'allDay';
  return isOnlineEvent(event) ? 'online' : 'trip';
}

/** Android stores all-day events at UTC midnight and iOS at local midnight. */
export function alignAllDayEvent(event: CalendarEvent, timeZone: string): CalendarEvent {
  if (!event.isAllDay || event.startAt % DAY_MS !== 0) return event;
  const getLocalMidnight = (at: number): number => getTimestamp(getUtcDate(at), '00:00', timeZone);
  // An end of 23:59:59 and an end of 00:00:00 on the next date both mean the same last day.
  const endAt = Math.ceil(event.endAt / DAY_MS) * DAY_MS;
  return { ...event, startAt: getLocalMidnight(event.startAt), endAt: getLocalMidnight(endAt) };
}

export function getSeriesKey({
  calendarId,
  eventId,
}: Pick<CalendarEvent, 'calendarId' | 'eventId'>): string {
  return `${calendarId}/${eventId}`;
}
