import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { PointIndex } from '@server/geo/PointIndex';
import type { Locality } from '@server/places/address/localities';
import { NameIndex } from '@server/places/NameIndex';
import type { PlaceTables } from '@server/places/placeTables';
import { toSearchKey } from '@server/places/text/searchKey';
import type { Station } from '@server/rail/stations';

const NEIGHBORHOOD_RADIUS_KM = 3;

export class StationIndex {
  private readonly byKey = new NameIndex<Station>();
  private readonly pointIndex: PointIndex<Station>;
  private readonly localities: PointIndex<Locality>;

  constructor(
    stations: Station[],
    aliasRows: PlaceTables['stationAliases'],
    localities: PointIndex<Locality>,
  ) {
    this.pointIndex = new PointIndex(stations);
    this.localities = localities;
    const aliasesByName = new Map(aliasRows);
    for (const station of stations) {
      const names = [station.name, ...station.aliases, ...(aliasesByName.get(station.name) ?? [])];
      for (const name of names) this.byKey.add(toSearchKey(name), station);
    }
  }

  /** `key` has no suffix 駅. Orders names before aliases, then by line count and urban density. */
  findByKey(key: string): Station[] {
    const isAlias = ({ name }: Station): boolean => toSearchKey(name) !== key;
    return this.byKey
      .get(key)
      .toSorted(
        (left, right) =>
          Number(isAlias(left)) - Number(isAlias(right)) ||
          right.lineNames.length - left.lineNames.length ||
          this.countNeighbors(right) - this.countNeighbors(left),
      );
  }

  /** Returns the stations with `key` whose line name includes `lineKey`, or else all with `key`. */
  findOnLine(key: string, lineKey: string): Station[] {
    const stations = this.findByKey(key);
    const stationsOnLine = stations.filter(({ lineNames }) =>
      lineNames.some((lineName) => toSearchKey(lineName).includes(lineKey)),
    );
    return stationsOnLine.length > 0 ? stationsOnLine : stations;
  }

  findByPrefix(prefix: string): Station[] {
    return this.byKey.findByPrefix(prefix);
  }

  findNearest(point: Coordinate, maxCount: number): Station[] {
    return this.pointIndex.findNearest(point, { maxCount });
  }

  /** The station table has no addresses, so `address` gives an estimated municipality and a line. */
  toPlace(station: Station): Place {
    const { name, lat, lon, lineNames } = station;
    const [locality] = this.localities.findNearest(station, { maxCount: 1 });
    const lineText = lineNames.length > 1 ? `${lineNames[0]}ほか` : lineNames[0];
    const address = `${locality.address}付近（${lineText}）`;
    return { name: `${name}駅`, address, lat, lon, precision: 'station' };
  }

  private countNeighbors(station: Station): number {
    return this.pointIndex.findNearest(station, { radiusKm: NEIGHBORHOOD_RADIUS_KM }).length;
  }
}
