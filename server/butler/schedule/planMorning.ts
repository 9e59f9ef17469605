import { millisecondsInMinute } from 'date-fns/constants';
import { getReadyBy, isCommitment } from '@server/butler/events/parseEvent';
import {
  convertMinutesToMs,
  getLocalHourAt,
  roundDownToStep,
  roundUpToStep,
} from '@server/butler/localTime';
import type { PlannedDay } from '@server/butler/plannedDay';
import { filterByPeriod, type Task } from '@server/butler/tasks/task';
import { findLatestWindowStart, type Deadlines, type TimeWindow } from './layOutTasks';
import { findEarliestBedtime } from './planNight';

const DEFAULT_WAKE_HOUR = 7;
/** A suggested wake time leaves this much room for optional tasks. */
const SPARE_MIN = 15;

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

/** Prefers the default hour, or a later time that completes the sleep goal, if the morning allows. */
function suggestWakeTime(day: PlannedDay, requiredTasks: Task[], latestWakeAt: number): number {
  const bedtimeAt = findEarliestBedtime(
    day,
    filterByPeriod(requiredTasks, 'tonight'),
    latestWakeAt,
  );
  const restedAt = Math.max(
    getLocalHourAt(day.date, DEFAULT_WAKE_HOUR, day.timeZone),
    roundUpToStep(bedtimeAt + convertMinutesToMs(day.sleepGoalMin)),
  );
  const unhurriedAt = roundDownToStep(latestWakeAt - convertMinutesToMs(SPARE_MIN));
  return Math.max(Math.min(restedAt, unhurriedAt), roundUpToStep(day.now));
}
