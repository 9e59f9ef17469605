import { HOUR_MS, MINUTE_MS } from '~/domain/time/units';
import { type EventPlan, hasDeparture, type PlanWithDeparture } from './eventPlan';
import type { Announcement } from './planRecord';

export const RECHECK_INTERVAL_MIN = 15;
export const RECHECK_LEAD_HOURS = 3;
export const ALERT_THRESHOLD_MIN = 5;
export const DEPARTURE_REMINDER_LEAD_MIN = 10;

export function isInRecheckWindow(deadlineAt: number, now: number): boolean {
  return now >= deadlineAt - RECHECK_LEAD_HOURS * HOUR_MS && now < deadlineAt;
}

/** A lookup also counts as outdated when the clock has since been set back by the interval. */
export function isLookupOutdated({ lastLookup }: EventPlan, now: number): boolean {
  return (
    !lastLookup || Math.round(Math.abs(now - lastLookup.at) / MINUTE_MS) >= RECHECK_INTERVAL_MIN
  );
}

function buildAnnouncement({ route, bufferMin, departure }: PlanWithDeparture): Announcement {
  return { routeKey: route.key, bufferMin, leaveBy: departure.leaveBy, alert: null };
}

/**
 * Compares the departure with the time that the user was last told, so that small shifts add up to
 * an alert. The user's own change of route or buffer starts a new comparison without one.
 */
export function updateAnnouncement(plan: EventPlan, now: number): Announcement | null {
  const previous = plan.announcement;
  if (!plan.monitor) return null;
  if (!hasDeparture(plan)) return previous;

  const current = buildAnnouncement(plan);
  if (previous?.routeKey !== current.routeKey || previous.bufferMin !== current.bufferMin)
    return current;
  const earlierMin = Math.round((previous.leaveBy - current.leaveBy) / MINUTE_MS);
  // A smaller shift that moves the departure reminder into the past would go unannounced.
  const remindedLeaveBy = now + DEPARTURE_REMINDER_LEAD_MIN * MINUTE_MS;
  const skipsReminder = current.leaveBy <= remindedLeaveBy && remindedLeaveBy < previous.leaveBy;
  if (earlierMin >= ALERT_THRESHOLD_MIN || skipsReminder)
    return { ...current, alert: { at: now, earlierMin } };
  return earlierMin <= -ALERT_THRESHOLD_MIN ? current : previous;
}
