import { type EventPlan, hasDeparture, type PlanWithDeparture } from '~/domain/departure/eventPlan';
import { DEPARTURE_REMINDER_LEAD_MIN } from '~/domain/departure/monitoring';
import { MINUTE_MS } from '~/domain/time/units';
import { type CurrentTime, getWallTime } from '~/domain/time/zonedTime';
import { NOTIFICATION_TEXT } from '~/locale/notifications';
import { type PlannedNotification, sortByTime } from './plannedNotification';

/** These limits keep a full calendar from displacing alarm backups. */
const MAX_DEPARTURE_REMINDER_COUNT = 10;
const MAX_TRAFFIC_ALERT_COUNT = 5;

function buildDepartureContent(
  plan: PlanWithDeparture,
  leaveBy: number,
  timeZone: string,
): Pick<PlannedNotification, 'ownerId' | 'body' | 'options'> {
  return {
    ownerId: plan.id,
    body: NOTIFICATION_TEXT.departureBody(plan.event.title, getWallTime(leaveBy, timeZone)),
    options: { kind: 'departure' },
  };
}

export function listDepartureReminders(
  plans: readonly EventPlan[],
  { now, timeZone }: CurrentTime,
): PlannedNotification[] {
  const reminders = plans
    .filter(hasDeparture)
    .filter(({ departure }) => departure.travelMin > 0)
    .map((plan): PlannedNotification => ({
      purpose: 'leave',
      at: plan.departure.leaveBy - DEPARTURE_REMINDER_LEAD_MIN * MINUTE_MS,
      title: NOTIFICATION_TEXT.departureTitle(DEPARTURE_REMINDER_LEAD_MIN),
      ...buildDepartureContent(plan, plan.departure.leaveBy, timeZone),
    }));
  // A reminder that is due this minute stays planned, so that it is not cancelled as it fires.
  return sortByTime(reminders.filter(({ at }) => at > now - MINUTE_MS)).slice(
    0,
    MAX_DEPARTURE_REMINDER_COUNT,
  );
}

export function listTrafficAlerts(
  plans: readonly EventPlan[],
  { now, timeZone }: CurrentTime,
): PlannedNotification[] {
  const alerts = plans.filter(hasDeparture).flatMap((plan): PlannedNotification[] => {
    if (!plan.announcement?.alert || plan.event.startAt <= now) return [];
    const { alert, leaveBy } = plan.announcement;
    const title = NOTIFICATION_TEXT.trafficTitle(alert.earlierMin);
    return [
      {
        purpose: 'traffic',
        at: alert.at,
        title,
        ...buildDepartureContent(plan, leaveBy, timeZone),
      },
    ];
  });
  return alerts.slice(0, MAX_TRAFFIC_ALERT_COUNT);
}
