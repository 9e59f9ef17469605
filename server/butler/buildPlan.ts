import type { ButlerPeriod, ButlerRequest } from '@contracts/butler';
import { buildPlannedDay } from './plannedDay';
import type { TimeWindow } from './schedule/layOutTasks';
import { planMorning } from './schedule/planMorning';
import { planNight } from './schedule/planNight';
import { schedulePeriod } from './schedule/schedulePeriod';
import { summarizePlan } from './summarizePlan';
import { buildLightsOutTask, listAlarmTasks } from './tasks/bedtimeTasks';
import { collectCandidates, type Candidates } from './tasks/collectCandidates';
import { selectOptionalTasks, type Preferences } from './tasks/selectOptionalTasks';
import { filterByPeriod, type DoneTask, type PlanTask, type Task } from './tasks/task';

/** The note of a done task whose reason, such as its event, no longer exists. */
const OBSOLETE_TASK_NOTE = 'すでにお済みです。';

/** The stored ticks and regeneration count of the account for one date. */
export interface PlanState extends Preferences {
  doneTasks: DoneTask[];
}

export interface Plan {
  summary: string;
  bedtimeAt: number;
  wakeAt: number;
  leaveBy: number | null;
  shortfallMin: number;
  tasks: PlanTask[];
}

/** Plans backward: the first departure fixes the wake time, and the wake time fixes bedtime. */
export function buildPlan(request: ButlerRequest, state: PlanState, now: number): Plan {
  const day = buildPlannedDay(request, now);
  const dayCandidates = collectCandidates(day);
  const morning = planMorning(day, dayCandidates.required);
  const requiredTasks = [...listAlarmTasks(day, morning), ...dayCandidates.required];
  const remainingTasks = filterByPeriod(excludeDoneTasks(requiredTasks, state), 'tonight');
  const night = planNight(day, remainingTasks, morning.advisedWakeAt);
  const candidates = {
    ...dayCandidates,
    required: [buildLightsOutTask(day, morning, night), ...requiredTasks],
  };

  const tasks = [
    ...planPeriod('tonight', night.window, candidates, state).filter(
      (task) => task.done || !night.isOver,
    ),
    ...planPeriod('morning', morning.window, candidates, state),
  ];
  const unscheduledCount = tasks.filter((task) => !task.done && task.dueAt === null).length;
  return {
    summary: summarizePlan(day, morning, unscheduledCount),
    bedtimeAt: night.bedtimeAt,
    wakeAt: morning.wakeAt,
    leaveBy: day.firstDeparture?.leaveBy ?? null,
    shortfallMin: morning.shortfallMin,
    tasks,
  };
}

/** Returns the done tasks, the required tasks and the optional tasks that fit, in time order. */
function planPeriod(
  period: ButlerPeriod,
  window: TimeWindow,
  candidates: Candidates,
  state: PlanState,
): PlanTask[] {
  const doneTasks = state.doneTasks.filter((task) => task.period === period);
  const pendingTasks = excludeDoneTasks(
    [
      ...filterByPeriod(candidates.required, period),
      ...selectOptionalTasks(candidates, period, state),
    ],
    state,
  );
  const startByKey = schedulePeriod(pendingTasks, doneTasks, window);
  return [
    ...doneTasks.map((task) => ({ ...task, note: findNote(task.key, candidates), done: true })),
    ...pendingTasks
      .filter((task) => task.isRequired || startByKey.has(task.key))
      .map(({ key, text, note, durationMin }) => ({ key, text, note, durationMin, done: false })),
  ]
    .map((task) => ({ ...task, period, dueAt: startByKey.get(task.key) ?? null }))
    .sort((left, right) => (left.dueAt ?? Number.MAX_VALUE) - (right.dueAt ?? Number.MAX_VALUE));
}

function excludeDoneTasks(tasks: Task[], { doneTasks }: PlanState): Task[] {
  return tasks.filter((task) => !doneTasks.some(({ key }) => key === task.key));
}

function findNote(key: string, { required, situational, routine }: Candidates): string {
  const task = [...required, ...situational, ...routine].find((candidate) => candidate.key === key);
  return task?.note ?? OBSOLETE_TASK_NOTE;
}
