import { lines as packageLines } from 'japan-train-data';
import { z } from 'zod';
import type { Line } from '@server/rail/lines';
import { readSourceTable } from './readSourceTable';

const renamedLineSchema = z.object({ packageName: z.string(), name: z.string() });

function removeAnnotation(name: string): string {
  return name.replace(/[(〈].*/, '');
}

/** Returns the 2017 lines of japan-train-data under today's names, with their sections merged. */
export function readPackageLines(): Line[] {
  const newNames = new Map(
    readSourceTable('renamedLines.csv', renamedLineSchema).map((row) => [
      row.packageName,
      row.name,
    ]),
  );
  const linesByName = new Map<string, Line>();
  for (const packageLine of [...packageLines].sort((left, right) => left.id - right.id)) {
    const fullName = packageLine.name.ja.normalize('NFKC');
    const shortName = removeAnnotation(fullName);
    const lineName = newNames.get(fullName) ?? newNames.get(shortName) ?? shortName;
    const line = linesByName.get(lineName) ?? { name: lineName, stops: [] };
    linesByName.set(lineName, line);
    for (const station of packageLine.stations) {
      const name = removeAnnotation(station.name.ja.normalize('NFKC')).replace(/駅$/, '');
      if (line.stops.some((stop) => stop.name === name)) continue;
      line.stops.push({ name, lat: station.location.lat, lon: station.location.lng });
    }
  }
  return [...linesByName.values()];
}
