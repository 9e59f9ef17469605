import type { Coordinate } from '@contracts/common';
import type { Place, PlacesResponse } from '@contracts/places';
import { findAddressMatches, findTownOnlyMatches } from './address/addressSearch';
import type { Gazetteer } from './gazetteer';
import { findCompletions } from './names/completions';
import { findNameMatches } from './names/nameSearch';
import { filterBySpelling } from './names/spelling';
import { findSuggestions } from './names/suggestions';
import { isConclusive, isInAnyArea, overrideEvidence, type PlaceMatch } from './placeMatch';
import { rankMatches, selectNearest } from './ranking';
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
  const names = filterBySpelling(findNameMatches(gazetteer, segments), text);
  const matches = combineMatches(names, addresses.filter(isConclusive));
  const completions = findCompletions(gazetteer, segments, origin);
  const isRecognized = matches.length > 0 || completions.length > 0;
  const suggestions = [
    ...listPartialPlaces(names, origin),
    ...completions,
    ...listPartialPlaces(addresses, origin),
    ...(isRecognized ? [] : findSuggestions(gazetteer, segments, origin)),
  ];
  return rankMatches(matches, suggestions, origin);
}

function listPartialPlaces(matches: PlaceMatch[], origin: Coordinate | undefined): Place[] {
  const places = matches.filter((match) => !isConclusive(match)).map(({ place }) => place);
  return selectNearest(places, (place) => place, origin);
}

/** An address confirms a name that lies in it, and a town address overrides any other name. */
function combineMatches(names: PlaceMatch[], addresses: PlaceMatch[]): PlaceMatch[] {
  const hasTown = addresses.some((address) => address.hasTown);
  const confirmedNames = names.filter((name) =>
    name.place.precision === 'facility'
      ? isInAnyArea(
          name,
          addresses.filter((address) => isSameMunicipality(address, name)),
        )
      : !hasTown && isConclusive(name) && isInAnyArea(name, addresses),
  );
  if (confirmedNames.length > 0) return overrideEvidence(confirmedNames, 'explicit');
  return hasTown ? addresses : [...names.filter(isConclusive), ...addresses];
}

function isSameMunicipality({ place: left }: PlaceMatch, { place: right }: PlaceMatch): boolean {
  return left.address.startsWith(right.address) || right.address.startsWith(left.address);
}
