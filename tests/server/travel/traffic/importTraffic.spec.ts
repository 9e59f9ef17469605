import { encode } from 'iconv-lite';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { importTraffic } from '@server/travel/traffic/importTraffic';
import { createTrafficStore } from '@server/travel/traffic/trafficStore';
import { AFTERNOON } from '../travelFixtures';

const CONGESTION = {
  ...AFTERNOON,
  area: { lat: 35.68, lon: 139.76, radiusKm: 5 },
  travelTimeFactor: 1.5,
};
const LINE_DELAY = { ...AFTERNOON, lineName: 'JR山手線', delayMin: 10 };
const REPORT = { source: '首都圏', congestion: [CONGESTION], lineDelays: [LINE_DELAY] };
const REPORT_TEXT = JSON.stringify(REPORT, null, 2);

let database: Database;

beforeEach(() => {
  database = openDatabase(':memory:');
});
afterEach(() => database.close());

const importText = (text: string) => importTraffic(database, Buffer.from(text));
const importReport = (report: object) => importText(JSON.stringify(report));
const listReports = () => createTrafficStore(database).listReports();

it('summarises the report', () => {
  expect(importReport(REPORT)).toBe('source "首都圏", congestion entries: 1, line delays: 1');
});

it.each([
  ['clean text', REPORT_TEXT],
  ['a byte order mark', `\uFEFF${REPORT_TEXT}`],
  ['CRLF line endings', REPORT_TEXT.replaceAll('\n', '\r\n')],
  ['a space between date and time', REPORT_TEXT.replaceAll('16T', '16 ')],
  ['offsets without a colon', REPORT_TEXT.replaceAll('+09:00', '+0900')],
  ['a full-width line name', REPORT_TEXT.replace('JR山手線', 'ＪＲ\u3000山手線')],
])('stores the report from a file with %s', (_description, text) => {
  importText(text);

  expect(listReports()).toEqual([REPORT]);
});

it('replaces the report of the same source', () => {
  importReport(REPORT);

  importReport({ source: '首都圏' });

  expect(listReports()).toEqual([{ source: '首都圏', congestion: [], lineDelays: [] }]);
});

it('keeps the reports of other sources', () => {
  importReport(REPORT);

  importReport({ source: '関西' });

  expect(listReports()).toContainEqual(REPORT);
});

it('accepts the name of a ferry line', () => {
  importReport({ source: '広島', lineDelays: [{ ...LINE_DELAY, lineName: '宮島フェリー' }] });

  expect(listReports()).toMatchObject([{ lineDelays: [{ lineName: '宮島フェリー' }] }]);
});

it.each([
  ['source', { source: ' ' }],
  ['"lineDelay"', { lineDelay: [] }],
  ['congestion[0].travelTimeFactor', { congestion: [{ ...CONGESTION, travelTimeFactor: 0.5 }] }],
  ['congestion[0].endTime', { congestion: [{ ...CONGESTION, endTime: AFTERNOON.startTime }] }],
  [
    'lineDelays[0].startTime',
    { lineDelays: [{ ...LINE_DELAY, startTime: '2027-06-16T12:00:00' }] },
  ],
  ['lineDelays[0].delayMin', { lineDelays: [{ ...LINE_DELAY, delayMin: -5 }] }],
])('names the invalid field %s', (fieldPath, overrides) => {
  expect(() => importReport({ ...REPORT, ...overrides })).toThrow(fieldPath);
});

it('rejects more than 1000 entries', () => {
  expect(() => importReport({ ...REPORT, congestion: Array(1001).fill(CONGESTION) })).toThrow(
    '<=1000',
  );
});

it('suggests the full name of an unknown line', () => {
  expect(() => importText(REPORT_TEXT.replace('JR山手線', '銀座線'))).toThrow(
    'lineDelays[0].lineName "銀座線" is not a known line; similar names: 東京メトロ銀座線',
  );
});

it.each(['utf-16', 'cp932'])('stores the report from a file in %s', (encoding) => {
  importTraffic(database, encode(REPORT_TEXT, encoding));

  expect(listReports()).toEqual([REPORT]);
});

it('keeps the stored report when a file is truncated', () => {
  importReport(REPORT);

  expect(() => importText(REPORT_TEXT.slice(0, -10))).toThrow('JSON');

  expect(listReports()).toEqual([REPORT]);
});
