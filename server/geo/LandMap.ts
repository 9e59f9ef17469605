import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from './distance';
import { sampleSegment } from './interpolation';
import { PointIndex } from './PointIndex';
import { PolygonIndex } from './PolygonIndex';

/** A closed ring of [lon, lat] positions around one island. */
export type Coastline = number[][];

interface LandPoint extends Coordinate {
  islandIndex: number;
}

export const COASTLINES_PATH = join(__dirname, '../data/road/coastlines.json');

const SAMPLE_STEP_KM = 0.7;
/** The coastlines are drawn at 1:10 million and omit capes and reclaimed land up to this size. */
const SNAP_RADIUS_KM = 4;
/** An inlet or river mouth up to twice this width is assumed to have a bridge. */
const MAX_SHORE_DISTANCE_KM = 0.7;
const MIN_WATER_CROSSING_KM = 2;

export function loadLandMap(): LandMap {
  return new LandMap(JSON.parse(readFileSync(COASTLINES_PATH, 'utf8')));
}

export class LandMap {
  private readonly islands: PolygonIndex;
  private readonly shorePoints: PointIndex<LandPoint>;

  constructor(coastlines: Coastline[]) {
    const rings = coastlines.map((coastline) => coastline.map(([lon, lat]) => ({ lat, lon })));
    this.islands = new PolygonIndex(rings);
    this.shorePoints = new PointIndex(rings.flatMap(sampleCoastline));
  }

  /** Returns the nearest point on land, or undefined at sea and outside Japan. */
  snapToLand({ lat, lon }: Coordinate, radiusKm = SNAP_RADIUS_KM): LandPoint | undefined {
    const islandIndex = this.islands.findPolygon({ lat, lon });
    if (islandIndex !== undefined) return { lat, lon, islandIndex };
    return this.shorePoints.findNearest({ lat, lon }, { maxCount: 1, radiusKm }).at(0);
  }

  /** Tells whether the straight segment stays on one island and crosses no bay. */
  isOverLand(from: Coordinate, to: Coordinate): boolean {
    const start = this.snapToLand(from);
    const end = this.snapToLand(to);
    if (!start || start.islandIndex !== end?.islandIndex) return false;
    if (calculateDistanceKm(from, to) < MIN_WATER_CROSSING_KM) return true;
    return sampleSegment(start, end, SAMPLE_STEP_KM).every((point) =>
      this.snapToLand(point, MAX_SHORE_DISTANCE_KM),
    );
  }
}

function sampleCoastline(vertices: Coordinate[], islandIndex: number): LandPoint[] {
  return vertices
    .slice(1)
    .flatMap((vertex, index) => sampleSegment(vertices[index], vertex, SAMPLE_STEP_KM))
    .map(({ lat, lon }) => ({ lat, lon, islandIndex }));
}
