import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { toTownPlace } from '@server/places/address/town';
import type { Gazetteer } from '@server/places/gazetteer';
import { isConclusive, type PlaceMatch } from '@server/places/placeMatch';
import { isNearOrigin, selectNearest } from '@server/places/ranking';
import { listPrefixes, listSuffixes } from '@server/places/text/substrings';
import { isGenericName } from '@server/places/text/vocabulary';
import { lookUpName } from './nameLookup';
import { MAX_NAME_LENGTH } from './nameMentions';

const MAX_SEGMENT_COUNT = 4;
const MAX_TOWN_COUNT = 3;
const MIN_EMBEDDED_NAME_LENGTH = 2;
const BRANCH_SUFFIX =
  /(?:[東西南北]口|前)?(?:[支本]?店|[支本]社|営業所|事務所|オフィス|会場|教室|校|キャンパス)$/;
/** 広島県立… can be anywhere in the prefecture, so it does not suggest 広島駅. */
const PREFECTURE_PREFIX = /^(?:東京都|北海道|..府|.{2,3}県)[立営]?/;
const PERSONAL_NAME = /(?:サン|様|氏|先生|チャン|クン)(?:$|[ノ宅家])|[宅家邸]$/;

/** Suggests places for text that names none: towns of that name, and 渋谷駅 for スタバ渋谷店. */
export function findSuggestions(
  gazetteer: Gazetteer,
  segments: string[],
  origin: Coordinate | undefined,
): Place[] {
  return segments
    .filter((segment) => !isGenericName(segment) && !PERSONAL_NAME.test(segment))
    .slice(0, MAX_SEGMENT_COUNT)
    .flatMap((segment) => [
      ...findEmbeddedName(gazetteer, segment)
        .filter(({ place, evidence }) => evidence === 'explicit' || isNearOrigin(place, origin))
        .map(({ place }) => place),
      ...findTownsByName(gazetteer, segment, origin),
    ]);
}

function findTownsByName(
  { towns, townLocator }: Gazetteer,
  key: string,
  origin: Coordinate | undefined,
): Place[] {
  return selectNearest(
    towns.findByKey(key),
    ({ position }) => position,
    origin,
    MAX_TOWN_COUNT,
  ).map((town) => toTownPlace(townLocator.refineTown(town)));
}

/** Finds the longest name before a branch suffix, or else at the start of `segment`. */
function findEmbeddedName(gazetteer: Gazetteer, segment: string): PlaceMatch[] {
  const hasTrailingName = BRANCH_SUFFIX.test(segment) || segment.endsWith('駅');
  const trailingText = hasTrailingName ? segment.replace(BRANCH_SUFFIX, '') : '';
  const leadingText = segment.replace(PREFECTURE_PREFIX, '');
  const keys = [
    ...listSuffixes(trailingText.slice(-MAX_NAME_LENGTH), MIN_EMBEDDED_NAME_LENGTH),
    ...listPrefixes(leadingText.slice(0, MAX_NAME_LENGTH), MIN_EMBEDDED_NAME_LENGTH),
  ];
  for (const key of keys) {
    const matches = lookUpName(gazetteer, key)?.matches.filter(isConclusive) ?? [];
    if (matches.length > 0) return matches;
  }
  return [];
}
