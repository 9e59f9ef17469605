import { buildEvents, buildMinutes } from '@tests/domain/support/sleep';
import {
  buildStageSlices,
  calculateLatencyMin,
  classifyMinutes,
  listWakeups,
} from '~/domain/sleep/stages';

describe('buildStageSlices', () => {
  it('starts deep sleep with the fourth quiet bucket', () => {
    expect(buildStageSlices(buildMinutes(30))).toEqual([
      { startMin: 0, endMin: 15, stage: 'light' },
      { startMin: 15, endMin: 30, stage: 'deep' },
    ]);
  });

  it.each(['movement', 'noise'] as const)('returns to light sleep in a bucket with %s', (kind) => {
    const slices = buildStageSlices(buildMinutes(60, { events: buildEvents(kind, [32]) }));

    expect(slices).toContainEqual({ startMin: 30, endMin: 50, stage: 'light' });
  });

  it('counts quiet buckets anew after a gap', () => {
    expect(buildStageSlices(buildMinutes(40, { levelDbByMinute: { 17: null } }))).toEqual([
      { startMin: 0, endMin: 17, stage: 'light' },
      { startMin: 18, endMin: 35, stage: 'light' },
      { startMin: 35, endMin: 40, stage: 'deep' },
    ]);
  });
});

describe('classifyMinutes', () => {
  it.each([
    ['movement', 56, 30, 'awake'],
    ['talk', 56, 30, 'awake'],
    ['movement', 55, 30, 'light'],
    ['movement', 63, 58, 'light'],
    ['movement', 64, 58, 'awake'],
    ['snore', 65, 30, 'deep'],
  ] as const)(
    'classifies %s at %d dB in a room at %d dB as %s',
    (kind, levelDb, roomDb, expectedStage) => {
      const minutes = buildMinutes(40, {
        roomDb,
        events: buildEvents(kind, [30]),
        levelDbByMinute: { 30: levelDb },
      });

      expect(classifyMinutes(minutes)[30]).toBe(expectedStage);
    },
  );
});

describe('calculateLatencyMin', () => {
  it.each([
    ['movement', [2, 7], 8],
    ['talk', [2, 12], 13],
    ['movement', [2, 13], 3],
    ['noise', [2, 7], 0],
    ['snore', [2, 7], 0],
    ['movement', [5, 15, 25], 30],
  ] as const)('with %s in minutes %j of 30 is %d', (kind, minuteIndexes, expectedMin) => {
    expect(
      calculateLatencyMin(buildMinutes(30, { events: buildEvents(kind, [...minuteIndexes]) })),
    ).toBe(expectedMin);
  });

  it('does not take a gap for sleep', () => {
    expect(calculateLatencyMin(buildMinutes(30, { levelDbByMinute: { 4: null } }))).toBe(5);
  });
});

describe('listWakeups', () => {
  it.each([
    ['a run of awake minutes once', [30, 31, 32], 1],
    ['separate runs', [30, 45], 2],
    ['no run before sleep onset', [3, 8], 0],
    ['no run at the end', [58, 59], 0],
  ])('counts %s', (_description, awakeMinutes, expectedCount) => {
    const minutes = buildMinutes(60, {
      events: buildEvents('movement', awakeMinutes),
      levelDbByMinute: Object.fromEntries(awakeMinutes.map((minuteIndex) => [minuteIndex, 60])),
    });

    expect(listWakeups(buildStageSlices(minutes), calculateLatencyMin(minutes))).toHaveLength(
      expectedCount,
    );
  });

  it('counts a run that a gap divides once', () => {
    const minutes = buildMinutes(60, {
      events: buildEvents('movement', [30, 32]),
      levelDbByMinute: { 30: 60, 31: null, 32: 60 },
    });

    expect(listWakeups(buildStageSlices(minutes), 0)).toHaveLength(1);
  });
});
