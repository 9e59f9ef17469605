import { getReadyBy, isCommitment, isOuting } from '@server/butler/events/parseEvent';
import { quoteTitle } from '@server/butler/events/quoteTitle';
import { formatLocalTime } from '@server/butler/localTime';
import { convertMinutesToMs } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import { findEarliestStart } from '@server/butler/schedule/intervals';
import { includeIf, type Task } from './task';

const BUSY_COMMITMENT_COUNT = 4;
const LUNCH_MIN = 30;
const LUNCH_START_FROM_NOON_MIN = { earliest: -30, latest: 90 };

/** Returns the tasks that follow from the times of the day's events and not from their titles. */
export function listAgendaTasks(day: PlannedDay): Task[] {
  return [...listMissingPlaceTasks(day), ...listCallTasks(day), ...listBusyDayTasks(day)];
}

function listMissingPlaceTasks({ events }: PlannedDay): Task[] {
  const firstOuting = events.filter(isCommitment).find(isOuting);
  if (!firstOuting) return [];
  return includeIf(firstOuting.departure === null && !firstOuting.needsOvernightTravel, {
    key: 'addEventPlace',
    phase: 'earlyEvening',
    durationMin: 5,
    text: '予定タブで行き先を設定する',
    note: `${quoteTitle(firstOuting.title)}の場所がわかれば、出発の時刻から逆算いたします。`,
  });
}

function listCallTasks({ events, firstCommitment, firstDeparture, timeZone }: PlannedDay): Task[] {
  const calls = events.filter((event) => event.isOnline && isCommitment(event));
  const lastCall = calls.at(-1);
  if (!lastCall) return [];
  return [
    ...includeIf(calls[0] === firstCommitment, {
      key: 'testCallSetup',
      phase: 'beforeCall',
      durationMin: 5,
      text: 'カメラとマイク、接続を確かめる',
      note: `**${formatLocalTime(calls[0].startAt, timeZone)}**からの${quoteTitle(calls[0].title)}はオンラインです。`,
    }),
    ...includeIf(firstDeparture !== null && lastCall.startAt > firstDeparture.leaveBy, {
      key: 'packEarphones',
      phase: 'evening',
      durationMin: 5,
      text: 'イヤホンを充電しておく',
      note: `お出かけのあとに、オンラインの${quoteTitle(lastCall.title)}があります。`,
    }),
  ];
}

function listBusyDayTasks(day: PlannedDay): Task[] {
  const commitmentCount = day.events.filter(isCommitment).length;
  if (commitmentCount < BUSY_COMMITMENT_COUNT) return [];
  return [
    ...includeIf(!hasLunchBreak(day), {
      key: 'packSnack',
      phase: 'spare',
      durationMin: 5,
      text: '合間に食べられるものを用意する',
      note: `お昼どきに、**${LUNCH_MIN}分**の空きが見当たりません。`,
    }),
    {
      key: 'reviewSchedule',
      phase: 'spare',
      durationMin: 5,
      text: '一日の流れに目を通す',
      note: `時刻の決まったご予定が**${commitmentCount}件**あります。ひと息つける時間を見つけておきましょう。`,
    },
  ];
}

function hasLunchBreak({ events, noonAt }: PlannedDay): boolean {
  const busyIntervals = events
    .filter((event) => isCommitment(event) && !event.kinds.includes('dining'))
    .map((event) => ({ startAt: getReadyBy(event), endAt: event.endAt }));
  const earliestAt = noonAt + convertMinutesToMs(LUNCH_START_FROM_NOON_MIN.earliest);
  const latestAt = noonAt + convertMinutesToMs(LUNCH_START_FROM_NOON_MIN.latest);
  return findEarliestStart(earliestAt, LUNCH_MIN, busyIntervals) <= latestAt;
}
