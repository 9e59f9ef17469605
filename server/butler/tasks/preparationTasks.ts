import { differenceInMinutes } from 'date-fns';
import type { PlannedEvent } from '@server/butler/events/parseEvent';
import { quoteTitle } from '@server/butler/events/quoteTitle';
import { formatLocalTime } from '@server/butler/localTime';
import { convertMinutesToMs, formatMinutes } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import { findFreeAt } from '@server/butler/schedule/planNight';
import { filterByPeriod, sumDurationsMin, type Task } from './task';

const DOOR_MIN = 5;
const DRESSING_MIN = 10;
const GROOMING_MIN = 15;
const BREAKFAST_MIN = 15;
/** A shorter preparation time is taken to include no meal. */
const MIN_PREPARATION_WITH_BREAKFAST_MIN = 35;

interface PreparationTimes {
  doorMin: number;
  dressingMin: number;
  groomingMin: number;
  breakfastMin: number;
  remainderMin: number;
}

/**
 * Splits the user's usual preparation time into required tasks and ranks `dayTasks` between them.
 * A short morning loses the remainder first, then breakfast, and dressing and locking up last.
 */
export function addPreparationTasks(day: PlannedDay, dayTasks: Task[]): Task[] {
  const times = splitPreparationTime(day, dayTasks);
  const tasks: Task[] = [
    ...listLockUpTasks(day, dayTasks, times.doorMin),
    {
      key: 'getDressed',
      phase: 'dressing',
      durationMin: times.dressingMin,
      text: '顔を洗って着替える',
      note: 'ここまですめば、いつでも動き出せます。',
      isRequired: true,
    },
    ...dayTasks,
    {
      key: 'finishGrooming',
      phase: 'grooming',
      durationMin: times.groomingMin,
      text: '歯を磨いて身だしなみを整える',
      note: '先にすませておくと、残りの時間を落ち着いて使えます。',
      isRequired: true,
    },
    {
      key: 'eatBreakfast',
      phase: 'breakfast',
      durationMin: times.breakfastMin,
      text: maySleepPastNoon(day) ? '食事をとる' : '朝食をとる',
      note: '簡単なものでも、座ってひと息つく時間になります。',
      isRequired: true,
    },
    {
      key: 'finishUsualRoutine',
      phase: 'grooming',
      durationMin: times.remainderMin,
      text: '片づけや残りの支度をすませる',
      note: `いつもの支度時間**${formatMinutes(day.preparationMin)}**をもとに、時間を取っています。`,
      isRequired: true,
    },
  ];
  return tasks.filter((task) => task.durationMin > 0);
}

function splitPreparationTime(day: PlannedDay, dayTasks: Task[]): PreparationTimes {
  const doorMin = day.firstDeparture ? Math.min(DOOR_MIN, day.preparationMin) : 0;
  const indoorMin = limitToFirstCall(day.preparationMin - doorMin, day, dayTasks);
  const hasBreakfast =
    indoorMin + doorMin >= MIN_PREPARATION_WITH_BREAKFAST_MIN &&
    !dayTasks.some((task) => task.replaces?.includes('eatBreakfast'));
  const breakfastMin = hasBreakfast ? BREAKFAST_MIN : 0;
  const dressingMin = Math.min(DRESSING_MIN, indoorMin);
  const unassignedMin = indoorMin - dressingMin - breakfastMin;
  const groomingMin = Math.min(GROOMING_MIN, unassignedMin);
  const needsFullPreparation = day.firstCommitment !== null && findCallFromHome(day) === null;
  const remainderMin = needsFullPreparation ? unassignedMin - groomingMin : 0;
  return { doorMin, dressingMin, groomingMin, breakfastMin, remainderMin };
}

/** Returns the first commitment if it is online and the user stays at home until noon. */
function findCallFromHome({ firstCommitment, leavesBeforeNoon }: PlannedDay): PlannedEvent | null {
  return firstCommitment?.isOnline && !leavesBeforeNoon ? firstCommitment : null;
}

/** A morning of calls from home needs less preparation than going out: it takes what is there. */
function limitToFirstCall(durationMin: number, day: PlannedDay, dayTasks: Task[]): number {
  const call = findCallFromHome(day);
  if (call === null || day.alarmAt === null) return durationMin;
  const requiredTasks = filterByPeriod(dayTasks, 'morning').filter((task) => task.isRequired);
  const availableMin =
    differenceInMinutes(call.startAt, day.alarmAt) - sumDurationsMin(requiredTasks);
  return Math.min(durationMin, Math.max(availableMin, DRESSING_MIN));
}

function maySleepPastNoon(day: PlannedDay): boolean {
  const sleepGoalMetAt = findFreeAt(day, day.noonAt) + convertMinutesToMs(day.sleepGoalMin);
  return (day.alarmAt ?? sleepGoalMetAt) >= day.noonAt;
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
