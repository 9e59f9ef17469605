import { encode } from 'iconv-lite';
import { buildBulletinXml, type BulletinOptions } from '@dev/server/bulletinBuilder';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { readForecast } from '@server/weather/forecastStore';
import { importForecast } from '@server/weather/importForecast';

const NOW = Date.parse('2027-01-12T04:40:00+09:00');
const NOON_BULLETIN = {
  sentTime: '2027-01-12T10:35:00+09:00',
  issueTime: '2027-01-12T11:00:00+09:00',
  startTime: '2027-01-12T12:00:00+09:00',
  areas: [{ weather: ['くもり'], minTemperatures: [] }],
};
const CANCELLATION = { infoType: '取消', sentTime: '2027-01-12T05:10:00+09:00', areas: [] };

let database: Database;
beforeEach(() => {
  database = openDatabase(':memory:');
});
afterEach(() => database.close());

const importXml = (xml: string, now = NOW) => importForecast(database, Buffer.from(xml), now);
const importBulletin = (options?: BulletinOptions, now = NOW) =>
  importXml(buildBulletinXml(options), now);

function readPeriod(time: string, { areaCode = '130010', date = '2027-01-12' } = {}) {
  return readForecast(database, { areaCode, at: Date.parse(`${date}T${time}+09:00`), now: NOW });
}

describe('values', () => {
  it('joins the series of a period by time', () => {
    importBulletin();

    expect(readPeriod('15:00')).toEqual({
      weatherCode: 'snow',
      precipitationPercent: 70,
      temperatureC: -1,
      minTemperatureC: 2,
      maxTemperatureC: 11,
      issuedAt: Date.parse('2027-01-12T05:00:00+09:00'),
    });
  });

  it('keeps the leading zero of an area code', () => {
    importBulletin({ areas: [{ code: '016010' }] });

    expect(readPeriod('06:00', { areaCode: '016010' }).weatherCode).toBe('clear');
  });

  it('pairs stations with areas in document order', () => {
    importBulletin({ areas: [{}, { code: '130040', stationCode: '44001', temperatures: ['21'] }] });

    expect(readPeriod('06:00', { areaCode: '130040' }).temperatureC).toBe(21);
  });

  it('gives no temperature when the stations do not pair with the areas', () => {
    importBulletin({ areas: [{ stationCode: null }, { code: '130040', stationCode: '44301' }] });

    expect(readPeriod('06:00').temperatureC).toBeNull();
  });

  it('reads an empty value as unknown', () => {
    importBulletin({ areas: [{ probabilities: ['10', ''] }] });

    expect(readPeriod('12:00').precipitationPercent).toBeNull();
  });

  it("applies tomorrow's thunder from midnight in Japan", () => {
    importBulletin({
      startTime: '2027-01-12T21:00:00+09:00',
      areas: [{ weather: ['雨', '雨'], sentences: ['雨', '雨　で　雷を伴う'] }],
    });

    expect(readPeriod('23:59').weatherCode).toBe('rain');
    expect(readPeriod('00:00', { date: '2027-01-13' }).weatherCode).toBe('storm');
  });
});

describe('a file that was saved again', () => {
  const xml = buildBulletinXml({ areas: [{ weather: ['みぞれ'] }] });
  const encodeCharacter = (character: string) => `&#${character.codePointAt(0)};`;

  it.each([
    ['a byte order mark', `\uFEFF${xml}`],
    ['CRLF line endings', xml.replaceAll('\n', '\r\n')],
    ['surrounding blank lines', `\n${xml}\n\n`],
    ['indented values', xml.replace(/>([^<\s]+)</g, '>\n  $1\n<')],
    ['no XML declaration', xml.slice(xml.indexOf('<Report'))],
    ['numeric character references', xml.replace(/\P{ASCII}/gu, encodeCharacter)],
    ['decomposed kana', xml.normalize('NFD')],
  ])('is read with %s', (_description, content) => {
    importXml(content);

    expect(readPeriod('06:00').weatherCode).toBe('snow');
  });

  it.each(['utf-16', 'cp932'])('is read in %s', (encoding) => {
    importForecast(database, encode(xml, encoding), NOW);

    expect(readPeriod('06:00').weatherCode).toBe('snow');
  });
});

