import { convertMinutesToMs } from '@server/butler/minutes';

/** Includes `startAt` and excludes `endAt`. */
export interface Interval {
  startAt: number;
  endAt: number;
}

export function createInterval(startAt: number, durationMin: number): Interval {
  return { startAt, endAt: startAt + convertMinutesToMs(durationMin) };
}

/** Returns the earliest start from `earliestAt` at which `durationMin` overlaps no busy interval. */
export function findEarliestStart(
  earliestAt: number,
  durationMin: number,
  busyIntervals: Interval[],
): number {
  const conflict = findOverlap(createInterval(earliestAt, durationMin), busyIntervals);
  return conflict ? findEarliestStart(conflict.endAt, durationMin, busyIntervals) : earliestAt;
}

/** Returns the latest start at which `durationMin` ends by `endAt` and overlaps no busy interval. */
export function findLatestStart(
  endAt: number,
  durationMin: number,
  busyIntervals: Interval[],
): number {
  const startAt = endAt - convertMinutesToMs(durationMin);
  const conflict = findOverlap({ startAt, endAt }, busyIntervals);
  return conflict ? findLatestStart(conflict.startAt, durationMin, busyIntervals) : startAt;
}

function findOverlap({ startAt, endAt }: Interval, intervals: Interval[]): Interval | undefined {
  return intervals.find((interval) => interval.startAt < endAt && startAt < interval.endAt);
}
