import { calculateGoalProgress } from '~/domain/sleep/goalProgress';

describe('calculateGoalProgress', () => {
  it.each([
    [47, 0],
    [48, 1],
    [336, 7],
    [479, 9],
    [480, 10],
    [700, 10],
  ])('gives %d of 480 minutes %d stars', (durationMin, expectedCount) => {
    expect(calculateGoalProgress(durationMin, 480).starCount).toBe(expectedCount);
  });

  it.each([
    [360, 0.75],
    [700, 1],
  ])('gives %d of 480 minutes a progress of %d', (durationMin, expectedProgress) => {
    expect(calculateGoalProgress(durationMin, 480).progress).toBe(expectedProgress);
  });
});
