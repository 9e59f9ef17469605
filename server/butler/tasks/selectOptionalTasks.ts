import type { ButlerPeriod } from '@contracts/butler';
import type { Candidates } from './collectCandidates';
import { filterByPeriod, type Task } from './task';

/** Routine tasks fill a period up to this size, within the bounds of `ROUTINE_COUNT`. */
const TARGET_TASK_COUNT = 5;
const MAX_SITUATIONAL_COUNT = 3;
const ROUTINE_COUNT = { min: 1, max: 2 };
/** A task that was never ticked keeps its default rank until it has been offered this often. */
const DEMOTION_OFFER_COUNT = 3;
const DROP_SKIP_COUNT = 3;
const NEUTRAL_SCORE = 0.5;

export interface TaskStatistics {
  offerCount: number;
  doneCount: number;
  /** Offers that stayed unticked in a plan in which the user ticked another task. */
  skipCount: number;
}

export interface Preferences {
  statisticsByKey: Map<string, TaskStatistics>;
  regenerationCount: number;
}

/** Returns the optional tasks to offer in `period`, the most important first. */
export function selectOptionalTasks(
  candidates: Candidates,
  period: ButlerPeriod,
  preferences: Preferences,
): Task[] {
  const situationalTasks = selectPage(
    filterByPeriod(candidates.situational, period),
    MAX_SITUATIONAL_COUNT,
    preferences,
  );
  const freeCount =
    TARGET_TASK_COUNT -
    filterByPeriod(candidates.required, period).length -
    situationalTasks.length;
  const routineCount = Math.min(Math.max(freeCount, ROUTINE_COUNT.min), ROUTINE_COUNT.max);
  const routineTasks = selectPage(
    filterByPeriod(candidates.routine, period),
    routineCount,
    preferences,
  );
  return [...situationalTasks, ...routineTasks];
}

/** Each regeneration moves one page down the ranking, which wraps around at its end. */
function selectPage(tasks: Task[], pageSize: number, preferences: Preferences): Task[] {
  const rankedTasks = rankTasks(tasks, preferences);
  if (rankedTasks.length <= pageSize) return rankedTasks;
  const startIndex = (preferences.regenerationCount * pageSize) % rankedTasks.length;
  return [...rankedTasks, ...rankedTasks].slice(startIndex, startIndex + pageSize);
}

function rankTasks(tasks: Task[], { statisticsByKey }: Preferences): Task[] {
  const getScore = (task: Task): number => computeScore(statisticsByKey.get(task.key));
  return tasks
    .filter((task) => !isAlwaysSkipped(statisticsByKey.get(task.key)))
    .sort((left, right) => getScore(right) - getScore(left));
}

function isAlwaysSkipped(statistics: TaskStatistics | undefined): boolean {
  return statistics?.doneCount === 0 && statistics.skipCount >= DROP_SKIP_COUNT;
}

/** Returns the tick rate with Laplace smoothing. */
function computeScore(statistics: TaskStatistics | undefined): number {
  if (!statistics) return NEUTRAL_SCORE;
  const { doneCount, offerCount } = statistics;
  if (doneCount === 0 && offerCount < DEMOTION_OFFER_COUNT) return NEUTRAL_SCORE;
  return (doneCount + 1) / (offerCount + 2);
}
