import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { toMunicipalityPlace } from '@server/places/address/municipality';
import { findMunicipalityMentions } from '@server/places/address/municipalityMentions';
import { toTownPlace, type Town } from '@server/places/address/town';
import type { Gazetteer } from '@server/places/gazetteer';
import { getRankDistanceKm, isNearOrigin, selectNearest } from '@server/places/ranking';
import { removeSectionPrefixes } from '@server/places/text/searchKey';
import { isGenericName } from '@server/places/text/vocabulary';
import type { Station } from '@server/rail/stations';
import { MAX_NAME_LENGTH } from './nameMentions';

const MAX_COUNT_PER_KIND = 5;
const MIN_TOWN_PREFIX_LENGTH = 2;
const MIN_ORGANIZATION_PREFIX_LENGTH = 3;
/** Shorter text and English words occur inside names by chance. */
const DISTINCTIVE_SUBSTRING = /[^a-z]{3}/;
/** Added to each distance, so that a hub in town precedes a small station next door. */
const STATION_RANK_OFFSET_KM = 5;
/** Romaji that the input method has not converted yet (しんじゅk), or a particle that keys omit (霞が). */
const UNFINISHED_INPUT = /(?<=[ァ-ー一-鿿])[a-z]{1,2}$|(?<=[一-鿿])[ケガツ]$/;

/** Lists the places whose name continues `segments`, as typed so far into a search field. */
export function findCompletions(
  gazetteer: Gazetteer,
  segments: string[],
  origin: Coordinate | undefined,
): Place[] {
  const prefix = segments.join('').replace(UNFINISHED_INPUT, '');
  if (prefix.length > MAX_NAME_LENGTH) return [];
  const places = [
    completeStations,
    completeLandmarks,
    completeMunicipalities,
    completeTowns,
    completeOrganizations,
  ].flatMap((completeKind) => completeKind(gazetteer, prefix, origin));
  const nearbyPlaces = places.filter((place) => isNearOrigin(place, origin));
  // 市役所 can continue as a nearby 市役所前駅, but never means a distant one.
  if (isGenericName(prefix)) return nearbyPlaces;
  return [...nearbyPlaces, ...places.filter((place) => !isNearOrigin(place, origin))];
}

function completeStations({ stations }: Gazetteer, prefix: string, origin?: Coordinate): Place[] {
  const getCost = (station: Station): number =>
    (getRankDistanceKm(station, origin) + STATION_RANK_OFFSET_KM) / station.lineNames.length;
  const matches = stations.findByPrefix(prefix);
  const nearbyMatches = matches.filter((station) => isNearOrigin(station, origin));
  return (nearbyMatches.length >= MAX_COUNT_PER_KIND ? nearbyMatches : matches)
    .map((station) => ({ station, cost: getCost(station) }))
    .sort((left, right) => left.cost - right.cost)
    .slice(0, MAX_COUNT_PER_KIND)
    .map(({ station }) => stations.toPlace(station));
}

function completeLandmarks(
  { landmarksByKey }: Gazetteer,
  prefix: string,
  origin?: Coordinate,
): Place[] {
  const innerMatches =
    DISTINCTIVE_SUBSTRING.test(prefix) && !isGenericName(prefix)
      ? landmarksByKey.findBySubstring(prefix)
      : [];
  const matches = new Set([...landmarksByKey.findByPrefix(prefix), ...innerMatches]);
  return selectNearest([...matches], ({ place }) => place, origin, MAX_COUNT_PER_KIND).map(
    ({ place }) => place,
  );
}

function completeMunicipalities(
  { municipalities }: Gazetteer,
  prefix: string,
  origin?: Coordinate,
): Place[] {
  return selectNearest(
    municipalities.findByPrefix(prefix),
    (point) => point,
    origin,
    MAX_COUNT_PER_KIND,
  ).map(toMunicipalityPlace);
}

function completeTowns(gazetteer: Gazetteer, prefix: string, origin?: Coordinate): Place[] {
  const towns = findTownsByPrefix(gazetteer, prefix);
  return selectNearest(towns, ({ position }) => position, origin, MAX_COUNT_PER_KIND).map((town) =>
    toTownPlace(gazetteer.townLocator.refineTown(town)),
  );
}

function findTownsByPrefix({ municipalities, towns }: Gazetteer, prefix: string): Town[] {
  const mention = findMunicipalityMentions(municipalities, [prefix]).at(0);
  if (!mention || !prefix.startsWith(mention.key) || mention.isAtSegmentEnd) {
    return prefix.length >= MIN_TOWN_PREFIX_LENGTH ? towns.findByPrefix(prefix) : [];
  }
  const areas = new Set(
    mention.municipalities.flatMap((city) => municipalities.listWithWards(city)),
  );
  return towns
    .findByPrefix(removeSectionPrefixes(prefix.slice(mention.key.length)))
    .filter(({ position }) => areas.has(position.municipality));
}

function completeOrganizations(
  { organizations }: Gazetteer,
  prefix: string,
  origin?: Coordinate,
): Place[] {
  if (prefix.length < MIN_ORGANIZATION_PREFIX_LENGTH) return [];
  const matches = organizations.findByPrefix(prefix);
  return selectNearest(matches, ({ municipality }) => municipality, origin, MAX_COUNT_PER_KIND).map(
    (organization) => organizations.locateOrganization(organization),
  );
}
