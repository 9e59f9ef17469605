import type { PlannedEvent } from './events/parseEvent';
import { quoteTitle } from './events/quoteTitle';
import { formatLocalTime } from './localTime';
import { formatMinutes } from './minutes';
import type { PlannedDay } from './plannedDay';
import type { Morning } from './schedule/planMorning';

/** Returns one line of markdown: what the plan works back from, and what does not fit. */
export function summarizePlan(day: PlannedDay, morning: Morning, unscheduledCount: number): string {
  return describeFirstEvent(day) + describeFit(day, morning, unscheduledCount);
}

function describeFirstEvent(day: PlannedDay): string {
  const event = day.firstCommitment;
  if (event === null) {
    return day.events.length === 0
      ? 'カレンダーにご予定はありません。気持ちよく一日を始める支度だけ、ご用意しました。'
      : '出発時刻の決まったご予定はありません。無理のない段取りをご用意しました。';
  }
  const subject = `${formatLocalTime(event.startAt, day.timeZone)}の${quoteTitle(event.title)}`;
  if (event.departure) {
    return `${subject}に向けて、**${formatLocalTime(event.departure.leaveBy, day.timeZone)}**の出発から逆算しました。`;
  }

  return `${subject}に向けて、段取りを整えました。${describeMissingTravel(event)}`;
}

function describeMissingTravel({ isOnline, needsOvernightTravel }: PlannedEvent): string {
  if (needsOvernightTravel)
    return '当日の出発では間に合わないため、前日までの移動をご検討ください。';
  return isOnline ? '' : '出発時刻が決まっていないため、移動の時間は含んでいません。';
}

function describeFit(day: PlannedDay, morning: Morning, unscheduledCount: number): string {
  if (morning.shortfallMin === 0) {
    return unscheduledCount === 0
      ? ''
      : `時間に収まらないものが**${unscheduledCount}件**あります。`;
  }
  const shortfall = `このままでは、朝の時間が**${formatMinutes(morning.shortfallMin)}**足りません。`;
  if (morning.advisedWakeAt <= day.now) return shortfall;
  return `${shortfall}**${formatLocalTime(morning.advisedWakeAt, day.timeZone)}**に起きれば収まります。`;
}
