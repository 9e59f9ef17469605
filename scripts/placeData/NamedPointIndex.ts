import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import type { MunicipalityIndex } from '@server/places/address/MunicipalityIndex';
import { MultiMap } from '@server/places/MultiMap';
import type { Municipality } from '@server/places/placeTables';

/** Without boundaries, a point can be in any municipality whose centre is nearly the nearest. */
const MAX_CENTER_DISTANCE_RATIO = 2;
const CENTER_DISTANCE_MARGIN_KM = 2;
const MAX_CENTER_DISTANCE_KM = 45;

/** Finds stations and settlements by name in the surroundings of a municipality. */
export class NamedPointIndex<Point extends Coordinate> {
  private readonly pointsByKey = new MultiMap<string, Point>();
  private readonly municipalityIndex: MunicipalityIndex;

  constructor(
    points: Point[],
    getKeys: (point: Point) => string[],
    municipalityIndex: MunicipalityIndex,
  ) {
    this.municipalityIndex = municipalityIndex;
    for (const point of points) {
      for (const key of getKeys(point)) this.pointsByKey.add(key, point);
    }
  }

  /** Returns the point with `key` that is nearest to `municipality`, if it can lie within it. */
  findPoint(key: string, municipality: Municipality): Point | undefined {
    const getDistanceKm = (point: Point): number => calculateDistanceKm(point, municipality);
    return this.pointsByKey
      .get(key)
      .filter((point) => getDistanceKm(point) <= MAX_CENTER_DISTANCE_KM)
      .sort((left, right) => getDistanceKm(left) - getDistanceKm(right))
      .find((point) => {
        const nearestCenterKm = calculateDistanceKm(
          point,
          this.municipalityIndex.findNearest(point),
        );
        return (
          getDistanceKm(point) <=
          MAX_CENTER_DISTANCE_RATIO * nearestCenterKm + CENTER_DISTANCE_MARGIN_KM
        );
      });
  }
}
