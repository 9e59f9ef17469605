import { calculateDistanceKm } from '@server/geo/distance';
import { estimateSettlement } from '@server/places/address/settlement';
import type { TownPosition } from '@server/places/address/town';

const municipality = { code: '20999', prefecture: '長野県', name: '見本村', lat: 36.1, lon: 138 };
/** 11.1 km south of the municipality's centre. */
const imported: TownPosition = { municipality, lat: 36, lon: 138, source: 'import' };
/** 4.4 km south of the imported point. */
const station: TownPosition = { municipality, lat: 35.96, lon: 138, source: 'namesake' };

it('moves a large town to the station of its name', () => {
  expect(estimateSettlement(imported, station, 3)).toMatchObject({ lat: 35.96, source: 'import' });
});

it('ignores a station that is too far away for the size of the town', () => {
  expect(estimateSettlement(imported, station, 1).lat).toBeCloseTo(36.002, 3);
});

it("shifts other towns toward the municipality's centre by a quarter of their size", () => {
  const position = estimateSettlement(imported, undefined, 2);

  expect(calculateDistanceKm(position, municipality)).toBeCloseTo(10.6, 1);
});

it("does not shift a town beyond the municipality's centre", () => {
  expect(estimateSettlement(imported, undefined, Infinity).lat).toBe(36.1);
});

it('marks a town of more than 2 km without a known settlement as an estimate', () => {
  expect(estimateSettlement(imported, undefined, 2.1).source).toBe('estimate');
});
