import { LandMap } from '@server/geo/LandMap';

/** About 27 km wide, with a bay that opens to the north. */
const MAIN_ISLAND = [
  [135, 35],
  [135.3, 35],
  [135.3, 35.3],
  [135.2, 35.3],
  [135.2, 35.1],
  [135.1, 35.1],
  [135.1, 35.3],
  [135, 35.3],
  [135, 35],
];
/** About 1 km east of the main island. */
const SMALL_ISLAND = [
  [135.31, 35],
  [135.35, 35],
  [135.31, 35.05],
  [135.31, 35],
];

const landMap = new LandMap([MAIN_ISLAND, SMALL_ISLAND]);

describe('snapToLand', () => {
  it('keeps a point on land', () => {
    expect(landMap.snapToLand({ lat: 35.01, lon: 135.32 })).toEqual({
      lat: 35.01,
      lon: 135.32,
      islandIndex: 1,
    });
  });

  it('keeps a point at the latitude of a vertex', () => {
    expect(landMap.snapToLand({ lat: 35.1, lon: 135.05 })).toEqual({
      lat: 35.1,
      lon: 135.05,
      islandIndex: 0,
    });
  });

  it('moves a point on reclaimed land to the shore', () => {
    expect(landMap.snapToLand({ lat: 35.2, lon: 134.98 })).toMatchObject({
      lon: 135,
      islandIndex: 0,
    });
  });

  it('returns undefined at sea', () => {
    expect(landMap.snapToLand({ lat: 35.2, lon: 134.9 })).toBeUndefined();
  });
});

describe('isOverLand', () => {
  it('accepts an inland segment', () => {
    expect(landMap.isOverLand({ lat: 35.05, lon: 135.05 }, { lat: 35.05, lon: 135.25 })).toBe(true);
  });

  it('rejects a segment across a bay', () => {
    expect(landMap.isOverLand({ lat: 35.2, lon: 135.05 }, { lat: 35.2, lon: 135.25 })).toBe(false);
  });

  it('rejects a short segment between two islands', () => {
    expect(landMap.isOverLand({ lat: 35.01, lon: 135.299 }, { lat: 35.01, lon: 135.311 })).toBe(
      false,
    );
  });
});
