import {
  type Endpoint,
  MAX_OWN_TRAVEL_MIN,
  MAX_PLACE_NAME_LENGTH,
  normalizePlaceText,
  type SavedPlace,
  savedPlaceSchema,
} from '~/domain/departure/places';
import { COMMON_TEXT } from '~/locale/common';
import { PLACE_TEXT } from '~/locale/places';

export interface SavedPlaceValues {
  name: string;
  endpoint: Endpoint | null;
  ownTravelText: string;
}

interface SavedPlaceValidation {
  /** Null while a field is missing or invalid. */
  place: Omit<SavedPlace, 'id'> | null;
  nameError: string | null;
  ownTravelError: string | null;
}

/** Reads "45", "４５" and "45分" alike. Returns null for no text and NaN for any other text. */
function parseMinutes(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim();
  return normalizedText === '' ? null : Number(normalizedText.match(/^(\d+)\s*分?$/)?.[1]);
}

function findNameError(name: string, otherPlaces: readonly SavedPlace[]): string | null {
  if (name.trim().length > MAX_PLACE_NAME_LENGTH)
    return COMMON_TEXT.maxLength(MAX_PLACE_NAME_LENGTH);
  const isDuplicate = otherPlaces.some(
    (place) => normalizePlaceText(place.name) === normalizePlaceText(name),
  );
  return isDuplicate ? PLACE_TEXT.duplicateName : null;
}

export function validateSavedPlace(
  { name, endpoint, ownTravelText }: SavedPlaceValues,
  otherPlaces: readonly SavedPlace[],
): SavedPlaceValidation {
  const ownTravelMin = parseMinutes(ownTravelText);
  const nameError = findNameError(name, otherPlaces);
  const ownTravelError = savedPlaceSchema.shape.ownTravelMin.safeParse(ownTravelMin).success
    ? null
    : PLACE_TEXT.invalidOwnTravel(MAX_OWN_TRAVEL_MIN);
  const isComplete = name.trim() !== '' && (endpoint !== null || ownTravelMin !== null);
  return {
    place: isComplete && !nameError && !ownTravelError ? { name, endpoint, ownTravelMin } : null,
    nameError,
    ownTravelError,
  };
}
