import { z } from 'zod';
import { parseSpreadsheetCsv } from '@server/text/parseSpreadsheetCsv';

const rowSchema = z.object({ town_name: z.string(), code: z.string().regex(/^\d+$/, 'digits') });

const parseRows = (text: string) =>
  parseSpreadsheetCsv(Buffer.from(text), rowSchema).map(({ row }) => row);

it.each([
  ['commas', 'town_name,code\n本町,12'],
  ['semicolons', 'town_name;code\n本町;12'],
  ['tabs around an empty cell', 'town_name\tnote\tcode\n本町\t\t12'],
  ['mixed line endings', 'town_name,code\r\n本町,12\n\r'],
  ['a title row', '町の一覧\n\ntown_name,code\n本町,12'],
  ['empty rows', 'town_name,code\n,\n本町,12\n\u3000\n'],
  ['spaces around quoted cells', '"town_name ", "code"\n"本町 ", "\u300012" '],
  ['a capitalised header', 'Town Name,CODE\n本町,12'],
  ['full-width digits', 'town_name,code\n本町,１２'],
  ['reordered columns', 'code,town_name\n12,本町'],
  ['omitted cells in unused columns', 'town_name,code,kind,note\n本町,12,a'],
])('reads a file with %s', (_description, text) => {
  expect(parseRows(text)).toEqual([{ town_name: '本町', code: '12' }]);
});

it('names the line, column and value of an invalid cell', () => {
  expect(() => parseRows('town_name,code\n\n本町,N/A')).toThrow(
    'Line 3: code must be digits, received "N/A"',
  );
});

it('rejects a file that is cut inside a required cell', () => {
  expect(() => parseRows('town_name,code,note\n本町,1')).toThrow(
    'Line 2: Expected 3 cells, received 2',
  );
});

it.each([
  ['an empty file', ''],
  ['a missing column', 'town_name\n本町'],
])('names the required columns for %s', (_description, text) => {
  expect(() => parseRows(text)).toThrow('Expected a CSV header with the columns town_name, code');
});
