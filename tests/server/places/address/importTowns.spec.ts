import { encode } from 'iconv-lite';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { importTowns } from '@server/places/address/importTowns';
import { buildTownCsv, TOWN_CSV_HEADER } from '@tests/server/places/placeFixtures';

const PUBLISHED_TEXT =
  '"都道府県コード","都道府県名","市区町村コード","市区町村名","大字町丁目コード","大字町丁目名","緯度","経度","原典資料コード","大字・字・丁目区分コード"\r\n' +
  '"01","北海道","01101","札幌市中央区","011010001012","見本﨑十二丁目","43.05","141.32","0","3"\r\n';
const UNQUOTED_TEXT = PUBLISHED_TEXT.replaceAll('"', '');

let database: Database;

beforeEach(() => {
  database = openDatabase(':memory:');
});
afterEach(() => database.close());

function listTowns() {
  return database
    .prepare('SELECT municipality_code, name, chome, lat, lon FROM towns ORDER BY 1, 2')
    .raw()
    .all();
}

it.each([
  ['the published CP932', encode(PUBLISHED_TEXT, 'cp932')],
  ['UTF-8', Buffer.from(PUBLISHED_TEXT)],
  ['UTF-8 and a byte order mark', Buffer.from(`\uFEFF${PUBLISHED_TEXT}`)],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${UNQUOTED_TEXT.replaceAll(',', '\t')}`, 'utf16le')],
  ['semicolons', Buffer.from(UNQUOTED_TEXT.replaceAll(',', ';'))],
  ['mixed line endings', Buffer.from(PUBLISHED_TEXT.replace('\r\n', '\n'))],
  ['spaces around cells', Buffer.from(PUBLISHED_TEXT.replaceAll('","', ' ", "　'))],
  ['empty rows', Buffer.from(`${UNQUOTED_TEXT}\r\n,,,,,,,,,\r\n`)],
  ['no leading zeros', Buffer.from(UNQUOTED_TEXT.replace('01101,', '1101,'))],
  ['full-width digits', Buffer.from(UNQUOTED_TEXT.replace('十二丁目,43', '１２丁目,４３'))],
])('reads a file with %s', (_description, bytes) => {
  importTowns(database, bytes);

  expect(listTowns()).toEqual([['01101', '見本﨑', 12, 43.05, 141.32]]);
});

it("reads Sakai's 丁 as a chome", () => {
  importTowns(database, buildTownCsv('27141,見本町三丁,34.57,135.48'));

  expect(listTowns()).toEqual([['27141', '見本町', 3, 34.57, 135.48]]);
});

it('replaces only the towns of the municipalities in the file', () => {
  importTowns(database, buildTownCsv('13101,旧町,35.1,139.1', '13102,隣町,35.2,139.2'));

  importTowns(database, buildTownCsv('13101,新町,35.3,139.3'));

  expect(listTowns()).toEqual([
    ['13101', '新町', 0, 35.3, 139.3],
    ['13102', '隣町', 0, 35.2, 139.2],
  ]);
});

it('keeps the stored towns when a later row is invalid', () => {
  importTowns(database, buildTownCsv('13101,旧町,35.1,139.1'));
  const bytes = buildTownCsv('13101,新町,35.3,139.3', '13101,本町,N/A,139.3');

  expect(() => importTowns(database, bytes)).toThrow('Line 3: 緯度');
  expect(listTowns()).toEqual([['13101', '旧町', 0, 35.1, 139.1]]);
});

it.each([
  ['13101,本町,139.7,35.6', 'Line 2: 緯度 must be a latitude from 20 to 46, received "139.7"'],
  ['13101,本町,35.6,', 'Line 2: 経度 must be a longitude from 122 to 154, received ""'],
  ['131016,本町,35.6,139.7', 'Line 2: 市区町村コード must be a five-digit code, received "131016"'],
  ['13101,??,35.6,139.7', 'Line 2: 大字町丁目名 must be a town name, received "??"'],
  ['13101,本町,35', 'Line 2: Expected 4 cells, received 3'],
])('rejects the row %s with its line and cause', (row, expectedMessage) => {
  expect(() => importTowns(database, buildTownCsv(row))).toThrow(expectedMessage);
});

it.each([
  ['an empty file', '', 'Expected a CSV header'],
  ['a header without rows', TOWN_CSV_HEADER, 'The file has no town rows'],
  ['missing columns', '市区町村コード,大字町丁目名\n13101,本町', '大字町丁目名, 緯度, 経度'],
])('rejects %s', (_description, text, expectedMessage) => {
  expect(() => importTowns(database, Buffer.from(text))).toThrow(expectedMessage);
});
