import type { Coordinate } from '@contracts/common';
import { interpolateValue } from './interpolation';

const BAND_HEIGHT_DEG = 0.02;

interface Edge {
  polygonIndex: number;
  south: Coordinate;
  north: Coordinate;
}

/**
 * Point-in-polygon tests by ray casting. Edges are grouped by latitude, so that a test reads a few
 * dozen edges instead of the whole coast of Honshu.
 */
export class PolygonIndex {
  private readonly edgesByBand = new Map<number, Edge[]>();

  /** Each ring is closed: its last vertex repeats its first. */
  constructor(rings: Coordinate[][]) {
    for (const edge of rings.flatMap(listEdges)) {
      for (let band = getBand(edge.south); band <= getBand(edge.north); band++) {
        this.edgesByBand.set(band, [...(this.edgesByBand.get(band) ?? []), edge]);
      }
    }
  }

  /** Returns the index of the last ring that contains `point`. */
  findPolygon(point: Coordinate): number | undefined {
    const enclosingIndexes = new Set<number>();
    for (const edge of this.edgesByBand.get(getBand(point)) ?? []) {
      if (!passesEastOf(edge, point)) continue;
      if (enclosingIndexes.has(edge.polygonIndex)) enclosingIndexes.delete(edge.polygonIndex);
      else enclosingIndexes.add(edge.polygonIndex);
    }
    return [...enclosingIndexes].at(-1);
  }
}

function getBand({ lat }: Coordinate): number {
  return Math.floor(lat / BAND_HEIGHT_DEG);
}

function listEdges(ring: Coordinate[], polygonIndex: number): Edge[] {
  return ring.slice(1).map((vertex, index) => {
    const [south, north] = [ring[index], vertex].sort((left, right) => left.lat - right.lat);
    return { polygonIndex, south, north };
  });
}

function passesEastOf({ south, north }: Edge, { lat, lon }: Coordinate): boolean {
  if (lat < south.lat || lat >= north.lat) return false;
  return lon < interpolateValue(south.lon, north.lon, (lat - south.lat) / (north.lat - south.lat));
}
