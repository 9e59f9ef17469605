import type { Coordinate } from '@contracts/common';
import type { Database } from '@server/database/openDatabase';

export interface ImportedTown extends Coordinate {
  municipalityCode: string;
  key: string;
  /** Without the chome. */
  name: string;
  /** 0 for a town that is not divided into chome. */
  chome: number;
}

export interface TownStore {
  findTowns(municipalityCodes: string[], keys: string[]): ImportedTown[];
  /** Returns the nearest other town or chome of the same municipality. */
  findNearestNeighbor(town: ImportedTown): Coordinate | undefined;
  /** Replaces all stored towns of each municipality that occurs in `towns`. */
  replaceTowns(towns: ImportedTown[]): void;
}

export function createTownStore(database: Database): TownStore {
  const selectTowns = database.prepare<[string, string], ImportedTown>(`
    SELECT municipality_code AS municipalityCode, search_key AS key, name, chome, lat, lon
    FROM towns
    WHERE municipality_code IN (SELECT value FROM json_each(?))
      AND search_key IN (SELECT value FROM json_each(?))`);
  const selectNeighbor = database.prepare<ImportedTown, Coordinate>(`
    SELECT lat, lon FROM towns
    WHERE municipality_code = @municipalityCode AND (search_key, chome) != (@key, @chome)
    ORDER BY pow(lat - @lat, 2) + pow((lon - @lon) * cos(radians(@lat)), 2)
    LIMIT 1`);
  const deleteTowns = database.prepare<[string]>('DELETE FROM towns WHERE municipality_code = ?');
  const insertTown = database.prepare<ImportedTown>(`
    INSERT INTO towns (municipality_code, search_key, name, chome, lat, lon)
    VALUES (@municipalityCode, @key, @name, @chome, @lat, @lon)`);

  return {
    findTowns: (municipalityCodes, keys) =>
      selectTowns.all(JSON.stringify(municipalityCodes), JSON.stringify(keys)),
    findNearestNeighbor: (town) => selectNeighbor.get(town),
    replaceTowns(towns) {
      for (const code of new Set(towns.map((town) => town.municipalityCode))) deleteTowns.run(code);
      for (const town of towns) insertTown.run(town);
    },
  };
}
