import type { BadgeProps } from '~/components/Badge';
import type { IconName } from '~/components/iconNames';
import type { Tone } from '~/components/tones';
import {
  type EventPlan,
  findConflictingEvent,
  isMultiDayEvent,
  type PlanWithDeparture,
} from '~/domain/departure/eventPlan';
import type { PlannedEvent } from '~/domain/departure/planRecord';
import {
  getPlanState,
  type ServerAccess,
  type UnresolvedReason,
} from '~/domain/departure/planState';
import { getDayRange, listScheduleDates, overlapsRange } from '~/domain/departure/scheduleRange';
import type { LocalDate } from '~/domain/time/localDate';
import { type CurrentTime, getLocalDate, getToday, getWallTime } from '~/domain/time/zonedTime';
import {
  formatDate,
  formatDayAndTime,
  formatDuration,
  formatMonthDayAndTime,
  formatRelativeDate,
  formatTimeRange,
} from '~/locale/format';
import { SCHEDULE_TEXT, TRAVEL_MODE_NAMES } from '~/locale/schedule';

export function getEventTitle({ title }: PlannedEvent): string {
  return title.replace(/\s+/g, ' ').trim() || SCHEDULE_TEXT.untitled;
}

/** Names both dates of an event that lasts a day or more. */
export function formatEventTimes(event: PlannedEvent, timeZone: string): string {
  const { kind, startAt, endAt } = event;
  if (kind === 'allDay') return SCHEDULE_TEXT.allDay;
  const formatTime = isMultiDayEvent(event) ? formatMonthDayAndTime : getWallTime;
  const startTime = formatTime(startAt, timeZone);
  return endAt > startAt ? formatTimeRange(startTime, formatTime(endAt, timeZone)) : startTime;
}

/** Returns null before the event starts, and for an all-day event. */
export function describeEventProgress(
  { kind, startAt, endAt }: PlannedEvent,
  now: number,
): string | null {
  if (kind === 'allDay' || now < startAt) return null;
  return endAt > startAt && now >= endAt ? SCHEDULE_TEXT.ended : SCHEDULE_TEXT.started;
}

/** Names the date when the trip begins before the day of its event. */
export function formatLeaveBy(
  { event, departure: { leaveBy } }: PlanWithDeparture,
  time: CurrentTime,
): string {
  const isSameDate =
    getLocalDate(leaveBy, time.timeZone) === getLocalDate(event.startAt, time.timeZone);
  return SCHEDULE_TEXT.leaveBy(
    isSameDate ? getWallTime(leaveBy, time.timeZone) : formatDayAndTime(leaveBy, time),
  );
}

export function describeTravel({ mode, route, departure }: PlanWithDeparture): string {
  const formatTravel =
    route.ownTravelMin === null ? SCHEDULE_TEXT.estimatedTravel : SCHEDULE_TEXT.ownTravel;
  return formatTravel(TRAVEL_MODE_NAMES[mode], formatDuration(departure.travelMin));
}

export function describeLocation({ event, destination }: EventPlan): string {
  if (event.kind === 'online') return SCHEDULE_TEXT.online;
  return event.locationText.replace(/\s+/g, ' ') || (destination?.name ?? '');
}

export function listPlanBadges(
  plan: PlanWithDeparture,
  plans: readonly EventPlan[],
  serverAccess: ServerAccess,
): BadgeProps[] {
  const badges: BadgeProps[] = [];
  const alert = plan.announcement?.alert;
  if (alert)
    badges.push({ tone: 'error', icon: 'warning', label: SCHEDULE_TEXT.alerted(alert.earlierMin) });
  if (getPlanState(plan, serverAccess) === 'stale')
    badges.push({ tone: 'warning', icon: 'offline', label: SCHEDULE_TEXT.stale });
  if (findConflictingEvent(plan, plans))
    badges.push({ tone: 'warning', icon: 'warning', label: SCHEDULE_TEXT.conflict });
  if (plan.departure.marginMin > 0)
    badges.push({ tone: 'neutral', icon: 'place', label: SCHEDULE_TEXT.approximate });
  if (plan.monitor) badges.push({ tone: 'info', icon: 'refresh', label: SCHEDULE_TEXT.monitored });
  return badges;
}

export interface DaySection {
  key: LocalDate;
  title: string;
  data: EventPlan[];
}

export function listDaySections(plans: readonly EventPlan[], time: CurrentTime): DaySection[] {
  return listScheduleDates(time).map((date) => {
    const range = getDayRange(date, time.timeZone);
    return {
      key: date,
      title: `${formatRelativeDate(date, getToday(time))} ${formatDate(date)}`,
      data: plans.filter(({ event }) => overlapsRange(event, range)),
    };
  });
}

export const UNRESOLVED_APPEARANCE: Record<UnresolvedReason, { tone: Tone; icon: IconName }> = {
  noLocation: { tone: 'info', icon: 'add' },
  ambiguous: { tone: 'info', icon: 'search' },
  notFound: { tone: 'info', icon: 'add' },
  noHome: { tone: 'info', icon: 'home' },
  signedOut: { tone: 'info', icon: 'info' },
  no_route: { tone: 'warning', icon: 'warning' },
  no_service: { tone: 'warning', icon: 'transit' },
  unreachable: { tone: 'warning', icon: 'offline' },
  pending: { tone: 'neutral', icon: 'clock' },
};
