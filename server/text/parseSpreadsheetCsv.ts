import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { decodeText } from './decodeText';

interface CsvLine {
  lineNumber: number;
  cells: string[];
}

/**
 * Parses a CSV file as a spreadsheet or an editor saves it. The keys of `rowSchema` are the required
 * columns, and its error messages complete "COLUMN must be". Other columns, empty rows and title
 * rows above the header are ignored.
 */
export function parseSpreadsheetCsv<Schema extends z.ZodObject>(
  bytes: Uint8Array,
  rowSchema: Schema,
): { lineNumber: number; row: z.output<Schema> }[] {
  const lines = parseLines(decodeText(bytes));
  const requiredNames = Object.keys(rowSchema.shape);
  const headerIndex = lines.findIndex((line) =>
    requiredNames.every((name) => listColumnNames(line).includes(name)),
  );
  if (headerIndex === -1) {
    throw new Error(`Expected a CSV header with the columns ${requiredNames.join(', ')}`);
  }
  const columnNames = listColumnNames(lines[headerIndex]);
  return lines.slice(headerIndex + 1).map((line) => {
    const record = selectCells(line, columnNames, requiredNames);
    return { lineNumber: line.lineNumber, row: validateRecord(record, rowSchema, line.lineNumber) };
  });
}

function parseLines(text: string): CsvLine[] {
  const records = parse(text, {
    delimiter: [',', ';', '\t'],
    recordDelimiter: ['\r\n', '\n', '\r'],
    relaxColumnCount: true,
    relaxQuotes: true,
    trim: true,
  });
  return records
    .map((cells, index) => ({ lineNumber: index + 1, cells }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

function listColumnNames({ cells }: CsvLine): string[] {
  return cells.map((cell) => normalizeCell(cell).toLowerCase().replaceAll(' ', '_'));
}

function normalizeCell(cell: string): string {
  return cell.normalize('NFKC').trim();
}

function selectCells(
  { cells, lineNumber }: CsvLine,
  columnNames: string[],
  requiredNames: string[],
): Record<string, string> {
  // A truncated file can end inside the last cell of a short line.
  const completeCells = cells.length < columnNames.length ? cells.slice(0, -1) : cells;
  const entries = requiredNames.map((name) => {
    const cell = completeCells.at(columnNames.indexOf(name));
    if (cell !== undefined) return [name, normalizeCell(cell)];
    throw new Error(
      `Line ${lineNumber}: Expected ${columnNames.length} cells, received ${cells.length}`,
    );
  });
  return Object.fromEntries(entries);
}

function validateRecord<Schema extends z.ZodObject>(
  record: Record<string, string>,
  rowSchema: Schema,
  lineNumber: number,
): z.output<Schema> {
  const result = rowSchema.safeParse(record);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const columnName = String(path[0]);
  throw new Error(
    `Line ${lineNumber}: ${columnName} must be ${message}, received "${record[columnName]}"`,
  );
}
