import { z } from 'zod';
import { placeSchema } from '@contracts/places';

export const MAX_PLACE_NAME_LENGTH = 30;
export const MAX_OWN_TRAVEL_MIN = 600;

/** One end of a trip: a place, and the minutes on foot between it and the actual door. */
export const endpointSchema = placeSchema.extend({
  precision: z.enum([...placeSchema.shape.precision.options, 'position']),
  walkMin: z.int().nonnegative(),
});
export type Endpoint = z.infer<typeof endpointSchema>;

export const savedPlaceSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_PLACE_NAME_LENGTH),
  endpoint: endpointSchema.nullable(),
  /** The user's own door-to-door minutes from home, which replace the server's estimate. */
  ownTravelMin: z.int().min(1).max(MAX_OWN_TRAVEL_MIN).nullable(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export function isApproximatePlace({ precision }: Pick<Endpoint, 'precision'>): boolean {
  return precision === 'municipality' || precision === 'prefecture';
}

export function normalizePlaceText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Matches "本社", "本社 会議室" and "本社3F", but not "本社工場". */
export function startsWithPlaceName(locationText: string, placeName: string): boolean {
  const text = normalizePlaceText(locationText);
  const name = normalizePlaceText(placeName);
  return text.startsWith(name) && /^($|[ ,、(/・]|b?\d+[f階])/.test(text.slice(name.length));
}

/** Returns the saved place with the longest name that starts `locationText`. */
export function findSavedPlace(
  savedPlaces: readonly SavedPlace[],
  locationText: string,
): SavedPlace | undefined {
  return savedPlaces
    .filter((place) => startsWithPlaceName(locationText, place.name))
    .sort((left, right) => right.name.length - left.name.length)
    .at(0);
}
