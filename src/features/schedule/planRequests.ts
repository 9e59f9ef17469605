import type { WeatherCode } from '@contracts/weather';
import type { Route } from '~/domain/departure/departure';
import { getEndpointKey } from '~/domain/departure/endpoints';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { selectTripWeather } from '~/domain/departure/leaveBy';
import type { Endpoint } from '~/domain/departure/places';
import type { Estimate } from '~/domain/departure/planRecord';
import { MINUTE_MS } from '~/domain/time/units';
import { type ApiClient, pickCoordinate } from '~/services/api/apiClient';
import { hasErrorCode } from '~/services/api/ApiError';
import type { LookupResult } from './lookupRunner';

export function getArrivalAt({ event, bufferMin }: EventPlan): number {
  return event.startAt - bufferMin * MINUTE_MS;
}

/** Also clears `lastLookup`, which makes the plan's estimate due. */
export async function fetchGeocode(
  api: ApiClient,
  { event, origin }: EventPlan,
): Promise<LookupResult> {
  const { locationText } = event;
  const originEndpoint = origin?.endpoint ?? null;
  const { places, isConfident } = await api.searchPlaces(locationText, originEndpoint);
  const hasCandidates = places.length > 0;
  const geocode = {
    locationText,
    originKey: getEndpointKey(originEndpoint),
    endpoint: isConfident && hasCandidates ? { ...places[0], walkMin: 0 } : null,
    hasCandidates,
  };
  return { fields: { geocode, lastLookup: null } };
}

async function fetchTravel(
  api: ApiClient,
  route: Route,
  arrivalAt: number,
): Promise<Estimate['travel']> {
  if (route.ownTravelMin !== null) return null;
  try {
    return await api.getTravel({
      origin: pickCoordinate(route.origin),
      destination: pickCoordinate(route.destination),
      mode: route.mode,
      arrivalTime: new Date(arrivalAt - route.destination.walkMin * MINUTE_MS).toISOString(),
    });
  } catch (error) {
    if (hasErrorCode(error, 'no_route')) return 'no_route';
    if (hasErrorCode(error, 'no_service')) return 'no_service';
    throw error;
  }
}

async function fetchWeatherCode(
  api: ApiClient,
  endpoint: Endpoint | null,
  at: number,
): Promise<WeatherCode | null> {
  const forecast = endpoint && (await api.getForecast(endpoint, at));
  return forecast?.weatherCode ?? null;
}

/** When only the forecast fails, the result holds the new travel time with the cached weather. */
export async function fetchEstimate(
  api: ApiClient,
  plan: EventPlan,
  now: number,
): Promise<LookupResult> {
  const { route } = plan;
  if (!route) return { fields: {} };
  const arrivalAt = getArrivalAt(plan);
  const travel = await fetchTravel(api, route, arrivalAt);
  const buildFields = (weatherCode: WeatherCode | null): LookupResult['fields'] => ({
    estimate: { routeKey: route.key, travel, weatherCode, checkedAt: now },
    lastLookup: { at: now, hasFailed: false },
  });
  if (typeof travel === 'string') return { fields: buildFields(null) };

  const departureAt = arrivalAt - (travel?.minutes ?? route.ownTravelMin ?? 0) * MINUTE_MS;
  try {
    // The server has no forecast for the past, so a trip that is under way takes the current one.
    const [originWeather, destinationWeather] = await Promise.all([
      fetchWeatherCode(api, route.origin, Math.max(now, departureAt)),
      fetchWeatherCode(api, route.destination, Math.max(now, arrivalAt)),
    ]);
    return { fields: buildFields(selectTripWeather(originWeather, destinationWeather)) };
  } catch (error) {
    return { fields: buildFields(plan.estimate?.weatherCode ?? null), error };
  }
}
