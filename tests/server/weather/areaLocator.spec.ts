import { loadPlaceTable } from '@server/places/placeTables';
import { loadStations } from '@server/rail/stations';
import { createAreaLocator } from '@server/weather/areaLocator';

const locateArea = createAreaLocator();

it.each([
  ['札幌駅', 43.069, 141.351, '石狩地方'],
  ['帯広駅', 42.918, 143.202, '十勝地方'],
  ['大阪駅', 34.702, 135.496, '大阪府'],
  ['城崎温泉駅', 35.624, 134.813, '兵庫県北部'],
  ['八丈島空港', 33.115, 139.786, '伊豆諸島南部'],
  ['那覇空港', 26.206, 127.652, '沖縄本島中南部'],
])('locates %s', (_name, lat, lon, expectedAreaName) => {
  expect(locateArea({ lat, lon }).name).toBe(expectedAreaName);
});

it('gives a ward the area of its city when a town of another area is nearer', () => {
  const shinYurigaokaStation = { lat: 35.604, lon: 139.508 };

  expect(locateArea(shinYurigaokaStation).name).toBe('神奈川県東部');
});

it('gives a listed district another area than the rest of its municipality', () => {
  const narukoOnsenStation = { lat: 38.743, lon: 140.716 };

  expect(locateArea(narukoOnsenStation).name).toBe('宮城県西部');
});

it.each([
  ['Busan', 35.115, 129.041],
  ['Yuzhno-Sakhalinsk', 46.959, 142.738],
  ['the open Pacific', 30, 150],
])('has no area for %s', (_name, lat, lon) => {
  expect(locateArea({ lat, lon })).toBeUndefined();
});

it('reaches all 142 areas from the municipalities', () => {
  const areaCodes = loadPlaceTable('municipalities').map((point) => locateArea(point).code);

  expect(new Set(areaCodes).size).toBe(142);
});

it('has an area for every station', () => {
  expect(loadStations().filter((station) => !locateArea(station))).toEqual([]);
});
