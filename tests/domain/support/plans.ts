import type { WeatherCode } from '@contracts/weather';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import {
  buildEventPlans,
  type EventPlan,
  hasDeparture,
  type PlanContext,
  type PlanWithDeparture,
} from '~/domain/departure/eventPlan';
import type { Endpoint, SavedPlace } from '~/domain/departure/places';
import {
  createPlanRecord,
  type Estimate,
  type Geocode,
  type PlannedEvent,
  type PlanRecord,
} from '~/domain/departure/planRecord';
import { getEndpointKey } from '~/domain/departure/endpoints';
import { NO_TRIP_CHOICES } from '~/domain/departure/tripChoices';
import { HOUR_MS } from '~/domain/time/units';
import { parseTokyoTime } from './time';

function buildStation(name: string, lat: number, lon: number): Endpoint {
  return { name, address: '東京都', lat, lon, precision: 'station', walkMin: 0 };
}

export const HOME = buildStation('三鷹駅', 35.703, 139.561);
export const SHINAGAWA = buildStation('品川駅', 35.629, 139.739);
export const UENO = buildStation('上野駅', 35.714, 139.777);
export const OFFICE: SavedPlace = {
  id: 'office',
  name: '本社',
  endpoint: SHINAGAWA,
  ownTravelMin: null,
};

export const PLAN_CONTEXT: PlanContext = {
  home: HOME,
  savedPlaces: [OFFICE],
  tripChoices: NO_TRIP_CHOICES,
  defaultBufferMin: 10,
  commute: null,
};

/** Returns the fields of a one-hour meeting at the office. */
function buildEventFields(startTime: string) {
  const startAt = parseTokyoTime(startTime);
  return {
    calendarId: 'work',
    eventId: 'meeting',
    title: '会議',
    startAt,
    endAt: startAt + HOUR_MS,
    locationText: '本社',
  };
}

export function buildCalendarEvent(
  startTime: string,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    ...buildEventFields(startTime),
    notes: '',
    isAllDay: false,
    isCancelled: false,
    isDeclined: false,
    ...overrides,
  };
}

export function buildRecord(startTime: string, overrides: Partial<PlannedEvent> = {}): PlanRecord {
  return createPlanRecord(`plan-${startTime}`, {
    ...buildEventFields(startTime),
    kind: 'trip',
    ...overrides,
  });
}

export function buildPlan(record: PlanRecord, context: Partial<PlanContext> = {}): EventPlan {
  return buildEventPlans([record], { ...PLAN_CONTEXT, ...context })[0];
}

/** Returns a 09:00 event at 上野, which the server has looked up from home. */
export function buildGeocodedRecord(overrides: Partial<Geocode> = {}): PlanRecord {
  return {
    ...buildRecord('09:00', { locationText: '上野' }),
    geocode: {
      locationText: '上野',
      originKey: getEndpointKey(HOME),
      endpoint: UENO,
      hasCandidates: true,
      ...overrides,
    },
  };
}

interface EstimateOptions {
  minutes?: number;
  trafficDelayMin?: number;
  weatherCode?: WeatherCode | null;
}

/** Returns `plan` after the server has answered for its route. */
export function applyEstimate(
  plan: EventPlan,
  answer: Pick<Estimate, 'travel' | 'weatherCode'>,
  context: Partial<PlanContext> = {},
): EventPlan {
  if (!plan.route) throw new Error(`${plan.id} has no route`);
  return buildPlan(
    { ...plan, estimate: { ...answer, routeKey: plan.route.key, checkedAt: 0 } },
    context,
  );
}

/** Defaults to 40 minutes of travel in clear weather. */
export function buildEstimatedPlan(
  record: PlanRecord,
  { minutes = 40, trafficDelayMin = 0, weatherCode = 'clear' }: EstimateOptions = {},
  context: Partial<PlanContext> = {},
): PlanWithDeparture {
  const travel = { minutes, trafficDelayMin, legs: [] };
  const plan = applyEstimate(buildPlan(record, context), { travel, weatherCode }, context);
  if (!hasDeparture(plan)) throw new Error(`${plan.id} has no departure`);
  return plan;
}
