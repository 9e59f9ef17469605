import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Coordinate } from '@contracts/common';

/** The platform of one line at one station. */
export interface Stop extends Coordinate {
  name: string;
}

export interface Line<LineStop extends Stop = Stop> {
  name: string;
  /** Branches are listed one after another, so neighbours in this list need not be connected. */
  stops: LineStop[];
}

export const LINES_PATH = join(__dirname, '../data/rail/lines.json');

export function loadLines(): Line[] {
  return JSON.parse(readFileSync(LINES_PATH, 'utf8'));
}

export function getLine<LineStop extends Stop>(
  lines: Line<LineStop>[],
  lineName: string,
): Line<LineStop> {
  const line = lines.find(({ name }) => name === lineName);
  if (!line) throw new Error(`No line is named ${lineName}`);
  return line;
}

export function getStopIndex(line: Line, stopName: string): number {
  const index = line.stops.findIndex(({ name }) => name === stopName);
  if (index < 0) throw new Error(`${line.name} has no stop named ${stopName}`);
  return index;
}

/** Resolves space-separated stop names, where `A~B` is every stop from A to B in either direction. */
export function selectStops<LineStop extends Stop>(
  line: Line<LineStop>,
  stopList: string,
): LineStop[] {
  return stopList.split(' ').flatMap((range) => {
    const [first, last = first] = range.split('~').map((name) => getStopIndex(line, name));
    return first <= last
      ? line.stops.slice(first, last + 1)
      : line.stops.slice(last, first + 1).reverse();
  });
}
