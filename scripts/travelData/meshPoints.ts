import type { Coordinate } from '@contracts/common';
import type { Coastline, LandMap } from '@server/geo/LandMap';
import { PointIndex } from '@server/geo/PointIndex';

const SETTLEMENT_SPACING_KM = 3;
const FILL_SPACING_KM = 5;
/** A grid of about 8 km over the four main islands. */
const GRID = { south: 31, north: 46, west: 129, east: 146, latStep: 0.07, lonStep: 0.09 };

export interface MeshSources {
  landMap: LandMap;
  coastlines: Coastline[];
  /** Stations and towns. They trace the valleys and plains that roads follow. */
  settlements: Coordinate[];
}

/** Chooses the points of the mesh that stands in for ordinary roads; `requiredPoints` come first. */
export function selectMeshPoints(
  { landMap, coastlines, settlements }: MeshSources,
  requiredPoints: Coordinate[],
): Coordinate[] {
  function addSpacedPoints(
    points: Coordinate[],
    candidates: Coordinate[],
    spacingKm: number,
  ): Coordinate[] {
    const selected = new Set(points);
    const index = new PointIndex([...points, ...candidates]);
    for (const candidate of candidates) {
      const isCovered = index
        .findNearest(candidate, { radiusKm: spacingKm })
        .some((point) => selected.has(point) && landMap.isOverLand(candidate, point));
      if (!isCovered && landMap.snapToLand(candidate)) selected.add(candidate);
    }
    return [...selected];
  }

  const inlandPoints = listGridPoints().filter((point) => landMap.snapToLand(point, 0));
  const shorePoints = coastlines.flat().map(([lon, lat]) => ({ lat, lon }));
  const settledPoints = addSpacedPoints(requiredPoints, settlements, SETTLEMENT_SPACING_KM);
  return addSpacedPoints(settledPoints, [...inlandPoints, ...shorePoints], FILL_SPACING_KM);
}

function listGridPoints(): Coordinate[] {
  const points: Coordinate[] = [];
  for (let lat = GRID.south; lat < GRID.north; lat += GRID.latStep) {
    for (let lon = GRID.west; lon < GRID.east; lon += GRID.lonStep) points.push({ lat, lon });
  }
  return points;
}
