import { quoteTitle } from '@server/butler/events/quoteTitle';
import { formatLocalTime, formatMinutes } from '@server/butler/localTime';
import type { Departure, PlannedDay } from '@server/butler/plannedDay';
import { includeIf, sumDurationsMin, type Task } from './task';

const BREAKFAST_MIN = 15;
/** A shorter preparation time is taken to include no meal. */
const MIN_PREPARATION_WITH_BREAKFAST_MIN = 35;
/** The part of the preparation time that is spent at the door. */
const DOOR_MIN = 5;

/**
 * Splits the user's usual preparation time into required tasks, the most important first.
 * Required door tasks among `otherTasks`, such as taking an umbrella, share `DOOR_MIN`.
 */
export function listPreparationTasks(day: PlannedDay, otherTasks: Task[]): Task[] {
  const { preparationMin, firstDeparture } = day;
  const hasBreakfast =
    preparationMin >= MIN_PREPARATION_WITH_BREAKFAST_MIN &&
    !otherTasks.some((task) => task.replaces?.includes('eatBreakfast'));
  const doorMin = firstDeparture ? Math.min(DOOR_MIN, preparationMin) : 0;
  const groomingMin = preparationMin - doorMin - (hasBreakfast ? BREAKFAST_MIN : 0);
  const doorTasks = otherTasks.filter((task) => task.isRequired && task.phase === 'door');
  const lockUpMin = Math.max(1, doorMin - sumDurationsMin(doorTasks));
  return [
    ...(firstDeparture ? [buildLockUpTask(firstDeparture, lockUpMin, day.timeZone)] : []),
    ...includeIf(groomingMin > 0, {
      key: 'getDressed',
      phase: 'grooming',
      durationMin: groomingMin,
      text: '身支度を整える',
      note: `いつもの支度時間**${formatMinutes(preparationMin)}**をもとに、時間を取っています。`,
      isRequired: true,
    }),
    ...includeIf(hasBreakfast, {
      key: 'eatBreakfast',
      phase: 'breakfast',
      durationMin: BREAKFAST_MIN,
      text: day.alarmAt !== null && day.alarmAt >= day.noonAt ? '食事をとる' : '朝食をとる',
      note: '簡単なものでも、座ってひと息つく時間になります。',
      isRequired: true,
    }),
  ];
}

function buildLockUpTask(
  { event, leaveBy }: Departure,
  durationMin: number,
  timeZone: string,
): Task {
  return {
    key: 'lockUp',
    phase: 'lockUp',
    durationMin,
    text: '持ち物と戸締まりを確かめる',
    note: `${quoteTitle(event.title)}へは、**${formatLocalTime(leaveBy, timeZone)}**の出発が目安です。`,
    isRequired: true,
  };
}
