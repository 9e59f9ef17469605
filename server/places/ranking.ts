import type { Coordinate } from '@contracts/common';
import type { Place, PlacesResponse } from '@contracts/places';
import { calculateDistanceKm } from '@server/geo/distance';
import type { PlaceMatch } from './placeMatch';

export const MAX_PLACE_COUNT = 8;
const NEAR_ORIGIN_KM = 50;
/** Matches this close together, such as the stations of two operators, are one destination. */
const SAME_PLACE_KM = 1;
/** The origin selects a match only when each alternative is this many times as distant. */
const MIN_ALTERNATIVE_DISTANCE_RATIO = 3;

/** Returns the distance from `origin`, capped because all distant places are equally likely. */
export function getRankDistanceKm(point: Coordinate, origin: Coordinate | undefined): number {
  return Math.min(origin ? calculateDistanceKm(point, origin) : Infinity, NEAR_ORIGIN_KM);
}

export function isNearOrigin(point: Coordinate, origin: Coordinate | undefined): boolean {
  return getRankDistanceKm(point, origin) < NEAR_ORIGIN_KM;
}

/** Returns the items near `origin`, nearest first, and then the others in their given order. */
export function selectNearest<Item>(
  items: Item[],
  getPoint: (item: Item) => Coordinate,
  origin: Coordinate | undefined,
  maxCount = MAX_PLACE_COUNT,
): Item[] {
  return items
    .map((item) => ({ item, rankKm: getRankDistanceKm(getPoint(item), origin) }))
    .sort((left, right) => left.rankKm - right.rankKm)
    .slice(0, maxCount)
    .map(({ item }) => item);
}

/**
 * Builds the response from the conclusive `matches`, ordered from the most to the least likely.
 * `suggestions` follow them and have no effect on `isConfident`.
 */
export function rankMatches(
  matches: PlaceMatch[],
  suggestions: Place[],
  origin: Coordinate | undefined,
): PlacesResponse {
  const distinctMatches = removeDuplicates(
    [...matches.filter(({ evidence }) => evidence === 'explicit'), ...matches],
    (left, right) => isSameDestination(left.place, right.place),
  );
  const candidates = selectNearest(distinctMatches, ({ place }) => place, origin);
  const places = removeDuplicates(
    [...candidates.map(({ place }) => place), ...suggestions],
    (left, right) =>
      left.name === right.name &&
      (right.address.startsWith(left.address) || isSameDestination(left, right)),
  );
  return {
    places: places.slice(0, MAX_PLACE_COUNT),
    isConfident: candidates.length > 0 && isUnambiguous(candidates, origin),
  };
}

function isSameDestination(left: Place, right: Place): boolean {
  return calculateDistanceKm(left, right) <= SAME_PLACE_KM;
}

function removeDuplicates<Item>(
  items: Item[],
  isEqual: (left: Item, right: Item) => boolean,
): Item[] {
  const distinctItems: Item[] = [];
  for (const item of items) {
    if (!distinctItems.some((earlierItem) => isEqual(earlierItem, item))) distinctItems.push(item);
  }
  return distinctItems;
}

function isUnambiguous(
  [bestMatch, ...alternatives]: PlaceMatch[],
  origin: Coordinate | undefined,
): boolean {
  if (bestMatch.evidence === 'weak') return false;
  if (!origin || !isNearOrigin(bestMatch.place, origin)) {
    return bestMatch.evidence === 'explicit' && alternatives.length === 0;
  }
  const minDistanceKm = Math.max(
    NEAR_ORIGIN_KM,
    MIN_ALTERNATIVE_DISTANCE_RATIO * calculateDistanceKm(bestMatch.place, origin),
  );
  return alternatives.every(({ place }) => calculateDistanceKm(place, origin) > minDistanceKm);
}
