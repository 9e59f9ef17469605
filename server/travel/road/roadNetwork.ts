import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';
import { type LandMap, loadLandMap } from '@server/geo/LandMap';
import { PointIndex } from '@server/geo/PointIndex';

/** Distance along streets divided by straight-line distance. */
export const DETOUR_FACTOR = 1.3;

export const ROAD_NODES_PATH = join(__dirname, '../../data/road/nodes.json');

export interface RoadSpeeds {
  peakKmh: number;
  offPeakKmh: number;
}

export interface RoadNode extends Coordinate, RoadSpeeds {
  index: number;
  /** Nodes are connected by road if and only if they have the same value. */
  component: number;
  /** Undefined on ordinary roads. */
  expressway?: string;
  edges: [nodeIndex: number, distanceKm: number][];
}

export interface RoadNetwork {
  nodes: RoadNode[];
  ordinaryNodeIndex: PointIndex<RoadNode>;
  landMap: LandMap;
  /** A memo: one transit trip searches several bus routes from the same point to known platforms. */
  entryNodesByPoint: WeakMap<Coordinate, RoadNode[]>;
}

export function loadRoadNetwork(): RoadNetwork {
  const nodes: RoadNode[] = JSON.parse(readFileSync(ROAD_NODES_PATH, 'utf8'));
  const ordinaryNodeIndex = new PointIndex(nodes.filter((node) => !node.expressway));
  return { nodes, ordinaryNodeIndex, landMap: loadLandMap(), entryNodesByPoint: new WeakMap() };
}
