import { quoteTitle } from './events/quoteTitle';
import { formatLocalTime, formatMinutes, getLocalDate } from './localTime';
import type { PlannedDay } from './plannedDay';
import type { Morning } from './schedule/planMorning';

/** Returns one line of markdown: what the plan works back from, and what does not fit. */
export function summarizePlan(day: PlannedDay, morning: Morning, unfittedCount: number): string {
  return describeFirstEvent(day) + describeFit(day, morning, unfittedCount);
}

function describeFirstEvent(day: PlannedDay): string {
  const event = day.firstCommitment;
  if (event === null) {
    return day.events.length === 0
      ? 'カレンダーにご予定はありません。気持ちよく一日を始める支度だけ、ご用意しました。'
      : '出発時刻の決まったご予定はありません。起きる時刻に合わせて、段取りを整えました。';
  }
  const subject = `${formatDayTime(event.startAt, day)}の${quoteTitle(event.title)}`;
  return event.departure
    ? `${subject}に向けて、**${formatDayTime(event.departure.leaveBy, day)}**の出発から逆算しました。`
    : `${subject}に向けて、段取りを整えました。`;
}

function describeFit(day: PlannedDay, morning: Morning, unfittedCount: number): string {
  if (morning.shortfallMin === 0) {
    return unfittedCount === 0 ? '' : `時間に収まらないものが**${unfittedCount}件**あります。`;
  }
  const shortfall = `このままでは、朝の時間が**${formatMinutes(morning.shortfallMin)}**足りません。`;
  if (morning.advisedWakeAt <= day.now) return shortfall;
  return `${shortfall}**${formatDayTime(morning.advisedWakeAt, day)}**に起きれば収まります。`;
}

/** A long trip can start on the evening before the planned date. */
function formatDayTime(timestamp: number, { date, timeZone }: PlannedDay): string {
  const prefix = getLocalDate(timestamp, timeZone) < date ? '前日' : '';
  return prefix + formatLocalTime(timestamp, timeZone);
}
