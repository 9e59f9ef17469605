import type { Coordinate } from '@contracts/common';
import { toTownPlace } from '@server/places/address/TownLocator';
import type { Gazetteer } from '@server/places/gazetteer';
import { isConclusive, setEvidence, type PlaceMatch } from '@server/places/placeMatch';
import { isNearOrigin, MAX_PLACE_COUNT, sortNearbyFirst } from '@server/places/ranking';
import { listPrefixes, listSuffixes } from '@server/places/text/substrings';
import { isGenericName } from '@server/places/text/vocabulary';
import { lookUpName } from './nameLookup';
import { MAX_NAME_LENGTH } from './nameMentions';

const MAX_SEGMENT_COUNT = 4;
const MIN_EMBEDDED_NAME_LENGTH = 2;
const BRANCH_SUFFIX =
  /(?:[東西南北]口|前)?(?:[支本]?店|[支本]社|営業所|事務所|オフィス|会場|教室|校|キャンパス)$/;
const PERSONAL_NAME = /(?:サン|様|氏|先生|チャン|クン)(?:$|[ノ宅家])|[宅家邸]$/;

/** Suggests places for text that names none: towns of that name, and 渋谷駅 for スタバ渋谷店. */
export function findSuggestions(
  gazetteer: Gazetteer,
  segments: string[],
  origin: Coordinate | undefined,
): PlaceMatch[] {
  const matches = segments
    .filter((segment) => !isGenericName(segment) && !PERSONAL_NAME.test(segment))
    .slice(0, MAX_SEGMENT_COUNT)
    .flatMap((segment) => [
      ...findTownsByName(gazetteer, segment, origin),
      ...findEmbeddedName(gazetteer, segment).filter(
        ({ place, evidence }) => evidence === 'explicit' || isNearOrigin(place, origin),
      ),
    ]);
  return setEvidence(matches, 'partial');
}

function findTownsByName(
  { towns }: Gazetteer,
  key: string,
  origin: Coordinate | undefined,
): PlaceMatch[] {
  return sortNearbyFirst(towns.findByKey(key), ({ position }) => position, origin)
    .slice(0, MAX_PLACE_COUNT)
    .map((town) => ({ place: toTownPlace(towns.refineTown(town)), evidence: 'partial' }));
}

/** Finds the longest name before a branch suffix, or else at the start of `segment`. */
function findEmbeddedName(gazetteer: Gazetteer, segment: string): PlaceMatch[] {
  const hasTrailingName = BRANCH_SUFFIX.test(segment) || segment.endsWith('駅');
  const trailingText = hasTrailingName ? segment.replace(BRANCH_SUFFIX, '') : '';
  const keys = [
    ...listSuffixes(trailingText.slice(-MAX_NAME_LENGTH), MIN_EMBEDDED_NAME_LENGTH),
    ...listPrefixes(segment.slice(0, MAX_NAME_LENGTH), MIN_EMBEDDED_NAME_LENGTH),
  ];
  for (const key of keys) {
    const matches = lookUpName(gazetteer, key)?.matches.filter(isConclusive) ?? [];
    if (matches.length > 0) return matches;
  }
  return [];
}
