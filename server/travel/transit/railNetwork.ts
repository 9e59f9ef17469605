import { calculateDistanceKm } from '@server/geo/distance';
import { PointIndex } from '@server/geo/PointIndex';
import { loadLines, type Line } from '@server/rail/lines';
import { WALK_MIN_PER_KM } from '@server/travel/road/walking';
import { readConnections } from './connections';
import { buildHops, readServices, reverseHops } from './serviceTables';
import { readThroughServices } from './throughServices';
import type { Platform, RailNetwork, Service } from './types';

const TRANSFER_RADIUS_KM = 0.6;
const MIN_TRANSFER_MIN = 5;
/** Stairs and ticket gates, in addition to the walk between the two platforms. */
const TRANSFER_OVERHEAD_MIN = 1.5;

export function loadRailNetwork(): RailNetwork {
  const platforms: Platform[] = [];
  const trains = readServices(
    loadLines().map((line) => ({
      ...line,
      stops: addPlatforms(platforms, line, { isRail: true }),
    })),
  );
  const connections = readConnections().map((connection): Service => ({
    hops: buildHops(connection, addPlatforms(platforms, connection, { isRail: false }), 'ordinary'),
    fare: 'ordinary',
  }));
  for (const { hops, fare } of [...trains, ...readThroughServices(trains), ...connections]) {
    addArrivals({ hops, fare });
    addArrivals({ hops: reverseHops(hops), fare });
  }
  const servedPlatforms = platforms.filter((platform) => platform.arrivals.length > 0);
  const platformIndex = new PointIndex(servedPlatforms);
  for (const platform of servedPlatforms) {
    platform.transfers = platformIndex
      .findNearest(platform, { radiusKm: TRANSFER_RADIUS_KM })
      .map((other) => ({ platform: other, minutes: calculateTransferMin(platform, other) }));
  }
  return { platforms, platformIndex };
}

/** Appends a platform to `platforms` for each stop of `line`, and returns the new ones. */
function addPlatforms(
  platforms: Platform[],
  line: Line,
  { isRail }: Pick<Platform, 'isRail'>,
): Platform[] {
  const linePlatforms = line.stops.map(({ name, lat, lon }, stopIndex) => ({
    name,
    lat,
    lon,
    index: platforms.length + stopIndex,
    lineName: line.name,
    isRail,
    arrivals: [],
    transfers: [],
  }));
  platforms.push(...linePlatforms);
  return linePlatforms;
}

/** A loop is unrolled to two laps, so that a ride can pass the stop at which its table starts. */
function addArrivals({ hops, fare }: Service): void {
  const previousLap = hops[0].from === hops.at(-1)?.to ? hops : [];
  const service = { hops: [...previousLap, ...hops], fare };
  hops.forEach((hop, index) => {
    hop.to.arrivals.push({ service, hopIndex: previousLap.length + index });
  });
}

function calculateTransferMin(from: Platform, to: Platform): number {
  const walkMin = calculateDistanceKm(from, to) * WALK_MIN_PER_KM;
  return Math.max(MIN_TRANSFER_MIN, TRANSFER_OVERHEAD_MIN + walkMin);
}
