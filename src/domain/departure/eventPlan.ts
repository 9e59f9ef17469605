import type { TravelMode } from '@contracts/travel';
import { DAY_MS } from '~/domain/time/units';
import { getSeriesKey } from './calendarEvent';
import { type Commute, COMMUTE_SERIES } from './commute';
import { buildDeparture, buildRoute, type Departure, type Route } from './departure';
import {
  buildDestination,
  type Destination,
  findKnownDestination,
  findOrigin,
  getEndpointKey,
  type KnownPlaces,
  type Origin,
  type Visit,
} from './endpoints';
import type { Estimate, Geocode, PlannedEvent, PlanRecord } from './planRecord';
import { findChoice } from './tripChoices';

const DEFAULT_TRAVEL_MODE: TravelMode = 'transit';

export interface PlanContext extends KnownPlaces {
  defaultBufferMin: number;
  commute: Commute | null;
}

/** A stored record with everything that follows from it. Outdated server answers are null here. */
export interface EventPlan extends PlanRecord {
  destination: Destination | null;
  origin: Origin | null;
  mode: TravelMode;
  bufferMin: number;
  needsGeocode: boolean;
  route: Route | null;
  departure: Departure | null;
}

export type PlanWithDeparture = EventPlan & { route: Route; departure: Departure };

export function hasDeparture(plan: EventPlan): plan is PlanWithDeparture {
  return plan.departure !== null;
}

export function isCommuteEvent(event: PlannedEvent): boolean {
  return getSeriesKey(event) === getSeriesKey(COMMUTE_SERIES);
}

export function isMultiDayEvent({ startAt, endAt }: PlannedEvent): boolean {
  return endAt - startAt >= DAY_MS;
}

export function isUpcomingTrip({ kind, startAt }: PlannedEvent, now: number): boolean {
  return kind === 'trip' && startAt > now;
}

function getTravelMode(event: PlannedEvent, { commute, tripChoices }: PlanContext): TravelMode {
  if (commute && isCommuteEvent(event)) return commute.mode;
  return findChoice(tripChoices.modes, getSeriesKey(event)) ?? DEFAULT_TRAVEL_MODE;
}

function getCurrentGeocode({ geocode, event }: PlanRecord): Geocode | null {
  return geocode?.locationText === event.locationText ? geocode : null;
}

function getCurrentEstimate({ estimate }: PlanRecord, route: Route | null): Estimate | null {
  return estimate?.routeKey === route?.key ? estimate : null;
}

function buildEventPlan(
  record: PlanRecord,
  visits: readonly Visit[],
  context: PlanContext,
): EventPlan {
  const { event } = record;
  const mode = getTravelMode(event, context);
  const bufferMin = record.chosenBufferMin ?? context.defaultBufferMin;
  if (event.kind !== 'trip') {
    return {
      ...record,
      mode,
      bufferMin,
      destination: null,
      origin: null,
      needsGeocode: false,
      route: null,
      departure: null,
    };
  }

  const origin = findOrigin(record, visits, context.home);
  const geocode = getCurrentGeocode(record);
  const knownDestination = findKnownDestination(event, context);
  const destination =
    knownDestination ?? (geocode?.endpoint ? buildDestination(geocode.endpoint) : null);
  const isGeocodedFromOrigin = geocode?.originKey === getEndpointKey(origin?.endpoint ?? null);
  const needsGeocode = !knownDestination && event.locationText !== '' && !isGeocodedFromOrigin;
  const route = destination && buildRoute(origin, destination, mode);
  const estimate = getCurrentEstimate(record, route);
  const departure = route && buildDeparture(route, estimate, event.startAt, bufferMin);
  return {
    ...record,
    mode,
    bufferMin,
    geocode,
    estimate,
    destination,
    origin,
    needsGeocode,
    route,
    departure,
  };
}

/** Returns the plans in order of start time; each may depart from the place of an earlier one. */
export function buildEventPlans(records: readonly PlanRecord[], context: PlanContext): EventPlan[] {
  const visits: Visit[] = [];
  return [...records]
    .sort((left, right) => left.event.startAt - right.event.startAt)
    .map((record) => {
      const plan = buildEventPlan(record, visits, context);
      const endpoint = plan.destination?.endpoint;
      if (endpoint)
        visits.push({ startAt: record.event.startAt, endAt: record.event.endAt, endpoint });
      return plan;
    });
}

/** Returns the earliest departure among the events that start after `afterAt` and need travel. */
export function findFirstDeparture(
  plans: readonly EventPlan[],
  afterAt: number,
): PlanWithDeparture | null {
  const upcomingPlans = plans
    .filter(hasDeparture)
    .filter(({ event, departure }) => event.startAt > afterAt && departure.travelMin > 0);
  return (
    upcomingPlans.sort((left, right) => left.departure.leaveBy - right.departure.leaveBy).at(0) ??
    null
  );
}

/** Returns an earlier event that ends after `plan` must depart. */
export function findConflictingEvent(
  plan: EventPlan,
  plans: readonly EventPlan[],
): PlannedEvent | null {
  if (!plan.departure) return null;
  // Without a trip between two events, they conflict only if they overlap.
  const requiredEndAt =
    plan.departure.travelMin === 0 ? plan.event.startAt : plan.departure.leaveBy;
  const conflictingPlan = plans.findLast(
    ({ event }) =>
      event.kind !== 'allDay' &&
      !isMultiDayEvent(event) &&
      event.startAt < plan.event.startAt &&
      event.endAt > requiredEndAt,
  );
  return conflictingPlan?.event ?? null;
}
