import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';

/** A city, town, village or ward. A designated city has a row beside those of its wards. */
export interface Municipality extends Coordinate {
  /** Five-digit JIS X 0402 code. */
  code: string;
  prefecture: string;
  /** Includes the county or the designated city: 西多摩郡瑞穂町, 横浜市西区. */
  name: string;
}

/**
 * Where the coordinate of a bundled town comes from: a station or district of the same name, the
 * municipal office in the town, or the towns with similar postal codes.
 */
export type TownPointSource = 'namesake' | 'office' | 'estimate';

/** Towns that share one coordinate. `postalCodes[i]` belongs to `townNames[i]`. */
export type TownGroupRow = [
  municipalityCode: string,
  lat: number,
  lon: number,
  source: TownPointSource,
  townNames: string[],
  postalCodes: number[],
];

/** An organization with its own postal code. `isSiteName` is false when `names` can mean other sites. */
export type OrganizationRow = [
  postalCode: number,
  municipalityCode: string,
  street: string,
  isSiteName: boolean,
  ...names: string[],
];

export interface Landmark extends Coordinate {
  /** The display name, then the aliases. */
  names: string[];
  address: string;
  precision: 'facility' | 'town';
}

export interface PlaceTables {
  municipalities: Municipality[];
  towns: TownGroupRow[];
  organizations: OrganizationRow[];
  landmarks: Landmark[];
  stationAliases: [stationName: string, aliases: string[]][];
}

export function getPlaceTablePath(tableName: keyof PlaceTables): string {
  return join(__dirname, '../data/places', `${tableName}.json`);
}

export function loadPlaceTable<Name extends keyof PlaceTables>(tableName: Name): PlaceTables[Name] {
  return JSON.parse(readFileSync(getPlaceTablePath(tableName), 'utf8'));
}
