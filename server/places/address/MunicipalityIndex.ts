import type { Coordinate } from '@contracts/common';
import { PointIndex } from '@server/geo/PointIndex';
import { MultiMap } from '@server/places/MultiMap';
import { NameIndex } from '@server/places/NameIndex';
import type { Municipality } from '@server/places/placeTables';
import { toSearchKey } from '@server/places/text/searchKey';
import { getDesignatedCityName, getShortName } from './municipality';

export class MunicipalityIndex {
  readonly municipalities: Municipality[];
  private readonly byCode: Map<string, Municipality>;
  private readonly byKey = new NameIndex<Municipality>();
  private readonly wardsByCityName = new MultiMap<string, Municipality>();
  private readonly pointIndex: PointIndex<Municipality>;

  constructor(municipalities: Municipality[]) {
    this.municipalities = municipalities;
    this.byCode = new Map(municipalities.map((municipality) => [municipality.code, municipality]));
    for (const municipality of municipalities) {
      for (const name of [municipality.name, getShortName(municipality)]) {
        this.byKey.add(toSearchKey(name), municipality);
        this.byKey.add(toSearchKey(municipality.prefecture + name), municipality);
      }
      const cityName = getDesignatedCityName(municipality);
      if (cityName) this.wardsByCityName.add(cityName, municipality);
    }
    this.pointIndex = new PointIndex(this.listUndivided());
  }

  getByCode(code: string): Municipality {
    const municipality = this.byCode.get(code);
    if (!municipality) throw new RangeError(`Unknown municipality code ${code}`);
    return municipality;
  }

  /** `key` may include the prefecture and the county or designated city. */
  findByKey(key: string): Municipality[] {
    return this.byKey.get(key);
  }

  findByPrefix(prefix: string): Municipality[] {
    return this.byKey.findByPrefix(prefix);
  }

  findNearest(point: Coordinate): Municipality {
    return this.pointIndex.findNearest(point, { maxCount: 1 })[0];
  }

  /** Returns an empty array unless `municipality` is a designated city. */
  listWards(municipality: Municipality): Municipality[] {
    return this.wardsByCityName.get(municipality.name);
  }

  listWithWards(municipality: Municipality): Municipality[] {
    return [municipality, ...this.listWards(municipality)];
  }

  /** Returns the municipalities that do not overlap: the wards stand in for their designated city. */
  listUndivided(): Municipality[] {
    return this.municipalities.filter((municipality) => this.listWards(municipality).length === 0);
  }
}
