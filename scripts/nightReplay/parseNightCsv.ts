import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { MAX_SESSION_MIN } from '~/domain/session/sleepSession';

export const EPOCH_SEC = 30;
const DELIMITERS = [',', ';', '\t'];
const MAX_NIGHT_SEC = MAX_SESSION_MIN * 60;

/** An integer as a spreadsheet formats it: 1230, 1,230 or 1230.0. */
const integerTextSchema = z
  .string()
  .transform((text) => text.replace(/[.,]0{1,2}$/, ''))
  .pipe(z.string().regex(/^(\d+|\d{1,3}([, ]\d{3})+)$/, 'expected a non-negative integer'))
  .transform((text) => Number(text.replace(/\D/g, '')));

const rowSchema = z.object({
  time_sec: integerTextSchema,
  stage: z.enum(['wake', 'n1', 'n2', 'n3', 'rem'], 'expected wake, n1, n2, n3 or rem'),
  moved: z
    .union([z.stringbool(), integerTextSchema.pipe(z.literal([0, 1]))], 'expected 0 or 1')
    .transform(Boolean),
});
const COLUMN_NAMES = rowSchema.keyof().options;

/** One scored 30-second epoch of polysomnography. */
export interface Epoch {
  /** Seconds since the first epoch of the night. */
  startSec: number;
  stage: z.infer<typeof rowSchema>['stage'];
  hasMovement: boolean;
}

interface CsvRow {
  rowNumber: number;
  cells: string[];
}

/** Returns the epochs of one night in time order. Throws on invalid content. */
export function parseNightCsv(bytes: Buffer): Epoch[] {
  const [header, ...rows] = parseTable(bytes);
  const records = rows
    .map((row) => ({ ...parseRow(row, header), rowNumber: row.rowNumber }))
    .sort((left, right) => left.time_sec - right.time_sec);
  if (records.length === 0) throw new Error('Expected at least one row below the header');

  return records.map(({ time_sec: timeSec, stage, moved, rowNumber }, index) => {
    if (timeSec === records[index - 1]?.time_sec) {
      throw new Error(`Row ${rowNumber}: time_sec ${timeSec} occurs twice`);
    }
    const startSec = timeSec - records[0].time_sec;
    if (startSec % EPOCH_SEC !== 0 || startSec > MAX_NIGHT_SEC) {
      throw new Error(
        `Row ${rowNumber}: time_sec must exceed the first epoch's by a multiple of ${EPOCH_SEC} up to ${MAX_NIGHT_SEC}, received ${timeSec}`,
      );
    }
    return { startSec, stage, hasMovement: moved };
  });
}

/** Returns the header and the rows below it. Title rows above the header are skipped. */
function parseTable(bytes: Buffer): CsvRow[] {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(bytes, delimiter);
    const headerIndex = rows.findIndex((row) =>
      COLUMN_NAMES.every((name) => getColumnNames(row).includes(name)),
    );
    if (headerIndex >= 0) return rows.slice(headerIndex);
  }
  throw new Error(`Expected a CSV header with the columns ${COLUMN_NAMES.join(', ')}`);
}

function parseRows(bytes: Buffer, delimiter: string): CsvRow[] {
  const records = parse(bytes, {
    delimiter,
    recordDelimiter: ['\r\n', '\n', '\r'],
    bom: true,
    relaxColumnCount: true,
    relaxQuotes: true,
  });
  return records
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(normalizeCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
}

function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').trim().toLowerCase();
}

function getColumnNames(header: CsvRow): string[] {
  return header.cells.map((cell) => cell.replaceAll(' ', '_'));
}

function parseRow({ cells, rowNumber }: CsvRow, header: CsvRow): z.infer<typeof rowSchema> {
  const record = Object.fromEntries(
    getColumnNames(header).map((name, index) => [name, cells[index] ?? '']),
  );
  const result = rowSchema.safeParse(record);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const columnName = String(path[0]);
  throw new Error(`Row ${rowNumber}: ${columnName}: ${message}, received "${record[columnName]}"`);
}
