import type { TravelLeg, TravelMode } from '@contracts/travel';
import type { WeatherCode } from '@contracts/weather';
import type { DepartureDelay } from '~/domain/alarm/adjustment';
import { calculateSum } from '~/domain/statistics';
import { type Destination, getEndpointKey, type Origin } from './endpoints';
import { calculateLeaveBy, getWeatherDelayMin } from './leaveBy';
import { type Endpoint, isApproximatePlace } from './places';
import type { Estimate } from './planRecord';

/** Added for each end of a trip that is known no more precisely than its municipality. */
const APPROXIMATE_MARGIN_MIN = 10;

/** A trip has either the user's own minutes or two endpoints for the server to connect. */
export type Route = { key: string; mode: TravelMode } & (
  | { ownTravelMin: number; origin: Endpoint | null; destination: Endpoint | null }
  | { ownTravelMin: null; origin: Endpoint; destination: Endpoint }
);

interface TravelTime {
  /** The sum of the legs, `walkMin` and `marginMin`, or the user's own minutes. */
  travelMin: number;
  legs: TravelLeg[];
  walkMin: number;
  marginMin: number;
  trafficDelayMin: number;
}

export interface Departure extends TravelTime {
  leaveBy: number;
  weatherCode: WeatherCode | null;
  weatherDelayMin: number;
}

export function buildRoute(
  origin: Origin | null,
  destination: Destination,
  mode: TravelMode,
): Route | null {
  const { endpoint, ownTravelMin } = destination;
  const originEndpoint = origin?.endpoint ?? null;
  const key = [getEndpointKey(originEndpoint), getEndpointKey(endpoint), mode].join('/');
  // Own minutes are measured from home; from elsewhere they apply only if no estimate is possible.
  const needsEstimate = ownTravelMin === null || origin?.source !== 'home';
  if (needsEstimate && originEndpoint && endpoint) {
    return { key, mode, ownTravelMin: null, origin: originEndpoint, destination: endpoint };
  }
  return ownTravelMin === null
    ? null
    : {
        key: `${key}/${ownTravelMin}`,
        mode,
        ownTravelMin,
        origin: originEndpoint,
        destination: endpoint,
      };
}

function calculateTravelTime(route: Route, estimate: Estimate | null): TravelTime | null {
  if (route.ownTravelMin !== null) {
    return {
      travelMin: route.ownTravelMin,
      legs: [],
      walkMin: 0,
      marginMin: 0,
      trafficDelayMin: 0,
    };
  }
  if (!estimate?.travel || typeof estimate.travel === 'string') return null;
  const { minutes, legs, trafficDelayMin } = estimate.travel;
  const endpoints = [route.origin, route.destination];
  const isSameDoor = getEndpointKey(route.origin) === getEndpointKey(route.destination);
  const walkMin = isSameDoor ? 0 : calculateSum(endpoints.map((endpoint) => endpoint.walkMin));
  const marginMin = endpoints.filter(isApproximatePlace).length * APPROXIMATE_MARGIN_MIN;
  return { travelMin: minutes + walkMin + marginMin, legs, walkMin, marginMin, trafficDelayMin };
}

/** `estimate` must belong to `route`. */
export function buildDeparture(
  route: Route,
  estimate: Estimate | null,
  startAt: number,
  bufferMin: number,
): Departure | null {
  const travelTime = calculateTravelTime(route, estimate);
  if (!travelTime) return null;
  const weatherCode = estimate?.weatherCode ?? null;
  return {
    ...travelTime,
    weatherCode,
    weatherDelayMin: getWeatherDelayMin(weatherCode),
    leaveBy: calculateLeaveBy({ startAt, travelMin: travelTime.travelMin, bufferMin, weatherCode }),
  };
}

/** Returns the minutes that weather and traffic add, with the larger of the two as the reason. */
export function getDepartureDelay({
  weatherCode,
  weatherDelayMin,
  trafficDelayMin,
}: Departure): DepartureDelay {
  const isBadWeather = weatherCode === 'rain' || weatherCode === 'snow' || weatherCode === 'storm';
  return {
    delayMin: weatherDelayMin + trafficDelayMin,
    reason: isBadWeather && weatherDelayMin >= trafficDelayMin ? weatherCode : 'traffic',
  };
}
