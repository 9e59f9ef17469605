import { writeFileSync } from 'node:fs';

/** Writes one row per line of text, which keeps diffs readable. */
export function writeJsonTable(filePath: string, rows: unknown[]): void {
  writeFileSync(filePath, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`${filePath}: ${rows.length} rows`);
}
