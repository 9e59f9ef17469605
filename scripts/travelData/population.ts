import type { Coordinate } from '@contracts/common';
import { readJapaneseSettlements } from '@scripts/geoNames';
import { calculateDistanceKm } from '@server/geo/distance';

/** People per square kilometre at the centre of a town, which sets how far its population spreads. */
const TOWN_CENTER_DENSITY = 12_000;
/** Traffic reaches beyond the built-up area by about this distance. */
const SMOOTHING_KM = 4;

export interface Town extends Coordinate {
  population: number;
}

export function readTowns(): Town[] {
  return readJapaneseSettlements().filter(({ isCitySection }) => !isCitySection);
}

/** Returns people per square kilometre, with each town spread as a two-dimensional Gaussian. */
export function estimateDensity(towns: Town[], point: Coordinate): number {
  let density = 0;
  for (const town of towns) {
    const variance = town.population / (2 * Math.PI * TOWN_CENTER_DENSITY) + SMOOTHING_KM ** 2;
    const weight = Math.exp(-(calculateDistanceKm(town, point) ** 2) / (2 * variance));
    density += (town.population * weight) / (2 * Math.PI * variance);
  }
  return density;
}
