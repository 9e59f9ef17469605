import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';

export interface Station extends Coordinate {
  /** Without the suffix 駅. Distant stations can share a name. */
  name: string;
  /** Former names and other spellings. */
  aliases: string[];
  lineNames: string[];
}

export const STATIONS_PATH = join(__dirname, '../data/rail/stations.json');

export function loadStations(): Station[] {
  return JSON.parse(readFileSync(STATIONS_PATH, 'utf8'));
}
