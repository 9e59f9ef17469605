import { toSearchKey, toSearchSegments, toTownKey } from '@server/places/text/searchKey';

it.each([
  ['character width', 'ＮＨＫﾎｰﾙ', 'nhkホール'],
  ['hiragana', 'なんば', 'ナンバ'],
  ['variant kanji', '駒澤大學', '駒沢大学'],
  ['an optional particle', '霞が関', '霞関'],
  ['a kanji chome', '西二十三丁目', '西23丁目'],
  ['a zero-width space', '渋\u200B谷', '渋谷'],
])('folds %s', (_description, name, expectedKey) => {
  expect(toSearchKey(name)).toBe(expectedKey);
});

it('gives each kanji the same key as a name and within a text', () => {
  const kanji = Array.from({ length: 0x9fff - 0x4e00 + 1 }, (_, index) =>
    String.fromCharCode(0x4e00 + index),
  );
  const names = kanji.map((character) => `${character}条`);

  expect(names.map(toSearchKey)).toEqual(toSearchSegments(names.join(' ')));
});

it('keeps a numeral that is part of a name', () => {
  expect(toSearchKey('六本木')).toBe('六本木');
});

it.each(['6-10-1', '６－１０－１', '6ー10ー1', '6−10−1', '6の10の1'])(
  'splits the block number %s from the building name',
  (blockNumber) => {
    expect(toSearchSegments(`六本木${blockNumber}森タワー`)).toEqual(['六本木6-10-1', '森タワー']);
  },
);

// Databases hold these keys, so a change needs a migration.
it.each([
  ['大字箱根ケ崎', '箱根崎'],
  ['北一条西', '北1条西'],
  ['丸の内', '丸ノ内'],
  ['五十嵐二の町', '五十嵐2ノ町'],
])('gives the town %s the stored key %s', (townName, expectedKey) => {
  expect(toTownKey(townName)).toBe(expectedKey);
});
