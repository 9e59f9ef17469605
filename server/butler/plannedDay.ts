import type { ButlerRequest } from '@contracts/butler';
import type { TravelMode } from '@contracts/travel';
import type { Forecast } from '@contracts/weather';
import { isTravelKind } from './events/eventKinds';
import {
  getReadyBy,
  getReturnAt,
  isCommitment,
  isOuting,
  parseEvent,
  type PlannedEvent,
} from './events/parseEvent';
import { getLocalDate, getLocalHourAt, shiftDate } from './localTime';
import { summarizeRecentSleep, type RecentSleep } from './recentSleep';

/** An event before this hour belongs to the previous evening, unless the alarm precedes it. */
const DAY_START_HOUR = 3;
const NOON_HOUR = 12;

export interface Departure {
  event: PlannedEvent;
  leaveBy: number;
  mode: TravelMode;
}

/** The facts about one date from which every rule of the planner works. */
export interface PlannedDay {
  date: string;
  timeZone: string;
  now: number;
  noonAt: number;
  alarmAt: number | null;
  sleepGoalMin: number;
  preparationMin: number;
  forecast: Forecast | null;
  recentSleep: RecentSleep | null;
  /** The events of `date`, in the order in which the user must be ready for them. */
  events: PlannedEvent[];
  firstCommitment: PlannedEvent | null;
  firstDeparture: Departure | null;
  leavesBeforeNoon: boolean;
  hasOuting: boolean;
  /** Commitments that start before `date` does and that the user has yet to return from. */
  eveningCommitments: PlannedEvent[];
}

export function buildPlannedDay(request: ButlerRequest, now: number): PlannedDay {
  const { date, timeZone } = request;
  const alarmAt = parseAlarm(request);
  const dayStartAt = Math.min(getLocalHourAt(date, DAY_START_HOUR, timeZone), alarmAt ?? Infinity);
  const midnightAt = getLocalHourAt(date, 0, timeZone);
  const allEvents = request.events.map(parseEvent);
  const events = selectDayEvents(allEvents, request, dayStartAt)
    .map((event) => markOvernightTravel(event, midnightAt))
    .sort((left, right) => getReadyBy(left) - getReadyBy(right));
  const commitments = events.filter(isCommitment);
  const firstDeparture = findFirstDeparture(commitments);
  const noonAt = getLocalHourAt(date, NOON_HOUR, timeZone);
  return {
    date,
    timeZone,
    now,
    noonAt,
    alarmAt,
    sleepGoalMin: request.sleepGoalMin,
    preparationMin: request.preparationMin,
    forecast: request.forecast,
    recentSleep: summarizeRecentSleep(request),
    events,
    firstCommitment: commitments.at(0) ?? null,
    firstDeparture,
    leavesBeforeNoon: firstDeparture !== null && firstDeparture.leaveBy < noonAt,
    hasOuting: events.some(isOuting),
    eveningCommitments: allEvents.filter(
      (event) => isCommitment(event) && event.startAt < dayStartAt && getReturnAt(event) > now,
    ),
  };
}

/** An alarm on another date does not ring on this morning, so it counts as no alarm. */
function parseAlarm({ wakeAt, date, timeZone }: ButlerRequest): number | null {
  if (wakeAt === null) return null;
  const alarmAt = Date.parse(wakeAt);
  return getLocalDate(alarmAt, timeZone) === date ? alarmAt : null;
}

function selectDayEvents(
  events: PlannedEvent[],
  { date, timeZone }: ButlerRequest,
  dayStartAt: number,
): PlannedEvent[] {
  const dayEndAt = getLocalHourAt(shiftDate(date, 1), 0, timeZone);
  const noonAt = getLocalHourAt(date, NOON_HOUR, timeZone);
  const previousNoonAt = getLocalHourAt(shiftDate(date, -1), NOON_HOUR, timeZone);
  return events.flatMap((event) => {
    if (!event.isAllDay)
      return event.startAt >= dayStartAt && event.startAt < dayEndAt ? event : [];
    // Android stores all-day events at UTC midnight and iOS at local midnight; both span noon.
    if (event.startAt > noonAt || event.endAt <= noonAt) return [];
    if (event.startAt > previousNoonAt) return event;
    // A trip that is already under way needs no packing.
    return { ...event, kinds: event.kinds.filter((kind) => !isTravelKind(kind)) };
  });
}

/** Nobody wakes for a departure on the previous day: the user travels overnight or stays nearby. */
function markOvernightTravel(event: PlannedEvent, midnightAt: number): PlannedEvent {
  const isOvernight = event.departure !== null && event.departure.leaveBy < midnightAt;
  return isOvernight ? { ...event, departure: null, needsOvernightTravel: true } : event;
}

function findFirstDeparture(events: PlannedEvent[]): Departure | null {
  const event = events.find(({ departure }) => departure !== null);
  return event?.departure ? { event, ...event.departure } : null;
}
