import { getReturnAt } from '@server/butler/events/parseEvent';
import { convertMinutesToMs, roundDownToStep, roundUpToStep } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import { sumDurationsMin, type Task } from '@server/butler/tasks/task';
import type { TimeWindow } from './layOutTasks';

export const LIGHTS_OUT_MIN = 5;
/** Tonight's tasks start no earlier than this long before bedtime. */
const EVENING_MIN = 180;
/** When it is already late, required tasks postpone bedtime by at most this much. */
const MAX_LATE_TASKS_MIN = 45;

export interface Night {
  bedtimeAt: number;
  /** True when the bedtime that the sleep goal calls for can no longer be met. */
  isLate: boolean;
  /** True when no time is left to sleep before the wake time. */
  isOver: boolean;
  window: TimeWindow;
}

/** Works back from `wakeAt` to bedtime. `requiredTasks` are those still to be done tonight. */
export function planNight(day: PlannedDay, requiredTasks: Task[], wakeAt: number): Night {
  const sleepMin = day.sleepGoalMin + (day.recentSleep?.bedtimeAdvanceMin ?? 0);
  const idealBedtimeAt = roundDownToStep(wakeAt - convertMinutesToMs(sleepMin));
  const earliestBedtimeAt = findEarliestBedtime(day, requiredTasks, wakeAt);
  const isOver = earliestBedtimeAt >= wakeAt;
  const bedtimeAt = isOver ? idealBedtimeAt : Math.max(idealBedtimeAt, earliestBedtimeAt);
  return {
    bedtimeAt,
    isLate: bedtimeAt > idealBedtimeAt,
    isOver,
    window: {
      openedAt: -Infinity,
      startAt: Math.max(findFreeAt(day, wakeAt), bedtimeAt - convertMinutesToMs(EVENING_MIN)),
      endAt: bedtimeAt,
      readyBy: bedtimeAt,
      busyIntervals: [],
    },
  };
}

export function findEarliestBedtime(
  day: PlannedDay,
  requiredTasks: Task[],
  wakeAt: number,
): number {
  const tasksMin = Math.min(sumDurationsMin(requiredTasks), MAX_LATE_TASKS_MIN);
  return findFreeAt(day, wakeAt) + convertMinutesToMs(tasksMin + LIGHTS_OUT_MIN);
}

/**
 * Returns when the user is home with no commitment left. An event that lasts beyond `wakeAt` or
 * noon, such as a night bus or a trip, is one during which the user sleeps.
 */
export function findFreeAt(
  { now, noonAt, eveningCommitments }: PlannedDay,
  wakeAt: number,
): number {
  const returnTimes = eveningCommitments
    .map(getReturnAt)
    .filter((returnAt) => returnAt < Math.min(wakeAt, noonAt));
  return roundUpToStep(Math.max(now, ...returnTimes));
}
