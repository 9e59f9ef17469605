import { removeSectionPrefixes } from '@server/places/text/searchKey';
import { listPrefixes, listSuffixes } from '@server/places/text/substrings';

/** One possible reading of the text that follows the municipality. */
export interface TownCandidate {
  key: string;
  /** 0 when the text gives no chome. */
  chome: number;
}

const MAX_STREET_SEGMENT_COUNT = 3;
const MAX_TOWN_KEY_LENGTH = 20;
const BLOCK_NUMBER =
  /(?<![第a-z\d])\d+(?:丁目(?!駅)|番地|地[割先]|号(?![館室])|[丁番](?=\d)|[丁番]?$|[ -])/g;
/** These also mark an address: a lot number joined to a building name, and land without a number. */
const LOT_TEXT = /\d{3}(?![\d号会教])|無番地|番外地|^大字/;
const CHOME_NUMBER = /^\d+(?=[丁 -]|$)/;
/** Kyoto's street directions (烏丸通三条上る) and the name of an abolished ward precede the town. */
const KYOTO_DIRECTIONS = /^.*(?:[上下]ル|[東西]入ル?)/;
const FORMER_WARD = /^\D{1,4}区/;
/** Sapporo abbreviates 北1条西2丁目 to 北1西2. */
const GRID_ABBREVIATION = /[南北]\d+(?=[東西]\d)/;
/** Addresses in central Tokyo often omit these: 神保町 for 神田神保町. */
const OMITTED_TOWN_PREFIXES = ['神田', '日本橋'];

function joinStreet(segments: string[]): string {
  const street = segments.slice(0, MAX_STREET_SEGMENT_COUNT).join(' ');
  return removeSectionPrefixes(street.replace(/(?<!\d) /g, '')).replace(GRID_ABBREVIATION, '$&条');
}

/** Lists the text before each number that can be a block number, shortest first. */
export function listNumberedTowns(segments: string[]): TownCandidate[] {
  const street = joinStreet(segments);
  return [...street.matchAll(BLOCK_NUMBER)].map(({ index }) =>
    toCandidate(street.slice(0, index), street),
  );
}

/** Lists the towns that `segments` can start with, most likely first. */
export function listTownCandidates(segments: string[]): TownCandidate[] {
  const numberedTown = listNumberedTowns(segments).at(0);
  const street = joinStreet(segments);
  if (!numberedTown) {
    const [firstSegment = ''] = segments;
    return LOT_TEXT.test(firstSegment)
      ? listPrefixCandidates(street)
      : listUnnumberedCandidates(firstSegment);
  }
  const streetVariants = new Set([
    street.replace(KYOTO_DIRECTIONS, ''),
    street,
    street.replace(FORMER_WARD, ''),
  ]);
  const approximateKeys = [
    `${numberedTown.key}町`,
    ...OMITTED_TOWN_PREFIXES.map((prefix) => prefix + numberedTown.key),
    ...listSuffixes(numberedTown.key.slice(-MAX_TOWN_KEY_LENGTH), 2),
  ];
  return [
    ...[...streetVariants].flatMap(listPrefixCandidates),
    ...approximateKeys.map((key) => ({ key, chome: numberedTown.chome })),
  ];
}

/** Without a block number, a prefix is no evidence: 横浜市中央図書館 is not in the town 中央. */
function listUnnumberedCandidates(segment: string): TownCandidate[] {
  const street = segment.replace(/^大?字/, '').replace(KYOTO_DIRECTIONS, '');
  const keys = [removeSectionPrefixes(street), street.split('字')[0], street.split(/(?<=..町)/)[0]];
  return keys.map((key) => ({ key, chome: 0 }));
}

function listPrefixCandidates(street: string): TownCandidate[] {
  return listPrefixes(street.slice(0, MAX_TOWN_KEY_LENGTH)).map((key) => toCandidate(key, street));
}

function toCandidate(key: string, street: string): TownCandidate {
  return { key, chome: Number(street.slice(key.length).match(CHOME_NUMBER)?.[0] ?? 0) };
}
