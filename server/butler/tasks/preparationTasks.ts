import { differenceInMinutes } from 'date-fns';
import { quoteTitle } from '@server/butler/events/quoteTitle';
import { formatLocalTime, formatMinutes } from '@server/butler/localTime';
import type { PlannedDay } from '@server/butler/plannedDay';
import { filterByPeriod, includeIf, sumDurationsMin, type Task } from './task';

const DOOR_MIN = 5;
const DRESSING_MIN = 10;
const BREAKFAST_MIN = 15;
/** A shorter preparation time is taken to include no meal. */
const MIN_PREPARATION_WITH_BREAKFAST_MIN = 35;

/**
 * Splits the user's usual preparation time into required tasks and ranks `dayTasks` between them:
 * a short morning loses breakfast first, and dressing and locking up last.
 */
export function addPreparationTasks(day: PlannedDay, dayTasks: Task[]): Task[] {
  const doorMin = day.firstDeparture ? Math.min(DOOR_MIN, day.preparationMin) : 0;
  const indoorMin = limitToFirstCall(day.preparationMin - doorMin, day, dayTasks);
  const hasBreakfast =
    indoorMin + doorMin >= MIN_PREPARATION_WITH_BREAKFAST_MIN &&
    !dayTasks.some((task) => task.replaces?.includes('eatBreakfast'));
  const dressingMin = Math.min(DRESSING_MIN, indoorMin);
  const groomingMin = indoorMin - dressingMin - (hasBreakfast ? BREAKFAST_MIN : 0);
  return [
    ...listLockUpTasks(day, dayTasks, doorMin),
    ...includeIf(dressingMin > 0, {
      key: 'getDressed',
      phase: 'dressing',
      durationMin: dressingMin,
      text: '顔を洗って着替える',
      note: 'ここまですめば、いつでも動き出せます。',
      isRequired: true,
    }),
    ...dayTasks,
    ...includeIf(groomingMin > 0, {
      key: 'finishGrooming',
      phase: 'grooming',
      durationMin: groomingMin,
      text: '歯を磨いて身だしなみを整える',
      note: `いつもの支度時間**${formatMinutes(day.preparationMin)}**をもとに、時間を取っています。`,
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

/** A morning of calls from home needs less preparation than going out: it takes what is there. */
function limitToFirstCall(durationMin: number, day: PlannedDay, dayTasks: Task[]): number {
  const { firstCommitment, alarmAt } = day;
  if (!firstCommitment?.isOnline || alarmAt === null || day.leavesBeforeNoon) return durationMin;
  const requiredTasks = filterByPeriod(dayTasks, 'morning').filter((task) => task.isRequired);
  const availableMin =
    differenceInMinutes(firstCommitment.startAt, alarmAt) - sumDurationsMin(requiredTasks);
  return Math.min(durationMin, Math.max(availableMin, DRESSING_MIN));
}

/** Locking up shares `doorMin` with the required door tasks, such as taking an umbrella. */
function listLockUpTasks(
  { firstDeparture, timeZone }: PlannedDay,
  dayTasks: Task[],
  doorMin: number,
): Task[] {
  if (firstDeparture === null) return [];
  const { event, leaveBy } = firstDeparture;
  const doorTasks = dayTasks.filter((task) => task.isRequired && task.phase === 'door');
  return [
    {
      key: 'lockUp',
      phase: 'lockUp',
      durationMin: Math.max(1, doorMin - sumDurationsMin(doorTasks)),
      text: '持ち物と戸締まりを確かめる',
      note: `${quoteTitle(event.title)}に間に合う出発の目安は、**${formatLocalTime(leaveBy, timeZone)}**です。`,
      isRequired: true,
    },
  ];
}
