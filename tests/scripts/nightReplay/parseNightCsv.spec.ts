import { parseNightCsv } from '@scripts/nightReplay/parseNightCsv';

const HEADER = 'time_sec,stage,moved\n';
const CSV = `${HEADER}990,wake,1\n1020,n2,0\n`;
const EXPECTED_EPOCHS = [
  { startSec: 0, stage: 'wake', hasMovement: true },
  { startSec: 30, stage: 'n2', hasMovement: false },
];

describe('parseNightCsv', () => {
  it.each<[string, string, BufferEncoding]>([
    ['a plain file', CSV, 'utf8'],
    ['UTF-8 with a byte order mark', `\uFEFF${CSV}`, 'utf8'],
    ['UTF-16 with tabs', `\uFEFF${CSV.replaceAll(',', '\t')}`, 'utf16le'],
  ])('decodes %s', (_description, text, encoding) => {
    expect(parseNightCsv(Buffer.from(text, encoding))).toEqual(EXPECTED_EPOCHS);
  });

  it.each([
    ['CRLF line endings', CSV.replaceAll('\n', '\r\n')],
    [
      'semicolons and decimal commas in a later column',
      'time_sec;stage;moved;g\n990;wake;1;0,5\n1020;n2;0;0,1',
    ],
    ['a title row and empty rows', `Night 1\n\n${HEADER}990,wake,1\n,,\n1020,n2,0\n\n`],
    ['capitals and padding', 'Time Sec, Stage, Moved\n990, Wake, TRUE\n1020, N2, FALSE'],
    ['formatted numbers', `${HEADER}990.0,wake,1.0\n"1,020","n2","0"`],
    ['full-width characters', `${HEADER}９９０,wake,１\n1020,Ｎ２,0`],
    ['reordered rows and columns', 'moved,stage,time_sec\n0,n2,1020\n1,wake,990'],
  ])('accepts %s', (_description, text) => {
    expect(parseNightCsv(Buffer.from(text))).toEqual(EXPECTED_EPOCHS);
  });

  it.each([
    ['an empty file', '', 'header with the columns time_sec, stage, moved'],
    ['a missing column', 'time_sec,stage\n0,wake', 'header with the columns'],
    ['a header without rows', HEADER, 'at least one row'],
    [
      'an unknown stage',
      `${CSV}1050,deep,0`,
      'Line 4: stage must be wake, n1, n2, n3 or rem, received "deep"',
    ],
    ['an empty time', `${CSV},n2,0`, 'Line 4: time_sec'],
    ['a truncated row', `${CSV}1050,n2`, 'Line 4: Expected 3 cells, received 2'],
    [
      'a decimal comma before the required columns',
      'g;time_sec;stage;moved\n0,5;990;wake;1',
      'Line 2: stage',
    ],
    ['a movement flag of 2', `${CSV}1050,n2,2`, 'Line 4: moved'],
    ['a repeated time', `${CSV}1020,n2,0`, 'Line 4: time_sec 1020 occurs twice'],
    ['a time between two epochs', `${CSV}1035,n2,0`, 'multiple of 30'],
    ['a night longer than 16 hours', `${CSV}58620,n2,0`, 'up to 57600, received 58620'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => parseNightCsv(Buffer.from(text))).toThrow(expectedMessage);
  });
});
