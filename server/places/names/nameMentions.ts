import type { Gazetteer } from '@server/places/gazetteer';
import { dropCharacters, listPrefixes } from '@server/places/text/substrings';
import {
  getRailLineKey,
  isDetailText,
  isMeetingPointText,
  removeRailLinePrefix,
} from '@server/places/text/vocabulary';
import { lookUpName, type NamedPlaces } from './nameLookup';

interface NameMentions {
  mentions: NamedPlaces[];
  /** The segments that are not part of a name. */
  otherSegments: string[];
}

export const MAX_NAME_LENGTH = 30;
const MAX_NAME_SEGMENT_COUNT = 4;
const MAX_MENTION_COUNT = 6;
const MAX_SEGMENT_COUNT = 12;

/** Finds the names that fill whole segments, apart from a floor, room or exit at their end. */
export function findNameMentions(gazetteer: Gazetteer, segments: string[]): NameMentions {
  const mentions: NamedPlaces[] = [];
  const otherSegments: string[] = [];
  const segmentCount = Math.min(segments.length, MAX_SEGMENT_COUNT);
  let index = 0;
  while (index < segmentCount && mentions.length < MAX_MENTION_COUNT) {
    const [segment, ...nextSegments] = segments.slice(index, index + MAX_NAME_SEGMENT_COUNT);
    const stationText = removeRailLinePrefix(segment);
    const lineKey = findLineKey(segments, index);
    const result =
      readLeadingName(gazetteer, [segment, ...nextSegments], lineKey) ??
      readLeadingName(gazetteer, stationText === segment ? [] : [stationText], lineKey);
    if (result) mentions.push(result.mention);
    else if (stationText !== '') otherSegments.push(segment);
    index += result?.segmentCount ?? 1;
  }
  return { mentions, otherSegments: [...otherSegments, ...segments.slice(index)] };
}

/** Returns the line written directly before the name at `index`: 京王線府中駅 or 京王線 府中駅. */
function findLineKey(segments: string[], index: number): string {
  const previousSegment = segments[index - 1] ?? '';
  const isAfterLine = previousSegment !== '' && removeRailLinePrefix(previousSegment) === '';
  return getRailLineKey(isAfterLine ? previousSegment : segments[index]);
}

function readLeadingName(
  gazetteer: Gazetteer,
  segments: string[],
  lineKey: string,
): { mention: NamedPlaces; segmentCount: number } | undefined {
  for (const key of listPrefixes(segments.join('').slice(0, MAX_NAME_LENGTH))) {
    const mention = lookUpName(gazetteer, key, lineKey);
    if (!mention) continue;
    const [suffix, ...unusedSegments] = dropCharacters(segments, key.length);
    if (mention.kind === 'area' ? isMeetingPointText(suffix) : isDetailText(suffix)) {
      return { mention, segmentCount: segments.length - unusedSegments.length };
    }
  }
  return undefined;
}
