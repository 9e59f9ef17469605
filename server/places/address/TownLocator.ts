import type { Coordinate } from '@contracts/common';
import type { Place } from '@contracts/places';
import { calculateDistanceKm } from '@server/geo/distance';
import { MultiMap } from '@server/places/MultiMap';
import type { Municipality, TownGroupRow, TownPointSource } from '@server/places/placeTables';
import { toTownKey } from '@server/places/text/searchKey';
import type { MunicipalityIndex } from './MunicipalityIndex';
import type { TownCandidate } from './street';
import type { ImportedTown, TownStore } from './townStore';

interface TownPosition extends Coordinate {
  municipality: Municipality;
  source: TownPointSource | 'import';
}

export interface Town {
  name: string;
  position: TownPosition;
}

/** The distance to the nearest other town stands in for the size of a town. */
const MIN_LARGE_TOWN_SPACING_KM = 1;
const MAX_SETTLEMENT_SPACING_RATIO = 2;

export function toTownPlace({ name, position }: Town): Place {
  const { municipality, lat, lon, source } = position;
  const precision = source === 'import' || source === 'namesake' ? 'town' : 'municipality';
  const localAddress = municipality.name + name;
  return {
    name: localAddress,
    address: municipality.prefecture + localAddress,
    lat,
    lon,
    precision,
  };
}

/** Finds towns among the imported ones, or else in the bundled table with its estimated points. */
export class TownLocator {
  private readonly byKey = new MultiMap<string, Town>();
  private readonly byPostalCode = new MultiMap<number, Town>();
  private readonly municipalityIndex: MunicipalityIndex;
  private readonly townStore: TownStore;

  constructor(rows: TownGroupRow[], municipalityIndex: MunicipalityIndex, townStore: TownStore) {
    this.municipalityIndex = municipalityIndex;
    this.townStore = townStore;
    for (const [code, lat, lon, source, townNames, postalCodes] of rows) {
      const position = { municipality: municipalityIndex.getByCode(code), lat, lon, source };
      townNames.forEach((name, index) => {
        const town = { name, position };
        this.byKey.add(toTownKey(name), town);
        this.byPostalCode.add(postalCodes[index], town);
      });
    }
  }

  /** Returns the bundled towns with `key` in all of Japan. */
  findByKey(key: string): Town[] {
    return key === '' ? [] : this.byKey.get(key);
  }

  /** A town with an empty name stands for the parts of a municipality without their own code. */
  findByPostalCode(postalCode: number): Town[] {
    return this.byPostalCode.get(postalCode);
  }

  /**
   * Locates the first of `candidates` that exists in `municipality`.
   * For a designated city, the result has one town for each ward that has it.
   */
  locateTown(municipality: Municipality, candidates: TownCandidate[]): Town[] {
    const areas = [municipality, ...this.municipalityIndex.listWards(municipality)];
    const importedTowns = this.townStore.findTowns(
      areas.map(({ code }) => code),
      candidates.map(({ key }) => key),
    );
    for (const { key, chome } of candidates) {
      const rows = importedTowns.filter((town) => town.key === key);
      const towns = areas.flatMap((area) => selectChome(rows, area, chome) ?? []);
      if (rows.length === 1 && rows[0].chome === 0)
        return [this.moveToSettlement(towns[0], rows[0])];
      if (towns.length > 0) return towns;
    }
    for (const { key } of candidates) {
      const towns = areas.flatMap((area) => this.findBundledTown(area, key) ?? []);
      if (towns.length > 0) return towns;
    }
    return [];
  }

  /** Returns the imported position of a bundled `town`, or `town` itself before an import. */
  refineTown(town: Town, chome = 0): Town {
    const candidate = { key: toTownKey(town.name), chome };
    return this.locateTown(town.position.municipality, [candidate]).at(0) ?? town;
  }

  private findBundledTown(municipality: Municipality, key: string): Town | undefined {
    return this.findByKey(key).find(({ position }) => position.municipality === municipality);
  }

  /**
   * The imported point of a large rural town often lies in its hills, while most of its addresses
   * are around its station or municipal office.
   */
  private moveToSettlement(town: Town, row: ImportedTown): Town {
    const settlement = this.findBundledTown(town.position.municipality, row.key)?.position;
    if (!settlement || settlement.source === 'estimate') return town;
    const neighbor = this.townStore.findNearestNeighbor(row);
    const spacingKm = neighbor ? calculateDistanceKm(row, neighbor) : 0;
    const isInLargeTown =
      spacingKm >= MIN_LARGE_TOWN_SPACING_KM &&
      calculateDistanceKm(row, settlement) <= MAX_SETTLEMENT_SPACING_RATIO * spacingKm;
    if (!isInLargeTown) return town;
    return { ...town, position: { ...town.position, lat: settlement.lat, lon: settlement.lon } };
  }
}

/** Returns `chome` of the town in `municipality`, or else the whole town. */
function selectChome(
  rows: ImportedTown[],
  municipality: Municipality,
  chome: number,
): Town | undefined {
  const townRows = rows.filter((row) => row.municipalityCode === municipality.code);
  if (townRows.length === 0) return undefined;
  const exactRow =
    townRows.find((row) => row.chome === chome) ?? townRows.find((row) => row.chome === 0);
  const { lat, lon } = exactRow ?? calculateCentroid(townRows);
  const { name } = exactRow ?? townRows[0];
  return {
    name: exactRow?.chome ? `${name}${exactRow.chome}丁目` : name,
    position: { municipality, lat, lon, source: 'import' },
  };
}

function calculateCentroid(points: Coordinate[]): Coordinate {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}
