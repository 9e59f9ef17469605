import { z } from 'zod';
import type { Database } from '@server/database/openDatabase';
import { KANJI_NUMBER, toSearchKey, toTownKey } from '@server/places/text/searchKey';
import { parseSpreadsheetCsv } from '@server/text/parseSpreadsheetCsv';
import { createTownStore, type ImportedTown } from './townStore';

/** Sakai writes 丁 for 丁目. */
const CHOME_SUFFIX = new RegExp(`(?<=\\D)(?:${KANJI_NUMBER}|\\d+)丁目?$`);

/** The coordinate ranges enclose Japan, so that swapped or empty cells are rejected. */
const townRecordSchema = z.object({
  // A spreadsheet drops the leading zero of the codes of the first nine prefectures.
  市区町村コード: z.string().regex(/^\d{4,5}$/, 'a five-digit code'),
  大字町丁目名: z.string().regex(/\p{L}/u, 'a town name'),
  緯度: z.coerce.number('a latitude from 20 to 46').min(20).max(46),
  経度: z.coerce.number('a longitude from 122 to 154').min(122).max(154),
});
type TownRecord = z.infer<typeof townRecordSchema>;

/**
 * Imports one CSV file of 大字・町丁目レベル位置参照情報 and returns its row count.
 * It replaces the stored towns of the municipalities in the file.
 */
export function importTowns(database: Database, bytes: Buffer): number {
  const towns = parseSpreadsheetCsv(bytes, townRecordSchema).map(({ row }) => toImportedTown(row));
  if (towns.length === 0) throw new Error('The file has no town rows');
  createTownStore(database).replaceTowns(towns);
  return towns.length;
}

function toImportedTown(record: TownRecord): ImportedTown {
  const { 市区町村コード: code, 大字町丁目名: fullName, 緯度: lat, 経度: lon } = record;
  const name = fullName.replace(CHOME_SUFFIX, '');
  const chome = name === fullName ? 0 : parseInt(toSearchKey(fullName.slice(name.length)));
  return { municipalityCode: code.padStart(5, '0'), key: toTownKey(name), name, chome, lat, lon };
}
