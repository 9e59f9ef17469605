import { millisecondsInMinute } from 'date-fns/constants';
import { getReadyBy, isCommitment, isOuting } from '@server/butler/events/parseEvent';
import { getLocalHourAt } from '@server/butler/localTime';
import { convertMinutesToMs, roundDownToStep, roundUpToStep } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import { filterByPeriod, type Task } from '@server/butler/tasks/task';
import { findLatestWindowStart, type Deadlines, type TimeWindow } from './layOutTasks';
import { findEarliestBedtime } from './planNight';

const DEFAULT_WAKE_HOUR = 7;
const OPTIONAL_TASK_MARGIN_MIN = 15;
const UNKNOWN_TRAVEL_MARGIN_MIN = 75;

export interface Morning {
  /** The alarm, or the suggested time without one. */
  wakeAt: number;
  shortfallMin: number;
  /** `wakeAt` minus `shortfallMin`. */
  advisedWakeAt: number;
  window: TimeWindow;
}

/** Works back from the first commitment to the time at which the user must be awake. */
export function planMorning(day: PlannedDay, requiredTasks: Task[]): Morning {
  const deadlines = findDeadlines(day);
  const latestWakeAt = findLatestWindowStart(filterByPeriod(requiredTasks, 'morning'), deadlines);
  const wakeAt = day.alarmAt ?? suggestWakeTime(day, requiredTasks, latestWakeAt);
  const shortfallMin = Math.max(0, Math.ceil((wakeAt - latestWakeAt) / millisecondsInMinute));
  return {
    wakeAt,
    shortfallMin,
    advisedWakeAt: wakeAt - convertMinutesToMs(shortfallMin),
    window: {
      ...deadlines,
      openedAt: wakeAt,
      startAt: day.now > wakeAt ? roundUpToStep(day.now) : wakeAt,
    },
  };
}

function findDeadlines({ events, firstCommitment, firstDeparture }: PlannedDay): Deadlines {
  return {
    endAt: firstDeparture?.leaveBy ?? Infinity,
    readyBy: firstCommitment ? getReadyBy(firstCommitment) : Infinity,
    busyIntervals: events.filter(isCommitment),
  };
}

/** Returns the preferred wake time, or an earlier one if the morning needs it, but no past one. */
function suggestWakeTime(day: PlannedDay, requiredTasks: Task[], latestWakeAt: number): number {
  const { firstCommitment } = day;
  const isTravelUnknown = firstCommitment?.departure === null && !firstCommitment.isOnline;
  const marginMin = isTravelUnknown ? UNKNOWN_TRAVEL_MARGIN_MIN : OPTIONAL_TASK_MARGIN_MIN;
  const neededAt = roundDownToStep(latestWakeAt - convertMinutesToMs(marginMin));
  const bedtimeAt = findEarliestBedtime(
    day,
    filterByPeriod(requiredTasks, 'tonight'),
    latestWakeAt,
  );
  return Math.max(
    Math.min(findPreferredWakeTime(day, bedtimeAt), neededAt),
    roundUpToStep(day.now),
  );
}

/** After a late night the user sleeps in, unless an all-day outing may start at any hour. */
function findPreferredWakeTime(day: PlannedDay, bedtimeAt: number): number {
  const defaultWakeAt = getLocalHourAt(day.date, DEFAULT_WAKE_HOUR, day.timeZone);
  if (day.events.some((event) => event.isAllDay && isOuting(event))) return defaultWakeAt;
  return Math.max(defaultWakeAt, roundUpToStep(bedtimeAt + convertMinutesToMs(day.sleepGoalMin)));
}
