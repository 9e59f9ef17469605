import type { Coordinate } from '@contracts/common';
import { calculateMean } from '@server/calculateMean';
import { calculateDistanceKm } from '@server/geo/distance';
import type { Municipality } from '@server/places/placeTables';
import { toTownKey } from '@server/places/text/searchKey';
import type { BundledTownIndex } from './BundledTownIndex';
import type { MunicipalityIndex } from './MunicipalityIndex';
import { estimateSettlement } from './settlement';
import type { TownCandidate } from './street';
import type { Town } from './town';
import type { ImportedTown, TownStore } from './townStore';

/** Locates towns by the imported rows, or else by the bundled table. */
export class TownLocator {
  private readonly bundledTowns: BundledTownIndex;
  private readonly municipalityIndex: MunicipalityIndex;
  private readonly townStore: TownStore;

  constructor(
    bundledTowns: BundledTownIndex,
    municipalityIndex: MunicipalityIndex,
    townStore: TownStore,
  ) {
    this.bundledTowns = bundledTowns;
    this.municipalityIndex = municipalityIndex;
    this.townStore = townStore;
  }

  /**
   * Locates the first of `candidates` that exists in `municipality`.
   * For a designated city, the result has one town for each ward that has it.
   */
  locateTown(municipality: Municipality, candidates: TownCandidate[]): Town[] {
    const areas = this.municipalityIndex.listWithWards(municipality);
    const importedRows = this.townStore.findTowns(
      areas.map(({ code }) => code),
      candidates.map(({ key }) => key),
    );
    for (const { key, chome } of candidates) {
      const towns = areas.flatMap((area) => {
        const rows = importedRows.filter(
          (row) => row.key === key && row.municipalityCode === area.code,
        );
        return rows.length > 0 ? this.locateImportedTown(area, rows, chome) : [];
      });
      if (towns.length > 0) return towns;
    }
    for (const { key } of candidates) {
      const towns = areas.flatMap((area) => this.bundledTowns.findInMunicipality(area, key) ?? []);
      if (towns.length > 0) return towns;
    }
    return [];
  }

  /** Returns the imported position of a bundled `town`, or `town` itself before an import. */
  refineTown(town: Town, chome = 0): Town {
    const candidate = { key: toTownKey(town.name), chome };
    return this.locateTown(town.position.municipality, [candidate]).at(0) ?? town;
  }

  /** Returns `chome` of the town that consists of `rows`, or else the whole town. */
  private locateImportedTown(
    municipality: Municipality,
    rows: ImportedTown[],
    chome: number,
  ): Town {
    const exactRow = rows.find((row) => row.chome === chome) ?? rows.find((row) => row.chome === 0);
    const { lat, lon } = exactRow ?? calculateCentroid(rows);
    const position = { municipality, lat, lon, source: 'import' as const };
    if (!exactRow) return { name: rows[0].name, position };
    if (exactRow.chome > 0) return { name: `${exactRow.name}${chome}丁目`, position };

    const neighbor = this.townStore.findNearestNeighbor(exactRow);
    const sizeKm = neighbor ? calculateDistanceKm(exactRow, neighbor) : Infinity;
    const bundledTown = this.bundledTowns.findInMunicipality(municipality, exactRow.key);
    return {
      name: exactRow.name,
      position: estimateSettlement(position, bundledTown?.position, sizeKm),
    };
  }
}

function calculateCentroid(points: Coordinate[]): Coordinate {
  return {
    lat: calculateMean(points.map(({ lat }) => lat)),
    lon: calculateMean(points.map(({ lon }) => lon)),
  };
}
