import { join } from 'node:path';
import { z } from 'zod';
import { readCsvTable } from '@server/text/readCsvTable';

export const namedPointSchema = z.object({
  name: z.string(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
});

export const circleSchema = namedPointSchema.extend({ radiusKm: z.coerce.number().positive() });

/** Reads one of the model-written tables in tables/. */
export function readSourceTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  return readCsvTable(join(__dirname, 'tables', fileName), rowSchema);
}
