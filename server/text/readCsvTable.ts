import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Reads a bundled CSV table. Lines that start with # are comments; trailing cells may be omitted. */
export function readCsvTable<Row>(filePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const records: unknown[] = parse(readFileSync(filePath), {
    columns: true,
    comment: '#',
    skipEmptyLines: true,
    relaxColumnCountLess: true,
  });
  return records.map((record) => {
    const result = rowSchema.safeParse(record);
    if (result.success) return result.data;
    throw new Error(`${filePath}: ${JSON.stringify(record)}: ${z.prettifyError(result.error)}`);
  });
}
