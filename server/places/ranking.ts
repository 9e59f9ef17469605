import type { Coordinate } from '@contracts/common';
import type { PlacesResponse } from '@contracts/places';
import { calculateDistanceKm } from '@server/geo/distance';
import { isConclusive, type PlaceMatch } from './placeMatch';

export const MAX_PLACE_COUNT = 8;
const NEAR_ORIGIN_KM = 50;
/** Matches this close together, such as the stations of two operators, are one destination. */
const SAME_PLACE_KM = 1;
/** The origin selects a match only when each alternative is this many times as distant. */
const MIN_ALTERNATIVE_DISTANCE_RATIO = 3;

export function isNearOrigin(point: Coordinate, origin: Coordinate | undefined): boolean {
  return origin !== undefined && calculateDistanceKm(point, origin) <= NEAR_ORIGIN_KM;
}

/** Moves the items near `origin` to the front, nearest first, and keeps the order of the others. */
export function sortNearbyFirst<Item>(
  items: Item[],
  getPoint: (item: Item) => Coordinate,
  origin: Coordinate | undefined,
): Item[] {
  if (!origin) return items;
  return items
    .map((item) => ({
      item,
      rankKm: Math.min(calculateDistanceKm(getPoint(item), origin), NEAR_ORIGIN_KM),
    }))
    .sort((left, right) => left.rankKm - right.rankKm)
    .map(({ item }) => item);
}

/** Builds the response from `matches`, which are ordered from the most to the least likely. */
export function rankMatches(matches: PlaceMatch[], origin: Coordinate | undefined): PlacesResponse {
  const conclusiveMatches = [
    ...matches.filter(({ evidence }) => evidence === 'explicit'),
    ...matches.filter(({ evidence }) => evidence === 'local'),
  ];
  const distinctMatches = removeDuplicates([...conclusiveMatches, ...matches]);
  const sortedMatches = sortNearbyFirst(distinctMatches, ({ place }) => place, origin);
  const candidates = sortedMatches.filter(isConclusive);
  const suggestions = sortedMatches.filter((match) => !isConclusive(match));
  return {
    places: [...candidates, ...suggestions].slice(0, MAX_PLACE_COUNT).map(({ place }) => place),
    isConfident: candidates.length > 0 && isUnambiguous(candidates, origin),
  };
}

function removeDuplicates(matches: PlaceMatch[]): PlaceMatch[] {
  const distinctMatches: PlaceMatch[] = [];
  for (const match of matches) {
    const isDuplicate = distinctMatches.some(
      ({ place }) => calculateDistanceKm(place, match.place) <= SAME_PLACE_KM,
    );
    if (!isDuplicate) distinctMatches.push(match);
  }
  return distinctMatches;
}

function isUnambiguous(
  [bestMatch, ...alternatives]: PlaceMatch[],
  origin: Coordinate | undefined,
): boolean {
  if (!origin || !isNearOrigin(bestMatch.place, origin)) {
    return bestMatch.evidence === 'explicit' && alternatives.length === 0;
  }
  const minDistanceKm = Math.max(
    NEAR_ORIGIN_KM,
    MIN_ALTERNATIVE_DISTANCE_RATIO * calculateDistanceKm(bestMatch.place, origin),
  );
  return alternatives.every(({ place }) => calculateDistanceKm(place, origin) > minDistanceKm);
}
