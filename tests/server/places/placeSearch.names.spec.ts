import type { Coordinate } from '@contracts/common';
import { openDatabase } from '@server/database/openDatabase';
import { loadGazetteer } from '@server/places/gazetteer';
import { searchPlaces } from '@server/places/placeSearch';
import { FUKUOKA, FUKUYAMA, OSAKA, SAPPORO, SETAGAYA } from './placeFixtures';

const database = openDatabase(':memory:');
const gazetteer = loadGazetteer(database);
afterAll(() => database.close());

function findConfidentPlace(text: string, origin?: Coordinate) {
  const { places, isConfident } = searchPlaces(gazetteer, text, origin);
  return isConfident ? places[0] : undefined;
}

function listPlaceNames(text: string, origin?: Coordinate) {
  return searchPlaces(gazetteer, text, origin).places.map(({ name }) => name);
}

describe('stations', () => {
  it.each([
    ['渋谷駅 ハチ公口', '渋谷駅'],
    ['JR新宿駅南口改札', '新宿駅'],
    ['品川駅港南口 スタバ', '品川駅'],
    ['のぞみ21号 東京駅 8:12発', '東京駅'],
    ['しぶやえき', '渋谷駅'],
    ['ｼﾌﾞﾔ駅', '渋谷駅'],
    ['Shibuya Station', '渋谷駅'],
    ['市ヶ谷駅', '市ケ谷駅'],
    ['四谷駅', '四ツ谷駅'],
    ['高輪ゲートウェイ駅', '高輪ゲートウェイ駅'],
    ['銀座1丁目駅', '銀座一丁目駅'],
    ['新宿三丁目', '新宿三丁目駅'],
    ['＠恵比寿', '恵比寿駅'],
    ['三茶', '三軒茶屋駅'],
  ])('resolves %s to %s', (text, expectedName) => {
    expect(findConfidentPlace(text, SETAGAYA)).toMatchObject({
      name: expectedName,
      precision: 'station',
    });
  });

  it('does not take 島原駅 for the nearer 島ケ原駅', () => {
    const nara = { lat: 34.681, lon: 135.819 };

    expect(findConfidentPlace('島原駅', nara)?.name).toBe('島原駅');
  });

  it('labels a station near a border with its own municipality', () => {
    expect(findConfidentPlace('自由が丘駅', SETAGAYA)?.address).toMatch(/^東京都目黒区付近/);
  });
});

describe('names that several places share', () => {
  it.each([
    ['府中駅', '東京都', SETAGAYA],
    ['府中駅', '広島県', FUKUYAMA],
    ['日本橋', '大阪府', OSAKA],
    ['祇園', '福岡県', FUKUOKA],
    ['帝国ホテル', '大阪府', OSAKA],
  ])('resolves %s to the one in %s, near the origin', (text, expectedPrefecture, origin) => {
    expect(findConfidentPlace(text, origin)?.address).toContain(expectedPrefecture);
  });

  it('offers each 府中駅, the most urban first, when none is near the origin', () => {
    const { places } = searchPlaces(gazetteer, '府中駅', SAPPORO);

    expect(places.map(({ address }) => address.slice(0, 3))).toEqual([
      '東京都',
      '広島県',
      '徳島県',
    ]);
  });

  it.each([
    ['none is near the origin', '府中駅', SAPPORO],
    ['there is no origin', '府中駅', undefined],
    ['two are near the origin', '霞ヶ関駅', SETAGAYA],
    ['a small station is nearer than the hub', '大宮', OSAKA],
    ['a university has two campuses', '東京大学', SETAGAYA],
  ])('asks when %s', (_reason, text, origin) => {
    expect(findConfidentPlace(text, origin)).toBeUndefined();
  });

  it.each([
    ['広島県 府中駅', '広島県'],
    ['福塩線府中駅', '広島県'],
    ['阪急 大宮駅', '京都府'],
  ])('prefers the qualifier in %s to the origin', (text, expectedPrefecture) => {
    expect(findConfidentPlace(text, SETAGAYA)?.address).toContain(expectedPrefecture);
  });

  it('does not take the operator in a hotel name for a line', () => {
    expect(findConfidentPlace('京橋駅 京阪ホテル', SETAGAYA)?.address).toContain('東京都');
  });
});

