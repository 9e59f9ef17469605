import type { PlannedDay } from '@server/butler/plannedDay';
import { listAgendaTasks } from './agendaTasks';
import { listCommuteTasks } from './commuteTasks';
import { listEventTasks } from './eventTasks';
import { addPreparationTasks } from './preparationTasks';
import { listRoutineTasks } from './routineTasks';
import { listSleepTasks } from './sleepTasks';
import type { Task } from './task';
import { listTemperatureTasks } from './temperatureTasks';
import { listWeatherTasks } from './weatherTasks';

/** Every task that suits a day. Each list is in order of importance, and no key occurs twice. */
export interface Candidates {
  required: Task[];
  /** Optional tasks that follow from the day's events, its weather or recent sleep. */
  situational: Task[];
  /** Optional tasks that suit most days. */
  routine: Task[];
}

export function collectCandidates(day: PlannedDay): Candidates {
  const dayTasks = removeRedundantTasks(listDayTasks(day)).map((task) =>
    adaptToDeparture(task, day),
  );
  const routineTasks = [...listCommuteTasks(day), ...listRoutineTasks(day)];
  const tasks = removeRedundantTasks([...addPreparationTasks(day, dayTasks), ...routineTasks]);
  return {
    required: tasks.filter((task) => task.isRequired),
    situational: filterOptional(tasks).filter((task) => !routineTasks.includes(task)),
    routine: tasks.filter((task) => routineTasks.includes(task)),
  };
}

/** Interleaves the optional tasks of all sources, so that no source fills the plan alone. */
function listDayTasks(day: PlannedDay): Task[] {
  const { forecast } = day;
  const eventTaskLists = listEventTasks(day);
  const agendaTasks = listAgendaTasks(day);
  const forecastTasks = forecast
    ? [...listWeatherTasks(day, forecast), ...listTemperatureTasks(day, forecast)]
    : [];
  const eventTasks = removeRedundantTasks(interleaveTasks(eventTaskLists.map(filterOptional)));
  return [
    ...[...forecastTasks, ...eventTaskLists.flat()].filter((task) => task.isRequired),
    ...interleaveTasks([
      agendaTasks,
      eventTasks,
      filterOptional(forecastTasks),
      listSleepTasks(day),
    ]),
  ];
}

/** Without a departure time, a door task follows the morning's other tasks. */
function adaptToDeparture(task: Task, { firstDeparture }: PlannedDay): Task {
  return task.phase === 'door' && firstDeparture === null ? { ...task, phase: 'afterSpare' } : task;
}

/** Keeps the first task of each key, unless another task replaces that key. */
function removeRedundantTasks(tasks: Task[]): Task[] {
  const replacedKeys = new Set(tasks.flatMap((task) => task.replaces ?? []));
  const taskByKey = new Map<string, Task>();
  for (const task of tasks) {
    if (!replacedKeys.has(task.key) && !taskByKey.has(task.key)) taskByKey.set(task.key, task);
  }
  return [...taskByKey.values()];
}

function filterOptional(tasks: Task[]): Task[] {
  return tasks.filter((task) => !task.isRequired);
}

/** Returns the first task of each list, then the second of each, and so on. */
function interleaveTasks(lists: Task[][]): Task[] {
  return lists
    .flatMap((tasks) => tasks.map((task, index) => ({ task, index })))
    .sort((left, right) => left.index - right.index)
    .map(({ task }) => task);
}
