import { MAX_PLACE_QUERY_LENGTH } from '@contracts/places';
import type { WeatherCode } from '@contracts/weather';
import type { Route } from '~/domain/departure/departure';
import { getEndpointKey } from '~/domain/departure/endpoints';
import type { EventPlan } from '~/domain/departure/eventPlan';
import { selectTripWeather } from '~/domain/departure/leaveBy';
import type { Endpoint } from '~/domain/departure/places';
import type { Estimate, Geocode } from '~/domain/departure/planRecord';
import { MINUTE_MS } from '~/domain/time/units';
import { type ApiClient, pickCoordinate } from '~/services/api/apiClient';
import { hasErrorCode } from '~/services/api/ApiError';

export async function fetchGeocode(api: ApiClient, { event, origin }: EventPlan): Promise<Geocode> {
  const { locationText } = event;
  const originEndpoint = origin?.endpoint ?? null;
  const { places, isConfident } = await api.searchPlaces(
    locationText.slice(0, MAX_PLACE_QUERY_LENGTH),
    originEndpoint,
  );
  const hasCandidates = places.length > 0;
  return {
    locationText,
    originKey: getEndpointKey(originEndpoint),
    endpoint: isConfident && hasCandidates ? { ...places[0], walkMin: 0 } : null,
    hasCandidates,
  };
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

export async function fetchEstimate(
  api: ApiClient,
  plan: EventPlan,
  now: number,
): Promise<Estimate | null> {
  const { route, event, bufferMin } = plan;
  if (!route) return null;
  const arrivalAt = event.startAt - bufferMin * MINUTE_MS;
  const travel = await fetchTravel(api, route, arrivalAt);
  if (typeof travel === 'string')
    return { routeKey: route.key, travel, weatherCode: null, checkedAt: now };

  const departureAt = arrivalAt - (travel?.minutes ?? route.ownTravelMin ?? 0) * MINUTE_MS;
  // The server has no forecast for the past, so a trip that is under way takes the current one.
  const [originWeather, destinationWeather] = await Promise.all([
    fetchWeatherCode(api, route.origin, Math.max(now, departureAt)),
    fetchWeatherCode(api, route.destination, Math.max(now, arrivalAt)),
  ]);
  return {
    routeKey: route.key,
    travel,
    weatherCode: selectTripWeather(originWeather, destinationWeather),
    checkedAt: now,
  };
}
