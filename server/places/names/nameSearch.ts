import type { Gazetteer } from '@server/places/gazetteer';
import {
  isConclusive,
  isInAnyArea,
  overrideEvidence,
  type PlaceMatch,
} from '@server/places/placeMatch';
import { isDetailText, isMeetingPointText } from '@server/places/text/vocabulary';
import type { NamedPlaces } from './nameLookup';
import { findNameMentions } from './nameMentions';

/** With these, the station is only the way to the place: 八戸駅 車で20分. */
const ACCESS_DIRECTIONS = /徒歩|最寄|\d分|^(?:カラ|ヨリ)/;
const FLOOR = /\d(?:f|階)/;
const COMPANY = /(?:株式|有限|合同)会社/;

/** Finds the station, facility or district that `segments` name. */
export function findNameMatches(gazetteer: Gazetteer, segments: string[]): PlaceMatch[] {
  // Whatever follows the floor of a building is inside it: 渋谷ヒカリエ 11F スカイロビー.
  const floorIndex = segments.findIndex((segment) => FLOOR.test(segment));
  const buildings = matchSegments(gazetteer, segments.slice(0, floorIndex + 1)).filter(
    (match) => match.place.precision === 'facility' && isConclusive(match),
  );
  return buildings.length > 0 ? buildings : matchSegments(gazetteer, segments);
}

function matchSegments(gazetteer: Gazetteer, segments: string[]): PlaceMatch[] {
  const { mentions, otherSegments } = findNameMentions(gazetteer, segments);
  const subject = selectSubject(mentions);
  if (!subject) return [];

  let { matches } = subject;
  for (const qualifier of mentions.filter((mention) => mention !== subject)) {
    const areas = [...qualifier.matches, ...qualifier.regions];
    const qualifiedMatches = matches.filter((match) => isInAnyArea(match, areas));
    if (qualifiedMatches.length === 0) {
      return overrideEvidence([...matches, ...qualifier.matches], 'partial');
    }
    matches = overrideEvidence(qualifiedMatches, 'explicit');
  }
  const isComplete = otherSegments.every((segment) => isIgnorable(segment, subject.kind));
  return isComplete ? matches : overrideEvidence(matches, 'partial');
}

/** Returns the most specific name. Area names run from large to small: 大阪 京橋. */
function selectSubject(mentions: NamedPlaces[]): NamedPlaces | undefined {
  return (
    mentions.findLast(({ kind, matches }) => kind === 'facility' && matches.some(isConclusive)) ??
    mentions.findLast(({ kind }) => kind === 'station') ??
    mentions.findLast(({ kind }) => kind === 'facility') ??
    mentions.at(-1)
  );
}

/** Returns false when `segment` can move the place elsewhere: 東京大学 白金台キャンパス, 会議室 富士. */
function isIgnorable(segment: string, subjectKind: NamedPlaces['kind']): boolean {
  switch (subjectKind) {
    case 'station':
      return !ACCESS_DIRECTIONS.test(segment);
    case 'facility':
      return isDetailText(segment) || COMPANY.test(segment);
    case 'area':
      return isMeetingPointText(segment);
  }
}
