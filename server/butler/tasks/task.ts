import type { ButlerPeriod } from '@contracts/butler';

const TONIGHT_PHASES = ['earlyEvening', 'bath', 'evening', 'windDown', 'lightsOut'] as const;
const MORNING_PHASES = [
  'waking',
  'dressing',
  'chores',
  'breakfast',
  'grooming',
  'spare',
  'afterSpare',
  'beforeCall',
  'door',
  'lockUp',
  'outside',
] as const;

/** The phases of a plan in time order. */
export const PHASES = [...TONIGHT_PHASES, ...MORNING_PHASES];
export type Phase = (typeof PHASES)[number];

export interface Task {
  /** Identifies the task within a plan and in the tick history. It is stored, so never rename one. */
  key: string;
  phase: Phase;
  durationMin: number;
  text: string;
  /** One line of markdown. */
  note: string;
  /** A required task is in every plan: neither learning nor regeneration removes it. */
  isRequired?: boolean;
  /** Keys of the tasks that this one makes redundant or contradicts. */
  replaces?: string[];
}

/** A task as it appears in a plan. */
export interface PlanTask {
  key: string;
  period: ButlerPeriod;
  text: string;
  note: string;
  dueAt: number | null;
  durationMin: number;
  done: boolean;
}

export type DoneTask = Omit<PlanTask, 'note' | 'done'>;

function getPeriod({ phase }: Task): ButlerPeriod {
  return PHASES.indexOf(phase) < TONIGHT_PHASES.length ? 'tonight' : 'morning';
}

export function filterByPeriod(tasks: Task[], period: ButlerPeriod): Task[] {
  return tasks.filter((task) => getPeriod(task) === period);
}

export function includeIf(condition: boolean, ...tasks: Task[]): Task[] {
  return condition ? tasks : [];
}

export function sumDurationsMin(tasks: Task[]): number {
  return tasks.reduce((sum, task) => sum + task.durationMin, 0);
}
