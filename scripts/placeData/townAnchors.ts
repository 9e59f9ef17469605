import type { Coordinate } from '@contracts/common';
import { readJapaneseSettlements } from '@scripts/geoNames';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import type { Municipality, TownPointSource } from '@server/places/placeTables';
import { toSearchKey, toTownKey } from '@server/places/text/searchKey';
import { listPrefixes, listSuffixes } from '@server/places/text/substrings';
import { isGenericName } from '@server/places/text/vocabulary';
import { loadStations } from '@server/rail/stations';
import { readDistricts } from './modelWrittenTables';
import { getMunicipality } from './municipalities';
import { NamedPointIndex } from './NamedPointIndex';

/** A known point that shares its name, or a part of it, with a town. */
export interface TownAnchor {
  point: Coordinate;
  source: TownPointSource;
  /** True when the centre of another municipality is nearer, so the name can be a coincidence. */
  isNearBorder: boolean;
}

export type TownAnchorFinder = (
  townKey: string,
  municipality: Municipality,
) => TownAnchor | undefined;

interface KeyedPoint extends Coordinate {
  key: string;
}

const MIN_NAME_PART_LENGTH = 2;
const DIRECTION_PREFIX = /^[東西南北上中下新本元]/;

export function createTownAnchorFinder(index: MunicipalityIndex): TownAnchorFinder {
  const districts = new Map(
    readDistricts().map((row) => [
      getMunicipality(index, row.municipality).code + toTownKey(row.names[0]),
      row,
    ]),
  );
  const stations = loadStations().map(({ name, lat, lon }) => ({
    key: toSearchKey(name),
    lat,
    lon,
  }));
  const stationIndex = new NamedPointIndex(stations, ({ key }) => [key], index);
  const settlementIndex = new NamedPointIndex(listSettlements(), ({ key }) => [key], index);
  // 陸前高砂 and 高砂町駅前 both lie near the town 高砂.
  const stationPartIndex = new NamedPointIndex(stations, ({ key }) => listNameParts(key), index);

  return (townKey, municipality) => {
    const district = districts.get(municipality.code + townKey);
    if (district) return { point: district, source: 'namesake', isNearBorder: false };

    const toAnchor = (point: Coordinate, source: TownPointSource): TownAnchor => ({
      point,
      source,
      isNearBorder: index.findNearest(point) !== municipality,
    });
    const baseKey = townKey.replace(/(?<=..)町$/, '');
    const station =
      stationIndex.findPoint(townKey, municipality) ??
      stationIndex.findPoint(baseKey, municipality);
    if (station) return toAnchor(station, 'namesake');

    for (const key of listTownNameParts(baseKey)) {
      const point =
        stationIndex.findPoint(key, municipality) ??
        settlementIndex.findPoint(key, municipality) ??
        stationPartIndex.findPoint(key, municipality);
      if (point) return toAnchor(point, 'estimate');
    }
    return undefined;
  };
}

function listNameParts(key: string): string[] {
  return [...listPrefixes(key, MIN_NAME_PART_LENGTH), ...listSuffixes(key, MIN_NAME_PART_LENGTH)];
}

/** Most specific first. A merged town keeps its former municipality as a prefix: 塩川町三吉. */
function listTownNameParts(key: string): string[] {
  return [
    key.replace(/^.{2,}?[町区](?=..)/, ''),
    ...listPrefixes(key, MIN_NAME_PART_LENGTH),
    ...listPrefixes(key.replace(DIRECTION_PREFIX, ''), MIN_NAME_PART_LENGTH),
  ].filter((part) => !isGenericName(part));
}

/** GeoNames also lists many municipalities that have since been merged. */
function listSettlements(): KeyedPoint[] {
  return readJapaneseSettlements().flatMap(({ alternateNames, lat, lon }) =>
    alternateNames.map((name) => ({ key: toSearchKey(name.replace(/[町村]$/, '')), lat, lon })),
  );
}
