import { calculateDistanceKm } from '@server/geo/distance';
import { PointIndex } from '@server/geo/PointIndex';
import { loadLines, type Line } from '@server/rail/lines';
import { WALK_MIN_PER_KM } from '@server/travel/road/walking';
import { readServices, reverseHops } from './serviceTables';
import { readThroughServices } from './throughServices';
import type { Platform, RailNetwork, Service } from './types';

const TRANSFER_RADIUS_KM = 0.6;
const MIN_TRANSFER_MIN = 5;
/** Stairs and ticket gates, in addition to the walk between the two platforms. */
const TRANSFER_OVERHEAD_MIN = 1.5;

export function loadRailNetwork(): RailNetwork {
  const lines = createPlatforms(loadLines());
  const services = readServices(lines);
  for (const { hops, hasSurcharge } of [...services, ...readThroughServices(services)]) {
    addArrivals({ hops, hasSurcharge });
    addArrivals({ hops: reverseHops(hops), hasSurcharge });
  }
  const platforms = lines.flatMap((line) => line.stops);
  const servedPlatforms = platforms.filter((platform) => platform.arrivals.length > 0);
  const platformIndex = new PointIndex(servedPlatforms);
  for (const platform of servedPlatforms) {
    platform.transfers = platformIndex
      .findNearest(platform, { radiusKm: TRANSFER_RADIUS_KM })
      .map((other) => ({ platform: other, minutes: calculateTransferMin(platform, other) }));
  }
  return { platforms, platformIndex };
}

function createPlatforms(lines: Line[]): Line<Platform>[] {
  let platformCount = 0;
  return lines.map((line) => ({
    name: line.name,
    stops: line.stops.map(({ name, lat, lon }) => {
      const index = platformCount++;
      return { name, lat, lon, index, lineName: line.name, arrivals: [], transfers: [] };
    }),
  }));
}

/** A loop is unrolled to two laps, so that a ride can pass the stop at which its table starts. */
function addArrivals({ hops, hasSurcharge }: Service): void {
  const previousLap = hops[0].from === hops.at(-1)?.to ? hops : [];
  const service = { hops: [...previousLap, ...hops], hasSurcharge };
  hops.forEach((hop, index) => {
    hop.to.arrivals.push({ service, hopIndex: previousLap.length + index });
  });
}

function calculateTransferMin(from: Platform, to: Platform): number {
  const walkMin = calculateDistanceKm(from, to) * WALK_MIN_PER_KM;
  return Math.max(MIN_TRANSFER_MIN, TRANSFER_OVERHEAD_MIN + walkMin);
}
