import { join } from 'node:path';
import { z } from 'zod';
import { coordinateSchema } from '@contracts/common';
import type { Line } from '@server/rail/lines';
import { readCsvTable } from '@server/text/readCsvTable';
import { headwaysSchema, type SectionTimes } from './serviceTables';

const CONNECTIONS_PATH = join(__dirname, '../../data/rail/connections.csv');

const stopSchema = z
  .string()
  .transform((cell) => cell.split(' '))
  .transform(([name, lat, lon]) => ({ name, lat: Number(lat), lon: Number(lon) }))
  .pipe(coordinateSchema.extend({ name: z.string() }));

const connectionSchema = headwaysSchema.extend({
  line: z.string(),
  from: stopSchema,
  to: stopSchema,
  minutes: z.coerce.number().positive(),
});

/** A ferry or bus line with two stops. */
type Connection = Line & SectionTimes;

export function readConnections(): Connection[] {
  return readCsvTable(CONNECTIONS_PATH, connectionSchema).map(({ line, from, to, ...times }) => ({
    name: line,
    stops: [from, to],
    ...times,
  }));
}
