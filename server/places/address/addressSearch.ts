import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import type { Gazetteer } from '@server/places/gazetteer';
import {
  isConclusive,
  overrideEvidence,
  type Evidence,
  type PlaceMatch,
} from '@server/places/placeMatch';
import { MAX_PLACE_COUNT, selectNearest } from '@server/places/ranking';
import type { ParsedLocation } from '@server/places/text/parseLocation';
import { isDetailText, isGenericName } from '@server/places/text/vocabulary';
import { toMunicipalityPlace } from './municipality';
import { findMunicipalityMentions, type MunicipalityMention } from './municipalityMentions';
import { listNumberedTowns, listTownCandidates } from './street';
import { toTownPlace } from './town';

/** 横浜市立… and 横浜市役所 are in the city; 福岡市東京事務所 is not. */
const MUNICIPAL_FACILITY = /^(?:立|営|民|役所|役場|庁舎)/;

/** Finds the address in `location`, from a written town, a postal code or a municipality. */
export function findAddressMatches(
  gazetteer: Gazetteer,
  { postalCode, segments }: ParsedLocation,
): PlaceMatch[] {
  const mentions = findMunicipalityMentions(gazetteer.municipalities, segments);
  const postalPlaces = postalCode ? locatePostalCode(gazetteer, postalCode, segments) : [];
  for (const mention of mentions) {
    const townPlaces = locateMentionedTown(gazetteer, mention);
    if (townPlaces.length === 1 || (townPlaces.length > 1 && postalPlaces.length === 0)) {
      return townPlaces.map(toTownMatch);
    }
  }
  const municipalityMatches = mentions.flatMap(toMunicipalityMatches);
  if (postalPlaces.length === 0) return municipalityMatches;

  const postalMatches = postalPlaces.map(toTownMatch);
  const writtenMatches = municipalityMatches.filter(isConclusive);
  const isConsistent =
    writtenMatches.length === 0 ||
    writtenMatches.some(({ place }) => postalPlaces[0].address.startsWith(place.address));
  return isConsistent
    ? postalMatches
    : overrideEvidence([...writtenMatches, ...postalMatches], 'partial');
}

/** Finds an address without a municipality, such as 丸の内1-9-1. */
export function findTownOnlyMatches(
  { stations, towns, townLocator }: Gazetteer,
  segments: string[],
  origin: Coordinate | undefined,
): PlaceMatch[] {
  for (const index of segments.keys()) {
    const candidate = listNumberedTowns(segments.slice(index)).findLast(
      ({ key }) => towns.findByKey(key).length > 0 && !isGenericName(key),
    );
    // 新宿三丁目 without a block number means the station.
    const isStationName =
      stations.findByKey(segments[index]).length > 0 && !/^\d/.test(segments[index + 1] ?? '');
    if (!candidate || isStationName) continue;
    const namesakes = towns.findByKey(candidate.key);
    const evidence = getTownOnlyEvidence(
      segments.slice(index, index + 2).join(''),
      namesakes.length,
    );
    return selectNearest(namesakes, ({ position }) => position, origin).map((town) => ({
      place: toTownPlace(townLocator.refineTown(town, candidate.chome)),
      evidence,
      hasTown: true,
    }));
  }
  return [];
}

/** A word with a plain number, such as 富士2, is as likely a meeting room as an address. */
function getTownOnlyEvidence(street: string, namesakeCount: number): Evidence {
  if (!/\d(?:丁目|番|-\d)/.test(street)) return 'partial';
  return namesakeCount === 1 ? 'explicit' : 'local';
}

function locateMentionedTown({ townLocator }: Gazetteer, mention: MunicipalityMention): Place[] {
  const candidates = listTownCandidates(mention.followingSegments);
  return mention.municipalities
    .flatMap((municipality) => townLocator.locateTown(municipality, candidates))
    .map(toTownPlace);
}

function locatePostalCode(
  { organizations, towns, townLocator }: Gazetteer,
  postalCode: number,
  segments: string[],
): Place[] {
  const organization = organizations.findByPostalCode(postalCode);
  if (organization) return [organizations.locateOrganization(organization)];
  const chome = listNumberedTowns(segments).at(0)?.chome;
  return towns
    .findByPostalCode(postalCode)
    .slice(0, MAX_PLACE_COUNT)
    .map((town) => toTownPlace(townLocator.refineTown(town, chome)));
}

function toMunicipalityMatches(mention: MunicipalityMention): PlaceMatch[] {
  if (!mention.isAtSegmentStart) return [];
  const evidence = getMunicipalityEvidence(mention);
  return mention.municipalities.map((municipality) => ({
    place: toMunicipalityPlace(municipality),
    evidence,
  }));
}

function getMunicipalityEvidence({
  key,
  followingSegments,
  isAtSegmentEnd,
}: MunicipalityMention): Evidence {
  const [followingText = ''] = followingSegments;
  if (MUNICIPAL_FACILITY.test(followingText)) return 'explicit';
  // Neighbourhoods and stations share names with towns and villages: 栄町, 大井町.
  if (/^[^県郡]{1,4}[町村]$/.test(key)) return followingText === '' ? 'local' : 'partial';
  const isAddress =
    isAtSegmentEnd ||
    isDetailText(followingText) ||
    listNumberedTowns(followingSegments).length > 0;
  return isAddress ? 'explicit' : 'partial';
}

function toTownMatch(place: Place): PlaceMatch {
  return { place, evidence: 'explicit', hasTown: true };
}
