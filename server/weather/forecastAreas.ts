import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';

/** One of the Japan Meteorological Agency's 142 primary subdivisions (一次細分区域). */
export interface ForecastArea {
  /** Six digits, of which the first two are the prefecture code. */
  code: string;
  name: string;
  /** Names of municipalities in the area: its main towns and those along its borders. */
  towns: string[];
  /** Islands and districts that are far from their municipality's office, or in another area. */
  districts?: (Coordinate & { name: string })[];
}

export function loadForecastAreas(): ForecastArea[] {
  return JSON.parse(readFileSync(join(__dirname, '../data/weather/areas.json'), 'utf8'));
}
