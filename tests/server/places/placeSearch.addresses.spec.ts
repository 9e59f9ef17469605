import fc from 'fast-check';
import type { Coordinate } from '@contracts/common';
import { placesResponseSchema } from '@contracts/places';
import { openDatabase } from '@server/database/openDatabase';
import { calculateDistanceKm } from '@server/geo/distance';
import { importTowns } from '@server/places/address/importTowns';
import { loadGazetteer } from '@server/places/gazetteer';
import { searchPlaces } from '@server/places/placeSearch';
import { buildTownCsv, OSAKA } from './placeFixtures';

const database = openDatabase(':memory:');
const gazetteer = loadGazetteer(database);
afterAll(() => database.close());

function getConfidentPlace(text: string, origin?: Coordinate) {
  const { places, isConfident } = searchPlaces(gazetteer, text, origin);
  if (!isConfident) throw new Error(`Expected a confident result for text "${text}"`);
  return places[0];
}

describe('with the bundled tables', () => {
  it.each([
    ['千代田区丸の内一丁目九番一号', '東京都千代田区丸の内'],
    ['道玄坂1-12-5', '東京都渋谷区道玄坂'],
    ['〒100-0005', '東京都千代田区丸の内'],
    ['4-2-8 Shibakoen, Minato-ku, Tokyo 105-0011', '東京都港区芝公園'],
    ['千代田区霞ヶ関1-3-2', '東京都千代田区霞が関'],
    ['千代田区神保町1-1', '東京都千代田区神田神保町'],
    ['横浜市みなとみらい2-2-1', '神奈川県横浜市西区みなとみらい'],
    ['東京都瑞穂町大字箱根ケ崎2335', '東京都西多摩郡瑞穂町箱根ケ崎'],
    ['京都市中京区寺町通御池上る上本能寺前町488', '京都府京都市中京区上本能寺前町'],
    ['札幌市中央区北1西2', '北海道札幌市中央区北一条西'],
    ['浜松市中区元城町103-2', '静岡県浜松市中央区元城町'],
    ['松江市殿町383サンプルビル2階', '島根県松江市殿町'],
    ['府中市宮西町2-24', '東京都府中市宮西町'],
  ])('resolves %s to %s', (text, expectedAddress) => {
    expect(getConfidentPlace(text).address).toBe(expectedAddress);
  });

  it('locates a town at the station of its name', () => {
    const place = getConfidentPlace('世田谷区経堂2-1-1');

    expect(calculateDistanceKm(place, { lat: 35.651, lon: 139.636 })).toBeLessThan(0.3);
  });

  it('marks an estimated town position as no finer than a municipality', () => {
    expect(getConfidentPlace('世田谷区太子堂4-1-1').precision).toBe('municipality');
  });

  it('falls back to the municipality for an unknown town', () => {
    expect(getConfidentPlace('東京都世田谷区架空1-2-3').address).toBe('東京都世田谷区');
  });

  it('resolves a shared ward name by the origin', () => {
    expect(getConfidentPlace('中央区本町2-1-6', OSAKA).address).toBe('大阪府大阪市中央区本町');
  });

  it('prefers a landmark that lies at the address', () => {
    const text = '東京ミッドタウン, 日本、〒107-0052 東京都港区赤坂９丁目７−１';

    expect(getConfidentPlace(text).name).toBe('東京ミッドタウン');
  });

  it.each([
    ['清水寺 京都市右京区西院巽町1', '京都市右京区西院巽町'],
    ['渋谷駅 世田谷区太子堂4-1-1', '世田谷区太子堂'],
  ])('prefers the address in %s to a name elsewhere', (text, expectedName) => {
    expect(getConfidentPlace(text).name).toBe(expectedName);
  });

  it.each([
    ['several wards have the town', '中央区本町2-1-6'],
    ['the postal code contradicts the municipality', '〒530-0001 東京都港区'],
    ['the text names only a prefecture', '東京都'],
  ])('asks when %s', (_reason, text) => {
    expect(searchPlaces(gazetteer, text).isConfident).toBe(false);
  });

  it('returns a valid response for any mix of address fragments', () => {
    const fragments = [
      ...' -〒駅区町字ケ十1𠮷(\n',
      '東京都',
      '港区',
      '横浜市',
      '丁目',
      '渋谷',
      'JR',
      '線',
      '3F',
      '100-0005',
    ];
    const texts = fc.string({ unit: fc.constantFrom(...fragments), maxLength: 12 });

    fc.assert(
      fc.property(texts, (text) => {
        expect(placesResponseSchema.safeParse(searchPlaces(gazetteer, text)).error).toBeUndefined();
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('after an import', () => {
  beforeAll(() => {
    importTowns(
      database,
      buildTownCsv(
        '13112,太子堂一丁目,35.64,139.67',
        '13112,太子堂四丁目,35.65,139.68',
        '13307,数馬,35.72,139.05',
        '13307,人里,35.7,139.09',
      ),
    );
  });
  afterAll(() => database.exec('DELETE FROM towns'));

  it.each([
    '東京都世田谷区太子堂4-1-1',
    '世田谷区太子堂四丁目一番一号',
    '東京都 世田谷区 太子堂 ４ー１ー１',
    '世田谷区太子堂４丁目１−１サンプルタワー２６階',
    'サンプル歯科\n〒154-0004\n東京都世田谷区太子堂4丁目1-1\n日本',
    '〒154-0004 太子堂4-1-1',
  ])('locates %j at the imported chome', (text) => {
    expect(getConfidentPlace(text)).toEqual({
      name: '世田谷区太子堂4丁目',
      address: '東京都世田谷区太子堂4丁目',
      lat: 35.65,
      lon: 139.68,
      precision: 'town',
    });
  });

  it('locates a town without a chome number at the centroid of its chome', () => {
    expect(getConfidentPlace('世田谷区太子堂')).toMatchObject({
      lat: expect.closeTo(35.645, 4),
      lon: expect.closeTo(139.675, 4),
    });
  });

  it('marks a large rural town as no finer than a municipality', () => {
    expect(getConfidentPlace('檜原村数馬2430')).toMatchObject({
      lon: expect.closeTo(139.06, 2),
      precision: 'municipality',
    });
  });

  it('still finds a town that the import lacks', () => {
    expect(getConfidentPlace('世田谷区経堂2-1-1').name).toBe('世田谷区経堂');
  });
});
