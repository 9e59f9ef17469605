import { estimatePosition } from '@scripts/placeData/postalEstimate';

const CENTER = { lat: 36, lon: 138 };
const NORTH = { lat: 36.1, lon: 138 };
const SOUTH = { lat: 35.9, lon: 138 };
const KNOWN_POINTS = [
  { postalCode: 3991101, point: NORTH, isNearBorder: false },
  { postalCode: 3992201, point: SOUTH, isNearBorder: false },
];

it('returns the located town with the most similar postal code', () => {
  expect(estimatePosition(3992205, KNOWN_POINTS, CENTER)).toBe(SOUTH);
});

it("returns the municipality's centre when no postal code is similar", () => {
  expect(estimatePosition(3810001, KNOWN_POINTS, CENTER)).toBe(CENTER);
});
