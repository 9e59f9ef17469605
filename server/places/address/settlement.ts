import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import { interpolateValue } from '@server/geo/interpolation';
import type { TownPosition } from './town';

const MIN_LARGE_TOWN_SIZE_KM = 1;
/** A station or office more than this many town sizes away belongs to another town. */
const MAX_SETTLEMENT_SIZE_RATIO = 3;
const CENTER_SHIFT_SIZE_RATIO = 0.25;
/** One point locates an address in a larger town no better than an estimate does. */
const MAX_PRECISE_TOWN_SIZE_KM = 2;

/**
 * Moves the `imported` point of a town to where most of its addresses are. In a rural town that
 * point often lies in the hills, while the houses surround its station or municipal office
 * (`bundled`), or else lie on the side of the municipality's centre.
 * `sizeKm` is the distance to the nearest other town.
 */
export function estimateSettlement(
  imported: TownPosition,
  bundled: TownPosition | undefined,
  sizeKm: number,
): TownPosition {
  const isSettlementKnown =
    bundled !== undefined &&
    bundled.source !== 'estimate' &&
    sizeKm >= MIN_LARGE_TOWN_SIZE_KM &&
    calculateDistanceKm(imported, bundled) <= MAX_SETTLEMENT_SIZE_RATIO * sizeKm;
  if (isSettlementKnown) return { ...imported, lat: bundled.lat, lon: bundled.lon };
  return {
    ...imported,
    ...moveToward(imported, imported.municipality, CENTER_SHIFT_SIZE_RATIO * sizeKm),
    source: sizeKm > MAX_PRECISE_TOWN_SIZE_KM ? 'estimate' : 'import',
  };
}

function moveToward(from: Coordinate, to: Coordinate, shiftKm: number): Coordinate {
  const distanceKm = calculateDistanceKm(from, to);
  const fraction = distanceKm > shiftKm ? shiftKm / distanceKm : 1;
  return {
    lat: interpolateValue(from.lat, to.lat, fraction),
    lon: interpolateValue(from.lon, to.lon, fraction),
  };
}
