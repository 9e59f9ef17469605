import { z } from 'zod';
import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import type { Station } from '@server/rail/stations';
import { readSourceTable } from './readSourceTable';

export const roadClassSchema = z.enum(['ordinary', 'urbanExpressway', 'expressway']);
export type RoadClass = z.infer<typeof roadClassSchema>;

const roadSchema = z.object({ name: z.string(), class: roadClassSchema, waypoints: z.string() });

export interface Road {
  name: string;
  roadClass: RoadClass;
  waypoints: Coordinate[];
}

interface Path {
  points: Coordinate[];
  lengthKm: number;
}

export function readRoads(stations: Station[]): Road[] {
  return readSourceTable('roads.csv', roadSchema).map((row) => {
    const candidateLists = row.waypoints
      .split(' ')
      .map((waypoint) => findCandidates(stations, waypoint));
    return { name: row.name, roadClass: row.class, waypoints: selectShortestPath(candidateLists) };
  });
}

function findCandidates(stations: Station[], waypoint: string): Coordinate[] {
  if (waypoint.includes('/')) {
    const [lat, lon] = waypoint.split('/').map(Number);
    return [{ lat, lon }];
  }
  const candidates = stations.filter(({ name }) => name === waypoint);
  if (candidates.length === 0) throw new Error(`roads.csv: no station is named ${waypoint}`);
  return candidates;
}

/** Chooses among stations of the same name so that the road is as short as possible. */
function selectShortestPath([firstCandidates, ...candidateLists]: Coordinate[][]): Coordinate[] {
  let paths = firstCandidates.map((point) => ({ points: [point], lengthKm: 0 }));
  for (const candidates of candidateLists) {
    paths = candidates.map((point) => getShortest(paths.map((path) => extendPath(path, point))));
  }
  return getShortest(paths).points;
}

function extendPath({ points, lengthKm }: Path, point: Coordinate): Path {
  return {
    points: [...points, point],
    lengthKm: lengthKm + calculateDistanceKm(points[points.length - 1], point),
  };
}

function getShortest(paths: Path[]): Path {
  return paths.reduce((shortest, path) => (path.lengthKm < shortest.lengthKm ? path : shortest));
}
