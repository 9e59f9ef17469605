import { calculateMean, calculateMedian, clampValue } from '~/domain/statistics';

describe('calculateMean', () => {
  it.each([
    [[1, 2, 6], 3],
    [[], null],
  ])('of %j is %s', (values, expected) => {
    expect(calculateMean(values)).toBe(expected);
  });
});

describe('calculateMedian', () => {
  it.each([
    [[100, 9, 20], 20],
    [[4, 1, 2, 9], 3],
    [[], null],
  ])('of %j is %s', (values, expected) => {
    expect(calculateMedian(values)).toBe(expected);
  });
});

describe('clampValue', () => {
  it.each([
    [-1, 0],
    [5, 5],
    [11, 10],
  ])('limits %d to %d within 0 to 10', (value, expected) => {
    expect(clampValue(value, 0, 10)).toBe(expected);
  });
});
