import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import { PointIndex } from '@server/geo/PointIndex';
import { assignComponents } from '@server/travel/assignComponents';
import type { RoadNode } from '@server/travel/road/roadNetwork';
import { calculateDirection, roundCoordinate } from './coordinates';
import { selectMeshPoints, type MeshSources } from './meshPoints';
import type { Road } from './roads';
import type { SpeedModel } from './roadSpeeds';

const MAX_MESH_EDGE_KM = 14;
const SECTOR_COUNT = 6;
/** Land further than this from every station and town is treated as mountainous. */
const SETTLED_RADIUS_KM = 5;
/** Road distance divided by edge length. The zigzag of a path through the mesh adds about 5%. */
const EDGE_DETOUR_FACTOR = { settled: 1.23, mountain: 1.5, listedRoad: 1.08 };

/** Builds the road graph: a mesh over all land, joined to the listed expressways and bridges. */
export function buildRoadNodes(
  sources: MeshSources,
  roads: Road[],
  getSpeeds: SpeedModel,
): RoadNode[] {
  const nodes: RoadNode[] = [];
  const nodesByPosition = new Map<string, RoadNode[]>();

  /** Nodes at one position are linked, which makes the ramps and junctions. */
  function addNode(point: Coordinate, expressway?: Road): RoadNode {
    const node: RoadNode = {
      index: nodes.length,
      ...roundCoordinate(point),
      ...getSpeeds(point, expressway?.roadClass ?? 'ordinary'),
      component: 0,
      edges: [],
      expressway: expressway?.name,
    };
    const colocatedNodes = getNodesAt(point);
    for (const other of colocatedNodes) linkNodes(node, other, 1);
    nodesByPosition.set(formatPosition(point), [...colocatedNodes, node]);
    nodes.push(node);
    return node;
  }

  function getNodesAt(point: Coordinate): RoadNode[] {
    return nodesByPosition.get(formatPosition(point)) ?? [];
  }

  const waypoints = roads.flatMap((road) => road.waypoints);
  for (const point of selectMeshPoints(sources, waypoints)) {
    if (getNodesAt(point).length === 0) addNode(point);
  }
  linkMesh(nodes, sources);
  for (const road of roads) {
    const roadNodes = road.waypoints.map((point) =>
      road.roadClass === 'ordinary' ? getNodesAt(point)[0] : addNode(point, road),
    );
    roadNodes
      .slice(1)
      .forEach((node, index) => linkNodes(roadNodes[index], node, EDGE_DETOUR_FACTOR.listedRoad));
  }
  assignComponents(nodes, ({ edges }) => edges.map(([nodeIndex]) => nodes[nodeIndex]));
  return nodes;
}

function formatPosition({ lat, lon }: Coordinate): string {
  return `${lat}/${lon}`;
}

function linkNodes(from: RoadNode, to: RoadNode, detourFactor: number): void {
  if (from.edges.some(([nodeIndex]) => nodeIndex === to.index)) return;
  const distanceKm = Number((calculateDistanceKm(from, to) * detourFactor).toFixed(1));
  from.edges.push([to.index, distanceKm]);
  to.edges.push([from.index, distanceKm]);
}

/** Links each node to its nearest neighbour over land in every sector (a Yao graph). */
function linkMesh(nodes: RoadNode[], { landMap, settlements }: MeshSources): void {
  const nodeIndex = new PointIndex(nodes);
  const settlementIndex = new PointIndex(settlements);
  const settledNodes = new Set(
    nodes.filter(
      (node) =>
        settlementIndex.findNearest(node, { maxCount: 1, radiusKm: SETTLED_RADIUS_KM }).length > 0,
    ),
  );
  for (const node of nodes) {
    const linkedSectors = new Set<number>();
    for (const neighbor of nodeIndex.findNearest(node, { radiusKm: MAX_MESH_EDGE_KM })) {
      const sector = Math.round(calculateDirection(node, neighbor) * SECTOR_COUNT) % SECTOR_COUNT;
      if (neighbor === node || linkedSectors.has(sector)) continue;
      if (!landMap.isOverLand(node, neighbor)) continue;
      linkedSectors.add(sector);
      const terrain = settledNodes.has(node) && settledNodes.has(neighbor) ? 'settled' : 'mountain';
      linkNodes(node, neighbor, EDGE_DETOUR_FACTOR[terrain]);
    }
  }
}
