import type { Municipality } from '@server/places/placeTables';
import { dropCharacters, listPrefixes } from '@server/places/text/substrings';
import type { MunicipalityIndex } from './MunicipalityIndex';

export interface MunicipalityMention {
  key: string;
  /** All municipalities with this name. */
  municipalities: Municipality[];
  isAtSegmentStart: boolean;
  isAtSegmentEnd: boolean;
  followingSegments: string[];
}

const MAX_MENTION_COUNT = 4;
const MAX_KEY_LENGTH = 16;

/** Finds the municipality names in `segments`, from left to right, preferring the longest. */
export function findMunicipalityMentions(
  index: MunicipalityIndex,
  segments: string[],
): MunicipalityMention[] {
  const text = segments.join('');
  const mentions: MunicipalityMention[] = [];
  let offset = 0;
  while (offset < text.length && mentions.length < MAX_MENTION_COUNT) {
    const key = findLeadingKey(index, text.slice(offset, offset + MAX_KEY_LENGTH));
    if (key) {
      const remainder = dropCharacters(segments, offset + key.length);
      mentions.push({
        key,
        municipalities: index.findByKey(key),
        isAtSegmentStart: dropCharacters(segments, offset)[0] === '',
        isAtSegmentEnd: remainder[0] === '',
        followingSegments: remainder.filter((segment) => segment !== ''),
      });
    }
    offset += key?.length ?? 1;
  }
  return mentions;
}

function findLeadingKey(index: MunicipalityIndex, text: string): string | undefined {
  const longestCandidate = text.match(/^.+[市区町村]/)?.[0] ?? '';
  return listPrefixes(longestCandidate).find((prefix) => index.findByKey(prefix).length > 0);
}