describe('order of bulletins', () => {
  it('gives the same summary for a repeated import', () => {
    importBulletin();

    expect(importBulletin()).toBe('stored 4 of 4 periods of 東京都府県天気予報');
  });

  it('replaces a period with that of a newer bulletin', () => {
    importBulletin();
    importBulletin(NOON_BULLETIN);

    expect(readPeriod('12:00').weatherCode).toBe('cloud');
  });

  it('never replaces a period with that of an older bulletin', () => {
    importBulletin(NOON_BULLETIN);
    importBulletin();

    expect(readPeriod('12:00').weatherCode).toBe('cloud');
  });

  it('prefers a correction to its original', () => {
    const sentTime = '2027-01-12T05:20:00+09:00';
    importBulletin({ infoType: '訂正', sentTime, areas: [{ weather: ['雨'] }] });
    importBulletin();

    expect(readPeriod('06:00').weatherCode).toBe('rain');
  });

  it('keeps the previous issue for the hour before the new series starts', () => {
    importBulletin();
    importBulletin(NOON_BULLETIN, Date.parse('2027-01-12T11:05:00+09:00'));

    expect(readPeriod('11:30').issuedAt).toBe(Date.parse('2027-01-12T05:00:00+09:00'));
  });

  it("keeps the day's minimum temperature when a newer bulletin omits it", () => {
    importBulletin();
    importBulletin(NOON_BULLETIN);

    expect(readPeriod('12:00').minTemperatureC).toBe(2);
  });

  it('deletes the periods that have ended', () => {
    importBulletin();
    importBulletin(NOON_BULLETIN, Date.parse('2027-01-12T11:05:00+09:00'));

    expect(readPeriod('06:00')).toBeUndefined();
  });

  it('reports an expired bulletin without failing', () => {
    expect(importBulletin({}, Date.parse('2027-02-01'))).toContain('(expired, not served)');
  });
});

describe('bulletins that hold no forecast', () => {
  it.each(['訓練', '試験'])('skips the status %s', (status) => {
    importBulletin({ status });

    expect(readPeriod('06:00')).toBeUndefined();
  });

  it('withdraws a cancelled bulletin', () => {
    importBulletin();
    importBulletin(CANCELLATION);

    expect(readPeriod('06:00')).toBeUndefined();
  });

  it('skips a cancelled bulletin that is imported after its cancellation', () => {
    importBulletin(CANCELLATION);
    importBulletin();

    expect(readPeriod('06:00')).toBeUndefined();
  });

  it('stores a bulletin that was sent after a cancellation', () => {
    importBulletin(CANCELLATION);
    importBulletin(NOON_BULLETIN);

    expect(readPeriod('12:00').weatherCode).toBe('cloud');
  });

  it.each([
    ['another office', { title: '千葉県府県天気予報' }],
    ['a drill', { status: '訓練' }],
  ])('ignores the cancellation of %s', (_description, overrides) => {
    importBulletin();
    importBulletin({ ...CANCELLATION, ...overrides });

    expect(readPeriod('06:00').weatherCode).toBe('clear');
  });
});

describe('invalid files', () => {
  const xml = buildBulletinXml();

  it.each([
    ['an empty file', '', 'Malformed or truncated XML'],
    ['a truncated file', xml.slice(0, xml.lastIndexOf('<Meteoro')), 'Malformed or truncated XML'],
    ['an HTML error page', '<html><body>404</body></html>', 'Not a valid VPFD51 bulletin'],
    ['a weekly forecast', xml.replace('>府県天気予報<', '>府県週間天気予報<'), 'InfoKind'],
    ['a file without 3-hourly weather', xml.replace('卓越天気', '代表風'), 'no 3-hourly weather'],
    ['an invalid issue time', buildBulletinXml({ issueTime: '1月12日' }), 'ReportDateTime'],
    ['an unknown time identifier', xml.replace('refID="4"', 'refID="99"'), 'refID "99"'],
    ['an unknown weather word', xml.replace('>くもり<', '>不明<'), 'weather "不明"'],
    ['a probability over 100', xml.replace('>70<', '>170<'), 'received "170"'],
    ['an unknown area', xml.replaceAll('130010', '139990'), 'area code "139990"'],
  ])('names the cause for %s', (_description, content, expectedMessage) => {
    expect(() => importXml(content)).toThrow(expectedMessage);
  });

  it('reports a download that ends inside a character as truncated', () => {
    const bytes = Buffer.from(xml);
    const truncatedBytes = bytes.subarray(0, bytes.indexOf('晴れ') + 1);

    expect(() => importForecast(database, truncatedBytes, NOW)).toThrow('truncated XML');
  });
});
