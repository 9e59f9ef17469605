import { differenceInMinutes } from 'date-fns';
import { getReadyBy } from '@server/butler/events/parseEvent';
import { formatLocalTime, getLocalDate } from '@server/butler/localTime';
import { formatMinutes } from '@server/butler/minutes';
import type { PlannedDay } from '@server/butler/plannedDay';
import type { Morning } from '@server/butler/schedule/planMorning';
import { LIGHTS_OUT_MIN, type Night } from '@server/butler/schedule/planNight';
import { includeIf, type Task } from './task';

/** Asks for an earlier alarm when the morning does not fit, or for one when a morning needs it. */
export function listAlarmTasks(day: PlannedDay, { advisedWakeAt, shortfallMin }: Morning): Task[] {
  const { firstCommitment, timeZone } = day;
  const canSetAlarm = advisedWakeAt > day.now && getLocalDate(advisedWakeAt, timeZone) === day.date;
  if (firstCommitment === null || !canSetAlarm) return [];

  const time = formatLocalTime(advisedWakeAt, timeZone);
  // The key holds the time, so that an earlier tick does not hide advice for a new time.
  const task = {
    key: `setAlarm-${time}`,
    phase: 'earlyEvening',
    durationMin: 5,
    isRequired: true,
  } as const;
  if (day.alarmAt === null) {
    return includeIf(getReadyBy(firstCommitment) < day.noonAt, {
      ...task,
      text: `アラームを${time}にセットする`,
      note: '午前中から動く日ですが、アラームがまだ入っていません。',
    });
  }
  return includeIf(shortfallMin > 0, {
    ...task,
    text: `アラームを${time}に早める`,
    note: `今の${formatLocalTime(day.alarmAt, timeZone)}のままでは、朝の時間が**${formatMinutes(shortfallMin)}**足りません。`,
  });
}

export function buildLightsOutTask(day: PlannedDay, morning: Morning, night: Night): Task {
  return {
    key: 'lightsOut',
    phase: 'lightsOut',
    durationMin: LIGHTS_OUT_MIN,
    text: '明かりを消して布団に入る',
    note: describeBedtime(day, morning, night),
    isRequired: true,
  };
}

function describeBedtime(
  { recentSleep, timeZone }: PlannedDay,
  morning: Morning,
  night: Night,
): string {
  const wakeTime = formatLocalTime(morning.advisedWakeAt, timeZone);
  const duration = formatMinutes(differenceInMinutes(morning.advisedWakeAt, night.bedtimeAt));
  const sleepDurationText = `${wakeTime}まで**${duration}**お休みになれます。`;
  if (night.isLate) return `睡眠を優先して、支度は最小限にしました。${sleepDurationText}`;
  if (!recentSleep?.bedtimeAdvanceMin) return `${sleepDurationText}どうぞごゆっくり。`;

  const { nightCount, meanDurationMin, bedtimeAdvanceMin } = recentSleep;
  const subject = nightCount === 1 ? '前回の睡眠が' : `直近${nightCount}回の睡眠が平均`;
  return `${subject}${formatMinutes(meanDurationMin)}と短めでしたので、就寝を**${bedtimeAdvanceMin}分**早めました。`;
}