describe('facilities and districts', () => {
  it.each([
    ['東京ビッグサイト 東7ホール', '東京ビッグサイト'],
    ['渋谷ヒカリエ 11F スカイロビー', '渋谷ヒカリエ'],
    ['(株)サンプル 新宿センタービル 30F', '新宿センタービル'],
    ['羽田空港 第２ターミナル', '羽田空港第2ターミナル'],
    ['東京大学 駒場キャンパス', '東京大学 駒場キャンパス'],
    ['ＵＳＪ', 'ユニバーサル・スタジオ・ジャパン'],
    ['世田谷区役所', '世田谷区役所'],
    ['四条烏丸', '四条烏丸'],
  ])('resolves %s to %s', (text, expectedName) => {
    expect(findConfidentPlace(text, SETAGAYA)?.name).toBe(expectedName);
  });
});

describe('text that identifies no place', () => {
  it.each([
    '会議室A',
    '自宅',
    'スタバ',
    '本社 3F 大会議室',
    '田中さん宅',
    '中央公園',
    'Zoom',
    'https://example.com/tokyo',
    '03-1234-5678',
    'ソウル駅',
    '🏢',
  ])('finds nothing for %s', (text) => {
    expect(searchPlaces(gazetteer, text, SETAGAYA)).toEqual({ places: [], isConfident: false });
  });

  it.each([
    ['山田', '山田駅'],
    ['さくら', '佐倉駅'],
    ['会議室 京都', '京都駅'],
    ['大阪支社', '大阪駅'],
    ['サイゼリヤ 三軒茶屋店', '三軒茶屋駅'],
    ['新宿駅から車で30分', '新宿駅'],
    ['一橋大学 一橋講堂 2F', '一橋大学'],
    ['東京駅→新大阪駅', '東京駅'],
  ])('for %s, only suggests %s', (text, expectedName) => {
    const { places, isConfident } = searchPlaces(gazetteer, text, SETAGAYA);

    expect([places[0].name, isConfident]).toEqual([expectedName, false]);
  });

  it("does not suggest the capital's station for a prefectural facility", () => {
    expect(listPlaceNames('広島県立みどり学習館')).toEqual([]);
  });
});

describe('partial input', () => {
  it.each([
    ['三軒', '三軒茶屋駅'],
    ['しぶ', '渋谷駅'],
    ['しんじゅk', '新宿駅'],
    ['kichijo', '吉祥寺駅'],
    ['自由が', '自由が丘駅'],
    ['六本木ヒ', '六本木ヒルズ'],
    ['武道館', '日本武道館'],
    ['横浜市青', '横浜市青葉区'],
    ['東京都世田谷区太子', '世田谷区太子堂'],
    ['世田谷税', '世田谷税務署'],
  ])('completes %s to %s', (text, expectedName) => {
    expect(listPlaceNames(text, SETAGAYA)[0]).toBe(expectedName);
  });

  it('ranks completions by the origin', () => {
    expect(listPlaceNames('しんおお', OSAKA)[0]).toBe('新大阪駅');
  });

  it('is not confident of a single completion', () => {
    expect(findConfidentPlace('東京スカイツ', SETAGAYA)).toBeUndefined();
  });

  it('lists longer names after an exact match', () => {
    expect(listPlaceNames('新宿', SETAGAYA).slice(0, 2)).toEqual(['新宿駅', '新宿三丁目駅']);
  });

  it('returns at most eight places', () => {
    expect(listPlaceNames('大', SETAGAYA)).toHaveLength(8);
  });
});
