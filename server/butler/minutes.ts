import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';

/** Times that the planner chooses freely are multiples of five minutes. */
const TIME_STEP_MS = 5 * millisecondsInMinute;

export function convertMinutesToMs(minutes: number): number {
  return minutes * millisecondsInMinute;
}

export function formatMinutes(durationMin: number): string {
  const hours = Math.floor(durationMin / minutesInHour);
  const minutes = durationMin % minutesInHour;
  if (hours === 0) return `${minutes}分`;
  return minutes === 0 ? `${hours}時間` : `${hours}時間${minutes}分`;
}

export function roundUpToStep(timestamp: number): number {
  return Math.ceil(timestamp / TIME_STEP_MS) * TIME_STEP_MS;
}

export function roundDownToStep(timestamp: number): number {
  return Math.floor(timestamp / TIME_STEP_MS) * TIME_STEP_MS;
}
