import { calculateDistanceKm } from '@server/geo/distance';
import type { PointIndex } from '@server/geo/PointIndex';
import { assignComponents } from '@server/travel/assignComponents';
import { WALK_MIN_PER_KM } from '@server/travel/road/walking';
import type { Interchange, Platform } from './types';

const TRANSFER_RADIUS_KM = 0.6;
const MIN_TRANSFER_MIN = 5;
/** Stairs and ticket gates, in addition to the walk between the two platforms. */
const TRANSFER_OVERHEAD_MIN = 1.5;
const MIN_METROPOLITAN_TRAINS_PER_HOUR = 3;

/** Sets `transfers`, `interchange` and `component` of platforms whose `arrivals` are complete. */
export function linkPlatforms(platforms: Platform[], platformIndex: PointIndex<Platform>): void {
  for (const platform of platforms) {
    platform.transfers = platformIndex
      .findNearest(platform, { radiusKm: TRANSFER_RADIUS_KM })
      .map((other) => ({ platform: other, minutes: calculateTransferMin(platform, other) }));
    platform.interchange = classifyInterchange(platform);
  }
  assignComponents(platforms, (platform) => [
    ...listPreviousStops(platform),
    ...platform.transfers.map((transfer) => transfer.platform),
  ]);
}

function calculateTransferMin(from: Platform, to: Platform): number {
  const walkMin = calculateDistanceKm(from, to) * WALK_MIN_PER_KM;
  return Math.max(MIN_TRANSFER_MIN, TRANSFER_OVERHEAD_MIN + walkMin);
}

function classifyInterchange(platform: Platform): Interchange {
  const nearbyPlatforms = platform.transfers.map((transfer) => transfer.platform);
  const hasOtherLine = nearbyPlatforms.some(({ lineName }) => lineName !== platform.lineName);
  if (!hasOtherLine && !hasDivergingServices(platform)) return 'none';
  return nearbyPlatforms.every(isMetropolitan) ? 'metropolitan' : 'intercity';
}

/** Tells whether a service ends at `platform`, branches off or skips the next stop. */
function hasDivergingServices(platform: Platform): boolean {
  return (
    platform.arrivals.some(({ service, hopIndex }) => hopIndex === service.hops.length - 1) ||
    new Set(listPreviousStops(platform)).size > 2
  );
}

function isMetropolitan({ arrivals }: Platform): boolean {
  return (
    arrivals.every(({ service }) => service.fare === 'ordinary') &&
    arrivals.some(
      ({ service, hopIndex }) =>
        service.hops[hopIndex].trainsPerHour >= MIN_METROPOLITAN_TRAINS_PER_HOUR,
    )
  );
}

function listPreviousStops({ arrivals }: Platform): Platform[] {
  return arrivals.map(({ service, hopIndex }) => service.hops[hopIndex].from);
}
