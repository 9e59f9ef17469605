import { HOUR_MS } from '~/domain/time/units';
import { type Endpoint, findSavedPlace, type SavedPlace, startsWithPlaceName } from './places';
import type { PlannedEvent, PlanRecord } from './planRecord';
import type { TimeRange } from './scheduleRange';
import {
  findChoice,
  getLocationTextKey,
  getSeriesLocationKey,
  type TripChoices,
} from './tripChoices';

const PREVIOUS_EVENT_LIMIT_MS = 3 * HOUR_MS;
const HOME_LOCATION_TEXT = '自宅';

export interface Destination {
  name: string;
  /** Null for a saved place that has only the user's own minutes. */
  endpoint: Endpoint | null;
  ownTravelMin: number | null;
}

export interface Origin {
  source: 'home' | 'previousEvent' | 'chosen';
  endpoint: Endpoint;
}

export interface KnownPlaces {
  home: Endpoint | null;
  savedPlaces: readonly SavedPlace[];
  tripChoices: TripChoices;
}

export function buildDestination(endpoint: Endpoint): Destination {
  return { name: endpoint.name, endpoint, ownTravelMin: null };
}

export function getEndpointKey(endpoint: Endpoint | null): string {
  return endpoint ? `${endpoint.lat},${endpoint.lon},${endpoint.walkMin}` : '';
}

/** Returns the destination that the user's choices and saved places give, without the server. */
export function findKnownDestination(
  event: PlannedEvent,
  { home, savedPlaces, tripChoices }: KnownPlaces,
): Destination | null {
  const namedPlace = findSavedPlace(savedPlaces, event.locationText);
  // A saved place of that name overrides a choice that was made for another event's text.
  const choice =
    findChoice(tripChoices.destinations, getSeriesLocationKey(event)) ??
    (namedPlace ? undefined : findChoice(tripChoices.destinations, getLocationTextKey(event)));
  if (choice && 'endpoint' in choice) return buildDestination(choice.endpoint);

  const savedPlace = savedPlaces.find(({ id }) => id === choice?.savedPlaceId) ?? namedPlace;
  if (savedPlace) return savedPlace;
  const isAtHome = home !== null && startsWithPlaceName(event.locationText, HOME_LOCATION_TEXT);
  return isAtHome ? { ...buildDestination(home), name: HOME_LOCATION_TEXT } : null;
}

/** An earlier event whose place is known. */
export interface Visit extends TimeRange {
  endpoint: Endpoint;
}

export function findOrigin(
  { chosenOrigin, event }: PlanRecord,
  visits: readonly Visit[],
  home: Endpoint | null,
): Origin | null {
  if (chosenOrigin) return { source: 'chosen', endpoint: chosenOrigin };
  const previousVisit = visits
    .filter(({ startAt }) => startAt < event.startAt)
    .filter(
      ({ endAt }) => endAt <= event.startAt && event.startAt - endAt <= PREVIOUS_EVENT_LIMIT_MS,
    )
    .sort((left, right) => left.endAt - right.endAt)
    .at(-1);
  if (previousVisit) return { source: 'previousEvent', endpoint: previousVisit.endpoint };
  return home && { source: 'home', endpoint: home };
}
