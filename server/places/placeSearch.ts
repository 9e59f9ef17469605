import type { Coordinate } from '@contracts/common';
import type { PlacesResponse } from '@contracts/places';
import { findAddressMatches, findTownOnlyMatches } from './address/addressSearch';
import type { Gazetteer } from './gazetteer';
import { findNameMatches } from './names/nameSearch';
import { findSuggestions } from './names/suggestions';
import { isConclusive, isInAnyArea, setEvidence, type PlaceMatch } from './placeMatch';
import { rankMatches } from './ranking';
import { parseLocation } from './text/parseLocation';

/** Geocodes the location field of a calendar event. `origin` ranks places that share a name. */
export function searchPlaces(
  gazetteer: Gazetteer,
  text: string,
  origin?: Coordinate,
): PlacesResponse {
  const location = parseLocation(text);
  const { segments } = location;
  const fullAddresses = findAddressMatches(gazetteer, location);
  const addresses = fullAddresses.some(isConclusive)
    ? fullAddresses
    : [...findTownOnlyMatches(gazetteer, segments, origin), ...fullAddresses];
  const matches = combineMatches(findNameMatches(gazetteer, segments), addresses);
  const suggestions = matches.some(isConclusive)
    ? []
    : findSuggestions(gazetteer, segments, origin);
  return rankMatches([...matches, ...suggestions], origin);
}

/** An address confirms a name that lies in it, and a town address overrides any other name. */
function combineMatches(names: PlaceMatch[], addresses: PlaceMatch[]): PlaceMatch[] {
  const conclusiveAddresses = addresses.filter(isConclusive);
  const hasTown = conclusiveAddresses.some(({ place }) => place.precision === 'town');
  const confirmedNames = names.filter(
    (name) =>
      isInAnyArea(name, conclusiveAddresses) &&
      (name.place.precision === 'facility' || (!hasTown && isConclusive(name))),
  );
  if (confirmedNames.length > 0) return setEvidence(confirmedNames, 'explicit');
  return hasTown ? addresses : [...names, ...addresses];
}
