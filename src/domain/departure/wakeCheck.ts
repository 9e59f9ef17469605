import { calculateMovableMin, calculateShortfallMin } from '~/domain/alarm/adjustment';
import type { Alarm } from '~/domain/alarm/alarm';
import { findNextOccurrence, type Occurrence } from '~/domain/alarm/occurrence';
import { HOUR_MS } from '~/domain/time/units';
import { type CurrentTime, getTimestamp } from '~/domain/time/zonedTime';
import { type EventPlan, findFirstDeparture, type PlanWithDeparture } from './eventPlan';

/** An event that starts within these limits of a ring belongs to the day that the ring begins. */
const MAX_EVENT_LEAD_MS = 3 * HOUR_MS;
const MAX_EVENT_LAG_MS = 12 * HOUR_MS;
/** A ring in the morning is also compared with the earlier events of that morning. */
const MORNING = { startTime: '04:00', endTime: '12:00' };

/** The next ring, compared with the first departure after it. */
export interface WakeCheck {
  alarm: Alarm;
  occurrence: Occurrence;
  plan: PlanWithDeparture;
  /** How much earlier the ring should be, and still can be; 0 when it is in time. */
  moveMin: number;
}

function getDayStartAt({ date, targetAt }: Occurrence, timeZone: string): number {
  const leadStartAt = targetAt - MAX_EVENT_LEAD_MS;
  if (targetAt > getTimestamp(date, MORNING.endTime, timeZone)) return leadStartAt;
  return Math.min(leadStartAt, getTimestamp(date, MORNING.startTime, timeZone));
}

export function buildWakeCheck(
  alarms: readonly Alarm[],
  plans: readonly EventPlan[],
  preparationMin: number,
  { now, timeZone }: CurrentTime,
): WakeCheck | null {
  const occurrence = findNextOccurrence(alarms, now, timeZone);
  const alarm = alarms.find(({ id }) => id === occurrence?.alarmId);
  if (!occurrence || !alarm) return null;
  const plan = findFirstDeparture(plans, Math.max(now, getDayStartAt(occurrence, timeZone)));
  if (!plan || plan.departure.leaveBy > occurrence.targetAt + MAX_EVENT_LAG_MS) return null;

  const shortfallMin = calculateShortfallMin(occurrence, plan.departure.leaveBy, preparationMin);
  return {
    alarm,
    occurrence,
    plan,
    moveMin: Math.min(shortfallMin, calculateMovableMin(occurrence, now)),
  };
}
