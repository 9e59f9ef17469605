export const TIMES_OF_DAY = ['morning', 'day', 'dusk', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export function getTimeOfDay(minuteOfDay: number): TimeOfDay {
  const hour = minuteOfDay / 60;
  if (hour < 4 || hour >= 19) return 'night';
  if (hour < 10) return 'morning';
  return hour < 16 ? 'day' : 'dusk';
}
