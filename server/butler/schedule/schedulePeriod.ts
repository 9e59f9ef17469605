import type { DoneTask, Task } from '@server/butler/tasks/task';
import { createInterval, type Interval } from './intervals';
import { layOutTasks, type TimeWindow } from './layOutTasks';

interface DoneInterval extends Interval {
  key: string;
}

/**
 * Returns the start time of each task that fits, by key. `pendingTasks` is in order of importance,
 * required tasks first.
 */
export function schedulePeriod(
  pendingTasks: Task[],
  doneTasks: DoneTask[],
  window: TimeWindow,
): Map<string, number> {
  const doneIntervals = selectDoneIntervals(doneTasks, pendingTasks, window);
  return new Map([
    ...doneIntervals.map(({ key, startAt }) => [key, startAt] as const),
    ...fitTasks(pendingTasks, reserveIntervals(window, doneIntervals)),
  ]);
}

/** A done task keeps its time, unless that is now outside `window` or a required task needs it. */
function selectDoneIntervals(
  doneTasks: DoneTask[],
  pendingTasks: Task[],
  window: TimeWindow,
): DoneInterval[] {
  const intervals = doneTasks
    .flatMap(({ key, dueAt, durationMin }) =>
      dueAt === null ? [] : { key, ...createInterval(dueAt, durationMin) },
    )
    .filter(({ startAt, endAt }) => startAt >= window.openedAt && endAt <= window.endAt);
  const requiredTasks = pendingTasks.filter((task) => task.isRequired);
  if (layOutTasks(requiredTasks, reserveIntervals(window, intervals))) return intervals;
  return intervals.filter(({ endAt }) => endAt <= window.startAt);
}

/** Stops at a required task that does not fit, so that no lesser task takes its time. */
function fitTasks(tasks: Task[], window: TimeWindow): Map<string, number> {
  const scheduledTasks: Task[] = [];
  let startByKey = new Map<string, number>();
  for (const task of tasks) {
    const layout = layOutTasks([...scheduledTasks, task], window);
    if (layout) {
      scheduledTasks.push(task);
      startByKey = layout;
    } else if (task.isRequired) {
      break;
    }
  }
  return startByKey;
}

function reserveIntervals(window: TimeWindow, intervals: Interval[]): TimeWindow {
  return { ...window, busyIntervals: [...window.busyIntervals, ...intervals] };
}
