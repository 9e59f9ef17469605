import type { Coordinate } from '@contracts/common';

const KM_PER_LATITUDE_DEGREE = 111.2;
/** About 10 m. */
const COORDINATE_DECIMALS = 4;

function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

export function offsetCoordinate(
  { lat, lon }: Coordinate,
  northKm: number,
  eastKm: number,
): Coordinate {
  return {
    lat: lat + northKm / KM_PER_LATITUDE_DEGREE,
    lon: lon + eastKm / getKmPerLongitudeDegree(lat),
  };
}

/** Returns the direction as a fraction of a full turn, from 0 to 1. */
export function calculateDirection(from: Coordinate, to: Coordinate): number {
  const northKm = (to.lat - from.lat) * KM_PER_LATITUDE_DEGREE;
  const eastKm = (to.lon - from.lon) * getKmPerLongitudeDegree(from.lat);
  return Math.atan2(northKm, eastKm) / (2 * Math.PI) + 0.5;
}

export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
  };
}
