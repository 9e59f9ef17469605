import type { Coordinate } from '@contracts/common';
import { calculateMean } from '@server/calculateMean';
import { calculateDistanceKm } from '@server/geo/distance';
import { sampleSegment } from '@server/geo/interpolation';
import type { Platform } from '@server/travel/transit/types';
import type { TrafficArea, TrafficReport } from './trafficReport';

const CONGESTION_SAMPLE_STEP_KM = 0.5;

interface Period {
  startAt: number;
  endAt: number;
}

export type Congestion = TrafficReport['congestion'][number] & Period;
type LineDelay = TrafficReport['lineDelays'][number] & Period;

/** The imported reports of all sources, prepared for lookups. */
export interface Traffic {
  congestion: Congestion[];
  lineDelays: Map<Platform, LineDelay[]>;
  /** The end of the last entry that affects each mode; -Infinity without one. */
  lastEndAt: { car: number; transit: number };
}

export function buildTraffic(reports: TrafficReport[], platforms: Platform[]): Traffic {
  const allDelays = reports.flatMap((report) => report.lineDelays).map(addPeriod);
  const lineDelays = new Map<Platform, LineDelay[]>();
  for (const platform of platforms) {
    const delays = allDelays.filter(
      ({ lineName = platform.lineName, area }) =>
        lineName === platform.lineName && isInArea(area, platform),
    );
    if (delays.length > 0) lineDelays.set(platform, delays);
  }
  const congestion = reports.flatMap((report) => report.congestion).map(addPeriod);
  const lastEndAt = { car: findLastEndAt(congestion), transit: findLastEndAt(allDelays) };
  return { congestion, lineDelays, lastEndAt };
}

function findLastEndAt(periods: Period[]): number {
  return Math.max(...periods.map((period) => period.endAt));
}

function addPeriod<Entry extends { startTime: string; endTime: string }>(
  entry: Entry,
): Entry & Period {
  return { ...entry, startAt: Date.parse(entry.startTime), endAt: Date.parse(entry.endTime) };
}

function isInArea(area: TrafficArea | undefined, point: Coordinate, marginKm = 0): boolean {
  return !area || calculateDistanceKm(area, point) <= area.radiusKm + marginKm;
}

function isInPeriod({ startAt, endAt }: Period, timestamp: number): boolean {
  return startAt <= timestamp && timestamp <= endAt;
}

/** Of overlapping entries the longest delay applies. */
export function getLineDelayMin(traffic: Traffic, platform: Platform, timestamp: number): number {
  let delayMin = 0;
  for (const delay of traffic.lineDelays.get(platform) ?? []) {
    if (isInPeriod(delay, timestamp)) delayMin = Math.max(delayMin, delay.delayMin);
  }
  return delayMin;
}

/** Returns the mean factor along a straight segment. Of overlapping entries the largest applies. */
export function calculateCongestionFactor(
  congestion: Congestion[],
  { from, to }: { from: Coordinate; to: Coordinate },
  timestamp: number,
): number {
  const lengthKm = calculateDistanceKm(from, to);
  const nearbyEntries = congestion.filter(
    (entry) => isInPeriod(entry, timestamp) && isInArea(entry.area, from, lengthKm),
  );
  if (nearbyEntries.length === 0) return 1;
  const factors = sampleSegment(from, to, CONGESTION_SAMPLE_STEP_KM).map((point) =>
    Math.max(
      ...nearbyEntries.map((entry) => (isInArea(entry.area, point) ? entry.travelTimeFactor : 1)),
    ),
  );
  return calculateMean(factors);
}
