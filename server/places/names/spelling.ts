import type { PlaceMatch } from '@server/places/placeMatch';
import { foldSpelling, toSearchKey } from '@server/places/text/searchKey';

/**
 * Search keys omit particles, so 島原駅 also finds 島ケ原駅. Removes each match that shares its
 * key with a match whose spelling `text` has.
 */
export function filterBySpelling(matches: PlaceMatch[], text: string): PlaceMatch[] {
  const spelling = foldSpelling(text);
  const isSpelled = (match: PlaceMatch): boolean =>
    spelling.includes(foldSpelling(getBaseName(match)));
  const getKey = (match: PlaceMatch): string => toSearchKey(getBaseName(match));
  const spelledKeys = new Set(matches.filter(isSpelled).map(getKey));
  return matches.filter((match) => isSpelled(match) || !spelledKeys.has(getKey(match)));
}

function getBaseName({ place }: PlaceMatch): string {
  return place.name.replace(/駅$/, '');
}
