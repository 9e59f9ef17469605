import { MultiMap } from '@server/places/MultiMap';
import { NameIndex } from '@server/places/NameIndex';
import type { Municipality, TownGroupRow } from '@server/places/placeTables';
import { toTownKey } from '@server/places/text/searchKey';
import type { MunicipalityIndex } from './MunicipalityIndex';
import type { Town, TownPosition } from './town';

/** The towns of the postal table, with the positions that `generate:places` estimated. */
export class BundledTownIndex {
  readonly namesakePositions: TownPosition[] = [];
  private readonly byKey = new NameIndex<Town>();
  private readonly byPostalCode = new MultiMap<number, Town>();

  constructor(rows: TownGroupRow[], municipalityIndex: MunicipalityIndex) {
    for (const [code, lat, lon, source, townNames, postalCodes] of rows) {
      const position = { municipality: municipalityIndex.getByCode(code), lat, lon, source };
      if (source === 'namesake') this.namesakePositions.push(position);
      townNames.forEach((name, index) => {
        const town = { name, position };
        if (name !== '') this.byKey.add(toTownKey(name), town);
        this.byPostalCode.add(postalCodes[index], town);
      });
    }
  }

  findByKey(key: string): Town[] {
    return this.byKey.get(key);
  }

  findByPrefix(prefix: string): Town[] {
    return this.byKey.findByPrefix(prefix);
  }

  findInMunicipality(municipality: Municipality, key: string): Town | undefined {
    return this.findByKey(key).find(({ position }) => position.municipality === municipality);
  }

  /** A town with an empty name stands for the parts of a municipality without their own code. */
  findByPostalCode(postalCode: number): Town[] {
    return this.byPostalCode.get(postalCode);
  }
}
