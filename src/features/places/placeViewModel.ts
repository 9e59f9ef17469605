import { type Place, placeSchema } from '@contracts/places';
import { type Endpoint, isApproximatePlace, type SavedPlace } from '~/domain/departure/places';
import { formatDuration, joinDetails } from '~/locale/format';
import { PLACE_TEXT } from '~/locale/places';

export function describeEndpoint({ name, walkMin }: Endpoint): string {
  return walkMin > 0 ? PLACE_TEXT.withWalk(name, walkMin) : name;
}

export function describeSavedPlace({ endpoint, ownTravelMin }: SavedPlace): string {
  return joinDetails(
    endpoint && describeEndpoint(endpoint),
    ownTravelMin !== null && PLACE_TEXT.fromHome(formatDuration(ownTravelMin)),
  );
}

/** Returns the place of an endpoint that is known no more precisely than its municipality. */
export function findApproximatePlace(endpoint: Endpoint | null | undefined): Place | null {
  return endpoint && isApproximatePlace(endpoint) ? placeSchema.parse(endpoint) : null;
}
