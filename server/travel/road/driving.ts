import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Coordinate } from '@contracts/common';
import type { TravelLeg } from '@contracts/travel';
import { calculateDistanceKm } from '@server/geo/distance';
import { interpolateCurve, interpolateValue, type Curve } from '@server/geo/interpolation';
import { getServiceTime, type DayType, type ServiceTime } from '@server/travel/serviceTime';
import { calculateCongestionFactor, type Congestion } from '@server/travel/traffic/traffic';
import type { Trip } from '@server/travel/trip';
import type { RoadNetwork } from './roadNetwork';
import { findRoadRoute, type RoadSegment } from './roadSearch';

/** 1 is a road's peak speed and 0 its daytime speed. Negative values are the emptier night roads. */
const PEAK_WEIGHT_BY_HOUR: Record<DayType, Curve> = {
  weekday: [
    [5, -1.5],
    [7, 1],
    [9, 1],
    [10, 0],
    [16, 0],
    [17, 1],
    [19, 1],
    [20, 0],
    [23, -1.5],
  ],
  holiday: [
    [6, -1.5],
    [9, 0],
    [11, 0.4],
    [18, 0.4],
    [20, -0.3],
    [23, -1.5],
  ],
};
/** The approach road, toll gate and ramp at each end of an expressway. */
const RAMP_MIN = 4;
/** The night speed of an expressway, divided by its detour factor. */
const MAX_STRAIGHT_LINE_KMH = 81;
/** The minutes that a toll road must save, by the straight-line length of the trip. */
const TOLL_PENALTY_MIN_BY_KM: Curve = [
  [10, 60],
  [15, 10],
];

export function findDrivingRoute(
  network: RoadNetwork,
  origin: Coordinate,
  destination: Coordinate,
  arrival: ServiceTime,
): RoadSegment[] | undefined {
  const tollPenaltyMin = interpolateCurve(
    TOLL_PENALTY_MIN_BY_KM,
    calculateDistanceKm(origin, destination),
  );
  const peakWeights = PEAK_WEIGHT_BY_HOUR[arrival.dayType];
  return findRoadRoute(network, origin, destination, {
    bestPaceMinPerKm: minutesInHour / MAX_STRAIGHT_LINE_KMH,
    getMinutes(from, to, distanceKm, remainingMin) {
      const peakWeight = interpolateCurve(peakWeights, getHourOfDay(arrival.minute - remainingMin));
      const speedKmh =
        interpolateValue(from.offPeakKmh + to.offPeakKmh, from.peakKmh + to.peakKmh, peakWeight) /
        2;
      const isRamp = Boolean(from.expressway) !== Boolean(to.expressway);
      return (distanceKm / speedKmh) * minutesInHour + (isRamp ? RAMP_MIN : 0);
    },
    getPenaltyMin: (from, to) => (from.expressway && !to.expressway ? tollPenaltyMin : 0),
  });
}

function getHourOfDay(minute: number): number {
  return (minute - Math.floor(minute / minutesInDay) * minutesInDay) / minutesInHour;
}

/** Congestion slows the usual route; the graph is too coarse to suggest a way around it. */
export function planDrive(
  network: RoadNetwork,
  { origin, destination, arrivalAt }: Trip,
  congestion: Congestion[],
): TravelLeg[] | undefined {
  const segments = findDrivingRoute(network, origin, destination, getServiceTime(arrivalAt));
  return segments && buildDriveLegs(applyCongestion(segments, arrivalAt, congestion));
}

function applyCongestion(
  segments: RoadSegment[],
  arrivalAt: number,
  congestion: Congestion[],
): RoadSegment[] {
  const slowedSegments: RoadSegment[] = [];
  let endAt = arrivalAt;
  for (const segment of segments.toReversed()) {
    const midpointAt = endAt - (segment.minutes / 2) * millisecondsInMinute;
    const minutes = segment.minutes * calculateCongestionFactor(congestion, segment, midpointAt);
    slowedSegments.unshift({ ...segment, minutes });
    endAt -= minutes * millisecondsInMinute;
  }
  return slowedSegments;
}

/** Merges consecutive segments of one road into a leg. */
function buildDriveLegs(segments: RoadSegment[]): TravelLeg[] {
  const legs: Required<TravelLeg>[] = [];
  for (const { expressway, minutes, distanceKm } of segments) {
    const label = `${expressway ?? '一般道'}を走行`;
    const previous = legs.at(-1);
    if (previous?.label === label) {
      previous.minutes += minutes;
      previous.distanceKm += distanceKm;
    } else {
      legs.push({ kind: 'drive', label, minutes, distanceKm });
    }
  }
  return legs.map((leg) => ({ ...leg, distanceKm: Number(leg.distanceKm.toFixed(1)) }));
}
