import { parse } from 'csv-parse/sync';
import { convert } from 'encoding-japanese';
import { z } from 'zod';
import type { Database } from '@server/database/openDatabase';
import { KANJI_NUMBER, toSearchKey, toTownKey } from '@server/places/text/searchKey';
import { createTownStore, type ImportedTown } from './townStore';

/** Sakai writes 丁 for 丁目. */
const CHOME_SUFFIX = new RegExp(`(?<=\\D)(?:${KANJI_NUMBER}|\\d+)丁目?$`);

/** The coordinate ranges enclose Japan, so that swapped or empty cells are rejected. */
const townRecordSchema = z.object({
  // A spreadsheet drops the leading zero of the codes of the first nine prefectures.
  市区町村コード: z.string().regex(/^\d{4,5}$/),
  大字町丁目名: z.string().min(1),
  緯度: z.coerce.number().min(20).max(46),
  経度: z.coerce.number().min(122).max(154),
});

/**
 * Imports one CSV file of 大字・町丁目レベル位置参照情報 and returns its row count.
 * It replaces the stored towns of the municipalities in the file.
 */
export function importTowns(database: Database, bytes: Buffer): number {
  // The published files are CP932; a spreadsheet can save them as UTF-8 or UTF-16.
  const text = convert(bytes, { from: 'AUTO', to: 'UNICODE', type: 'string' });
  const towns = parse<ImportedTown, Record<string, string>>(text, {
    bom: true,
    delimiter: [',', ';', '\t'],
    recordDelimiter: ['\r\n', '\n', '\r'],
    columns: validateHeader,
    skipEmptyLines: true,
    skipRecordsWithEmptyValues: true,
    trim: true,
    onRecord: (record, { lines }) => toImportedTown(record, lines),
  });
  if (towns.length === 0) throw new Error('The file has no town rows');
  createTownStore(database).replaceTowns(towns);
  return towns.length;
}

function validateHeader(columnNames: string[]): string[] {
  const missingNames = Object.keys(townRecordSchema.shape).filter(
    (name) => !columnNames.includes(name),
  );
  if (missingNames.length === 0) return columnNames;
  throw new Error(`The header in the first line lacks the columns ${missingNames.join(', ')}`);
}

function toImportedTown(record: unknown, lineNumber: number): ImportedTown {
  const result = townRecordSchema.safeParse(record);
  if (!result.success) throw new Error(`Line ${lineNumber}: ${z.prettifyError(result.error)}`);
  const { 市区町村コード: code, 大字町丁目名: fullName, 緯度: lat, 経度: lon } = result.data;
  const name = fullName.replace(CHOME_SUFFIX, '');
  const chome = name === fullName ? 0 : parseInt(toSearchKey(fullName.slice(name.length)));
  return { municipalityCode: code.padStart(5, '0'), key: toTownKey(name), name, chome, lat, lon };
}
