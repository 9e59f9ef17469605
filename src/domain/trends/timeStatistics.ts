import { calculateSum } from '~/domain/statistics';
import { MINUTES_PER_DAY } from '~/domain/time/units';

const RADIANS_PER_MINUTE = (2 * Math.PI) / MINUTES_PER_DAY;

export interface TimeStatistics {
  meanMinuteOfDay: number;
  /** Mean absolute distance from the mean. */
  deviationMin: number;
}

function calculateDistanceMin(leftMinute: number, rightMinute: number): number {
  const differenceMin = Math.abs(leftMinute - rightMinute);
  return Math.min(differenceMin, MINUTES_PER_DAY - differenceMin);
}

/** Uses the circular mean, so that 23:30 and 00:30 average to 00:00. Null for an empty list. */
export function calculateTimeStatistics(minutesOfDay: readonly number[]): TimeStatistics | null {
  if (minutesOfDay.length === 0) return null;
  const angles = minutesOfDay.map((minute) => minute * RADIANS_PER_MINUTE);
  const meanAngle = Math.atan2(
    calculateSum(angles.map(Math.sin)),
    calculateSum(angles.map(Math.cos)),
  );
  const meanMinuteOfDay =
    (Math.round(meanAngle / RADIANS_PER_MINUTE) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const distancesMin = minutesOfDay.map((minute) => calculateDistanceMin(minute, meanMinuteOfDay));
  return {
    meanMinuteOfDay,
    deviationMin: Math.round(calculateSum(distancesMin) / distancesMin.length),
  };
}
