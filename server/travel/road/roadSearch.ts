import type { Coordinate } from '@contracts/common';
import { calculateDistanceKm } from '@server/geo/distance';
import { SearchFrontier, type SearchLabel } from '@server/travel/SearchFrontier';
import { DETOUR_FACTOR, type RoadNetwork, type RoadNode } from './roadNetwork';

const ENTRY_NODE_LIMITS = { maxCount: 6, radiusKm: 15 };
/** The graph is too coarse for shorter trips, which may also take the direct line. */
const MAX_DIRECT_KM = 8;

export interface RoadSegment {
  from: Coordinate;
  to: Coordinate;
  distanceKm: number;
  minutes: number;
  expressway?: string;
}

/** How one mode of travel uses the roads. */
export interface RoadProfile {
  /** No route is faster than this many minutes per straight-line kilometre. */
  bestPaceMinPerKm: number;
  /** `remainingMin` is the time from reaching `to` until the end of the trip. */
  getMinutes(from: RoadNode, to: RoadNode, distanceKm: number, remainingMin: number): number;
  /** Steers the choice of route and is not part of the travel time. Infinity forbids the edge. */
  getPenaltyMin(from: RoadNode, to: RoadNode): number;
}

/** The rest of a route, starting with its first segment. */
interface RoadLabel extends SearchLabel, RoadSegment {
  remainingMin: number;
  next?: RoadLabel;
}

/** Runs an A* search backwards from `destination`; returns undefined without a route. */
export function findRoadRoute(
  network: RoadNetwork,
  origin: Coordinate,
  destination: Coordinate,
  profile: RoadProfile,
): RoadSegment[] | undefined {
  const originNodes = findEntryNodes(network, origin);
  const destinationNodes = findEntryNodes(network, destination).filter(({ component }) =>
    originNodes.some((node) => node.component === component),
  );
  if (destinationNodes.length === 0) return undefined;

  /** Creates the label of a segment outside the graph, at the speed of `node`. */
  function connectPoints(
    from: Coordinate,
    to: Coordinate,
    node: RoadNode,
    next?: RoadLabel,
  ): RoadLabel {
    const distanceKm = calculateDistanceKm(from, to) * DETOUR_FACTOR;
    const minutes = profile.getMinutes(node, node, distanceKm, next?.remainingMin ?? 0);
    return prependSegment(
      { from, to, distanceKm, minutes },
      node.index,
      minutes + (next?.cost ?? 0),
      next,
    );
  }

  const frontier = new SearchFrontier<RoadLabel>(network.nodes.length);
  for (const node of destinationNodes)
    frontier.pushLabel(connectPoints(node, destination, node), 0);
  const isDirect =
    calculateDistanceKm(origin, destination) < MAX_DIRECT_KM &&
    network.landMap.isOverLand(origin, destination);
  const slowerNode =
    originNodes[0].offPeakKmh < destinationNodes[0].offPeakKmh
      ? originNodes[0]
      : destinationNodes[0];
  let best = isDirect ? connectPoints(origin, destination, slowerNode) : undefined;
  let label: RoadLabel | undefined;
  while ((label = frontier.popLabel(best?.cost ?? Infinity))) {
    const node = network.nodes[label.nodeIndex];
    if (originNodes.includes(node)) {
      const route = connectPoints(origin, node, node, label);
      if (route.cost < (best?.cost ?? Infinity)) best = route;
    }
    relaxEdges(network, frontier, label, origin, profile);
  }
  return best && listSegments(best);
}

/** Returns the `component` of the roads at `point`, or undefined at sea. */
export function findRoadComponent(network: RoadNetwork, point: Coordinate): number | undefined {
  return findEntryNodes(network, point).at(0)?.component;
}

function findEntryNodes(
  { ordinaryNodeIndex, landMap, entryNodesByPoint }: RoadNetwork,
  point: Coordinate,
): RoadNode[] {
  const entryNodes =
    entryNodesByPoint.get(point) ??
    ordinaryNodeIndex
      .findNearest(point, ENTRY_NODE_LIMITS)
      .filter((node) => landMap.isOverLand(point, node));
  entryNodesByPoint.set(point, entryNodes);
  return entryNodes;
}

function relaxEdges(
  { nodes }: RoadNetwork,
  frontier: SearchFrontier<RoadLabel>,
  label: RoadLabel,
  origin: Coordinate,
  profile: RoadProfile,
): void {
  const to = nodes[label.nodeIndex];
  for (const [nodeIndex, distanceKm] of to.edges) {
    if (!frontier.isImprovement(nodeIndex, label.cost)) continue;
    const from = nodes[nodeIndex];
    const minutes = profile.getMinutes(from, to, distanceKm, label.remainingMin);
    const cost = label.cost + minutes + profile.getPenaltyMin(from, to);
    if (!frontier.isImprovement(nodeIndex, cost)) continue;
    const expressway = from.expressway ?? to.expressway;
    frontier.pushLabel(
      prependSegment({ from, to, distanceKm, minutes, expressway }, nodeIndex, cost, label),
      calculateDistanceKm(origin, from) * profile.bestPaceMinPerKm,
    );
  }
}

function prependSegment(
  segment: RoadSegment,
  nodeIndex: number,
  cost: number,
  next?: RoadLabel,
): RoadLabel {
  const { from, to, distanceKm, minutes, expressway } = segment;
  const remainingMin = minutes + (next?.remainingMin ?? 0);
  return { from, to, distanceKm, minutes, expressway, nodeIndex, cost, remainingMin, next };
}

function listSegments(first: RoadLabel): RoadSegment[] {
  const segments: RoadSegment[] = [];
  for (let label: RoadLabel | undefined = first; label; label = label.next) segments.push(label);
  return segments;
}
