import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { PointIndex } from '@server/geo/PointIndex';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { MultiMap } from '@server/places/MultiMap';
import type { PlaceTables } from '@server/places/placeTables';
import { toSearchKey } from '@server/places/text/searchKey';
import type { Station } from '@server/rail/stations';

export class StationIndex {
  private readonly byKey = new MultiMap<string, Station>();
  private readonly pointIndex: PointIndex<Station>;
  private readonly municipalityIndex: MunicipalityIndex;

  constructor(
    stations: Station[],
    aliasRows: PlaceTables['stationAliases'],
    municipalityIndex: MunicipalityIndex,
  ) {
    this.pointIndex = new PointIndex(stations);
    this.municipalityIndex = municipalityIndex;
    const aliasesByName = new Map(aliasRows);
    const sortedStations = stations.toSorted(
      (left, right) => right.lineNames.length - left.lineNames.length,
    );
    for (const station of sortedStations) this.byKey.add(toSearchKey(station.name), station);
    for (const station of sortedStations) {
      const aliases = [...station.aliases, ...(aliasesByName.get(station.name) ?? [])];
      for (const alias of aliases) this.byKey.add(toSearchKey(alias), station);
    }
  }

  /** `key` has no suffix 駅. Names precede aliases, and larger stations precede smaller ones. */
  findByKey(key: string): Station[] {
    return this.byKey.get(key);
  }

  findNearest(point: Coordinate, maxCount: number): Station[] {
    return this.pointIndex.findNearest(point, { maxCount });
  }

  /** The station table has no addresses, so `address` gives the nearest municipality and a line. */
  toPlace(station: Station): Place {
    const { name, lat, lon, lineNames } = station;
    const municipality = this.municipalityIndex.findNearest(station);
    const lineText = lineNames.length > 1 ? `${lineNames[0]}ほか` : lineNames[0];
    const address = `${municipality.prefecture}${municipality.name}付近（${lineText}）`;
    return { name: `${name}駅`, address, lat, lon, precision: 'station' };
  }
}
