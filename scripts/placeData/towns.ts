import type { Coordinate } from '@contracts/common';
import { roundCoordinate } from '@scripts/travelData/coordinates';
import { calculateDistanceKm } from '@server/geo/distance';
import { getShortName } from '@server/places/address/municipality';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { MultiMap } from '@server/places/MultiMap';
import type { Municipality, TownGroupRow, TownPointSource } from '@server/places/placeTables';
import { toTownKey } from '@server/places/text/searchKey';
import { listPrefixes } from '@server/places/text/substrings';
import { estimatePosition } from './postalEstimate';
import type { PostalRecord } from './postalRecords';
import { createTownAnchorFinder, type TownAnchor, type TownAnchorFinder } from './townAnchors';

interface LocatedTown extends PostalRecord {
  point: Coordinate;
  source: TownPointSource;
}

const FLOOR_SUFFIX = /\d+階$/;
/** 「…の次に番地がくる場合」 and 「…村一円」 are notes, not names. */
const POSTAL_NOTE = /場合$|.[町村]一円$/;
/** A namesake near the border counts only when the towns with similar postal codes are this close. */
const MAX_BORDER_NAMESAKE_OFFSET_KM = 4;

/** Estimates a position for each town of the postal table, which has no coordinates. */
export function buildTowns(records: PostalRecord[], index: MunicipalityIndex): TownGroupRow[] {
  const findAnchor = createTownAnchorFinder(index);
  const recordsByMunicipality = new MultiMap<Municipality, PostalRecord>();
  for (const record of records) recordsByMunicipality.add(record.municipality, record);
  return index.municipalities.flatMap((municipality) =>
    groupTowns(locateTowns(municipality, recordsByMunicipality.get(municipality), findAnchor)),
  );
}

function locateTowns(
  municipality: Municipality,
  records: PostalRecord[],
  findAnchor: TownAnchorFinder,
): LocatedTown[] {
  const officeTownKey = findOfficeTownKey(municipality, records);
  const officeAnchor: TownAnchor = { point: municipality, source: 'office', isNearBorder: false };
  const towns = listTownRecords(records).map((record) => {
    const key = toTownKey(record.townName);
    const anchor = findAnchor(key, municipality);
    const isAtOffice = key === officeTownKey && anchor?.source !== 'namesake';
    return { ...record, anchor: isAtOffice ? officeAnchor : anchor };
  });
  const knownPoints = towns.flatMap(({ postalCode, anchor }) =>
    anchor ? [{ postalCode, ...anchor }] : [],
  );

  return towns.map(({ anchor, ...town }) => {
    if (town.townName === '') return { ...town, point: municipality, source: 'estimate' };
    if (anchor && anchor.source !== 'estimate') {
      const otherPoints = knownPoints.filter(({ point }) => point !== anchor.point);
      const estimate = estimatePosition(town.postalCode, otherPoints, municipality);
      const offsetKm = calculateDistanceKm(anchor.point, estimate);
      if (!anchor.isNearBorder || offsetKm <= MAX_BORDER_NAMESAKE_OFFSET_KM)
        return { ...town, ...anchor };
    }
    const point = estimatePosition(town.postalCode, knownPoints, municipality);
    return { ...town, point, source: 'estimate' };
  });
}

function groupTowns(towns: LocatedTown[]): TownGroupRow[] {
  const groups = new Map<string, TownGroupRow>();
  for (const { municipality, postalCode, townName, point, source } of towns) {
    const { lat, lon } = roundCoordinate(point);
    const groupKey = [lat, lon, source].join();
    const group = groups.get(groupKey) ?? [municipality.code, lat, lon, source, [], []];
    const [, , , , townNames, postalCodes] = group;
    townNames.push(townName);
    postalCodes.push(postalCode);
    groups.set(groupKey, group);
  }
  return [...groups.values()];
}

/** Each floor of a high-rise has a postal code, listed under the town name plus the building name. */
function listTownRecords(records: PostalRecord[]): PostalRecord[] {
  const townRecords = records.filter(({ organizationName }) => organizationName === '');
  const names = townRecords.map(({ townName }) => townName);
  const buildingNames = names
    .filter((name) => FLOOR_SUFFIX.test(name))
    .map((name) => name.replace(FLOOR_SUFFIX, ''));
  const townNames = new Set(
    names.filter((name) => !buildingNames.some((buildingName) => name.startsWith(buildingName))),
  );
  return townRecords.map((record) => {
    const prefixes = POSTAL_NOTE.test(record.townName) ? [] : listPrefixes(record.townName);
    return { ...record, townName: prefixes.find((prefix) => townNames.has(prefix)) ?? '' };
  });
}

/** The point of a municipality is usually its office, so it also locates the office's town. */
function findOfficeTownKey(
  municipality: Municipality,
  records: PostalRecord[],
): string | undefined {
  const officeName = new RegExp(`${getShortName(municipality)}役[所場](?: ?本庁舎?)?$`);
  const office = records.find(({ organizationName }) => officeName.test(organizationName));
  return office && toTownKey(office.townName);
}
