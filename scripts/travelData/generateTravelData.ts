// Usage: npm run generate:travel
// Rebuilds the JSON tables in server/data/rail and server/data/road.
import { writeFileSync } from 'node:fs';
import { LINES_PATH } from '@server/rail/lines';
import { STATIONS_PATH } from '@server/rail/stations';
import { buildStations } from './buildStations';
import { updateLines } from './lineUpdates';
import { readPackageLines } from './packageLines';

/** Writes one row per line of text, which keeps diffs readable. */
function writeJsonTable(filePath: string, rows: unknown[]): void {
  writeFileSync(filePath, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`${filePath}: ${rows.length} rows`);
}

const updatedLines = updateLines(readPackageLines());
const stations = buildStations(updatedLines);
writeJsonTable(LINES_PATH, updatedLines.lines);
writeJsonTable(STATIONS_PATH, stations);
