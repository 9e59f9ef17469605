import { convertMinutesToMs } from '@server/butler/minutes';
import { PHASES, type Phase, type Task } from '@server/butler/tasks/task';
import { findEarliestStart, findLatestStart, type Interval } from './intervals';

/** Tasks of these phases start as early as possible; all others end as late as possible. */
const EARLY_PHASES: Phase[] = [
  'earlyEvening',
  'waking',
  'dressing',
  'chores',
  'breakfast',
  'grooming',
  'spare',
  'afterSpare',
];
/** Tasks of these phases may follow a commitment that the user attends from home. */
const LEAVING_PHASES: Phase[] = ['door', 'lockUp', 'outside'];

export interface Deadlines {
  /** Bedtime or the departure; Infinity for a morning without a departure. */
  endAt: number;
  /** The deadline of all tasks outside `LEAVING_PHASES`; at most `endAt`. */
  readyBy: number;
  busyIntervals: Interval[];
}

export interface TimeWindow extends Deadlines {
  /** The earliest start of a pending task; never in the past. */
  startAt: number;
  /** The earliest start that a done task may keep. */
  openedAt: number;
}

/** Returns the start of each task by key, or null when `tasks` do not all fit in `window`. */
export function layOutTasks(tasks: Task[], window: TimeWindow): Map<string, number> | null {
  const startByKey = layOutBackward(tasks, window);
  if (Math.min(...startByKey.values()) < window.startAt) return null;
  let cursorAt = window.startAt;
  for (const task of sortByPhase(tasks).filter(({ phase }) => EARLY_PHASES.includes(phase))) {
    const startAt = findEarliestStart(cursorAt, task.durationMin, window.busyIntervals);
    startByKey.set(task.key, startAt);
    cursorAt = startAt + convertMinutesToMs(task.durationMin);
  }
  return startByKey;
}

/** Returns the latest time from which all `tasks` meet `deadlines`; Infinity without a deadline. */
export function findLatestWindowStart(tasks: Task[], deadlines: Deadlines): number {
  return Math.min(deadlines.readyBy, ...layOutBackward(tasks, deadlines).values());
}

function layOutBackward(tasks: Task[], deadlines: Deadlines): Map<string, number> {
  const startByKey = new Map<string, number>();
  let cursorAt = deadlines.endAt;
  for (const task of sortByPhase(tasks).reverse()) {
    const endAt = LEAVING_PHASES.includes(task.phase)
      ? cursorAt
      : Math.min(cursorAt, deadlines.readyBy);
    cursorAt = findLatestStart(endAt, task.durationMin, deadlines.busyIntervals);
    startByKey.set(task.key, cursorAt);
  }
  return startByKey;
}

function sortByPhase(tasks: Task[]): Task[] {
  return tasks.toSorted((left, right) => PHASES.indexOf(left.phase) - PHASES.indexOf(right.phase));
}
