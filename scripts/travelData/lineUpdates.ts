import { z } from 'zod';
import { calculateDistanceKm } from '@server/geo/distance';
import { getLine, getStopIndex, selectStops, type Line, type Stop } from '@server/rail/lines';
import { namedPointSchema, readSourceTable } from './readSourceTable';

/** Stops of the same name within this distance belong to one station. */
export const STATION_RADIUS_KM = 0.7;

const renamingSchema = z.object({
  linePrefix: z.string(),
  formerName: z.string(),
  name: z.string(),
});
const additionSchema = z.object({ line: z.string(), after: z.string(), stops: z.string() });
const removalSchema = z.object({ line: z.string(), stops: z.string() });

export interface UpdatedLines {
  lines: Line[];
  formerNames: Map<Stop, string>;
}

/** Applies the renamings, openings and closures since 2017 to a copy of `packageLines`. */
export function updateLines(packageLines: Line[]): UpdatedLines {
  const lines = structuredClone(packageLines);
  const formerNames = renameStops(lines);
  addStops(lines);
  removeStops(lines);
  return { lines: lines.filter((line) => line.stops.length > 0), formerNames };
}

function renameStops(lines: Line[]): Map<Stop, string> {
  const formerNames = new Map<Stop, string>();
  for (const row of readSourceTable('renamedStations.csv', renamingSchema)) {
    const stops = lines
      .filter((line) => line.name.startsWith(row.linePrefix))
      .flatMap((line) => line.stops.filter((stop) => stop.name === row.formerName));
    if (stops.length === 0)
      throw new Error(`${row.linePrefix} has no stop named ${row.formerName}`);
    for (const stop of stops) {
      stop.name = row.name;
      formerNames.set(stop, row.formerName);
    }
  }
  return formerNames;
}

function addStops(lines: Line[]): void {
  const knownStops = [
    ...readSourceTable('addedStations.csv', namedPointSchema),
    ...lines.flatMap((line) => line.stops),
  ];
  for (const row of readSourceTable('addedStops.csv', additionSchema)) {
    if (!lines.some(({ name }) => name === row.line)) lines.push({ name: row.line, stops: [] });
    const line = getLine(lines, row.line);
    let index = row.after ? getStopIndex(line, row.after) + 1 : 0;
    for (const name of row.stops.split(' ')) {
      const neighbor = line.stops.at(Math.max(0, index - 1));
      line.stops.splice(index++, 0, { ...resolveStop(knownStops, name, neighbor) });
    }
  }
}

/**
 * Returns a stop of the station named `name` that is nearest to `neighbor`. Among the stops of one
 * station the first listed wins, which is the JR main line.
 */
function resolveStop(knownStops: Stop[], name: string, neighbor: Stop | undefined): Stop {
  const candidates = knownStops.filter((stop) => stop.name === name);
  if (candidates.length === 0) throw new Error(`addedStations.csv has no row named ${name}`);
  if (!neighbor) return candidates[0];
  return candidates.reduce((best, stop) =>
    calculateDistanceKm(stop, neighbor) + STATION_RADIUS_KM < calculateDistanceKm(best, neighbor)
      ? stop
      : best,
  );
}

function removeStops(lines: Line[]): void {
  for (const row of readSourceTable('removedStops.csv', removalSchema)) {
    const line = getLine(lines, row.line);
    const removedStops = row.stops ? selectStops(line, row.stops) : line.stops;
    line.stops = line.stops.filter((stop) => !removedStops.includes(stop));
  }
}
