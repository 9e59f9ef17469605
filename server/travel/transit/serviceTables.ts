import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';
import { calculateDistanceKm } from '@server/geo/distance';
import { interpolateValue } from '@server/geo/interpolation';
import { getLine, selectStops, type Line } from '@server/rail/lines';
import { readCsvTable } from '@server/text/readCsvTable';
import type { Fare, Hop, Platform, Service } from './types';

const SERVICE_DIRECTORY = join(__dirname, '../../data/rail/services');
const SURCHARGE_FILE_NAME = 'surcharge.csv';
/** The share of a section's time that depends on the number of stops, not on distance. */
const STOP_TIME_SHARE = 0.4;
/** Longer dwell times at the peak, for ordinary sections that state no peak time. */
const DEFAULT_PEAK_SLOWDOWN = 1.04;

const optionalMinutesSchema = z
  .string()
  .optional()
  .transform((cell) => (cell ? Number(cell) : undefined))
  .pipe(z.number().positive().optional());

export const headwaysSchema = z.object({
  peakHeadwayMin: optionalMinutesSchema,
  headwayMin: optionalMinutesSchema,
});

const sectionSchema = headwaysSchema.extend({
  line: z.string().transform((cell) => cell.split(' ')),
  type: z.string(),
  stops: z.string(),
  minutes: z.coerce.number().positive(),
  peakForwardMin: optionalMinutesSchema,
  peakBackwardMin: optionalMinutesSchema,
});

export interface SectionTimes {
  type?: string;
  minutes: number;
  peakHeadwayMin?: number;
  headwayMin?: number;
  peakForwardMin?: number;
  peakBackwardMin?: number;
}

export interface NamedService extends Service {
  /** `line` or `line/type`; the branches of a line share it. */
  name: string;
}

/** An omitted headway means that no train runs in that period. */
export function calculateTrainsPerHour(headwayMin = Infinity): number {
  return minutesInHour / headwayMin;
}

/** Reads the services in their written direction. */
export function readServices(lines: Line<Platform>[]): NamedService[] {
  return readdirSync(SERVICE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.csv'))
    .flatMap((fileName) => readServiceFile(fileName, lines));
}

function readServiceFile(fileName: string, lines: Line<Platform>[]): NamedService[] {
  const fare = fileName === SURCHARGE_FILE_NAME ? 'surcharge' : 'ordinary';
  const services: NamedService[] = [];
  for (const section of readCsvTable(join(SERVICE_DIRECTORY, fileName), sectionSchema)) {
    const name = section.type ? `${section.line[0]}/${section.type}` : section.line[0];
    const stops = section.line.flatMap((lineName) => getLine(lines, lineName).stops);
    const hops = buildHops(section, selectStops({ name, stops }, section.stops), fare);
    const previous = services.at(-1);
    const isContinuation = previous?.name === name && previous.hops.at(-1)?.to === hops[0].from;
    if (isContinuation) previous.hops.push(...hops);
    else services.push({ name, hops, fare });
  }
  return services;
}

/** Divides the times of `section` among the hops between consecutive `platforms`. */
export function buildHops(section: SectionTimes, platforms: Platform[], fare: Fare): Hop[] {
  const distancesKm = platforms
    .slice(1)
    .map((to, index) => calculateDistanceKm(platforms[index], to));
  const totalKm = distancesKm.reduce((total, distanceKm) => total + distanceKm);
  const defaultPeakMin = section.minutes * (fare === 'surcharge' ? 1 : DEFAULT_PEAK_SLOWDOWN);
  return distancesKm.map((distanceKm, index) => {
    const share = interpolateValue(distanceKm / totalKm, 1 / distancesKm.length, STOP_TIME_SHARE);
    return {
      from: platforms[index],
      to: platforms[index + 1],
      trainType: section.type ?? '',
      minutes: share * section.minutes,
      peakMinutes: share * (section.peakForwardMin ?? defaultPeakMin),
      reversePeakMinutes: share * (section.peakBackwardMin ?? defaultPeakMin),
      trainsPerHour: calculateTrainsPerHour(section.headwayMin),
      peakTrainsPerHour: calculateTrainsPerHour(section.peakHeadwayMin),
    };
  });
}

export function reverseHops(hops: Hop[]): Hop[] {
  return hops
    .map((hop) => ({
      ...hop,
      from: hop.to,
      to: hop.from,
      peakMinutes: hop.reversePeakMinutes,
      reversePeakMinutes: hop.peakMinutes,
    }))
    .reverse();
}
