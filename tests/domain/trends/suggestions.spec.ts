import { buildNight } from '@tests/domain/support/sleep';
import type { Night } from '~/domain/sleep/night';
import { addLocalDays } from '~/domain/time/localDate';
import { listSuggestions, type Suggestion } from '~/domain/trends/suggestions';

/** Returns the suggestions for the first of `history`, which goes back one date per entry. */
function listLatestSuggestions(history: Partial<Night>[]): Suggestion[] {
  const nights = history.map((fields, index) =>
    buildNight({ date: addLocalDays('2027-01-13', -index), ...fields }),
  );
  return listSuggestions(nights[0], nights);
}

function repeatNight(nightCount: number, fields: Partial<Night> = {}): Partial<Night>[] {
  return Array(nightCount).fill(fields);
}

const IRREGULAR_NIGHTS = [1320, 0, 1320, 0, 1380].map((bedtimeMinuteOfDay) => ({
  bedtimeMinuteOfDay,
}));

describe('listSuggestions', () => {
  it.each<[Suggestion, Partial<Night>[]]>([
    [{ kind: 'loudRoom', medianDb: 48 }, [{ medianDb: 48 }]],
    [{ kind: 'longLatency', latencyMin: 40 }, [{ latencyMin: 40 }]],
    [
      { kind: 'wakeupsAfterNoise', matchCount: 2, wakeups: 3 },
      [{ wakeups: 3, wakeupsAfterNoise: 2 }],
    ],
    [
      { kind: 'recurringNoise', hour: 5, matchCount: 3, nightCount: 4 },
      [{ noiseHours: [2, 5] }, { noiseHours: [5] }, {}, { noiseHours: [5] }],
    ],
    [
      { kind: 'heavySnoring', matchCount: 5, nightCount: 6 },
      [...repeatNight(5, { snoreMin: 70 }), {}],
    ],
    [{ kind: 'irregularBedtime', deviationMin: 48, nightCount: 5 }, IRREGULAR_NIGHTS],
  ])('gives the evidence %j', (expectedSuggestion, history) => {
    expect(listLatestSuggestions(history)).toEqual([expectedSuggestion]);
  });

  it.each<[string, Partial<Night>[]]>([
    ['quiet, regular nights', repeatNight(14)],
    ['an unscored night', [{ score: null, medianDb: 60 }]],
    ['a night without a known onset', [{ durationMin: 480, latencyMin: 480 }]],
    ['one night of heavy snoring', [{ snoreMin: 200 }]],
    ['snoring more than two weeks ago', [...repeatNight(14), ...repeatNight(5, { snoreMin: 70 })]],
    [
      'snoring after the night of the report',
      [{ date: '2027-01-01' }, ...repeatNight(5, { snoreMin: 70 })],
    ],
    ['noise at different hours', [1, 2, 3].map((hour) => ({ noiseHours: [hour] }))],
    ['noise on three of 14 nights', [...repeatNight(3, { noiseHours: [5] }), ...repeatNight(11)]],
    [
      'regular bedtimes around midnight',
      [1430, 10, 1435, 5, 0].map((bedtimeMinuteOfDay) => ({ bedtimeMinuteOfDay })),
    ],
    ['only two irregular bedtimes', IRREGULAR_NIGHTS.slice(0, 2)],
  ])('suggests nothing for %s', (_description, history) => {
    expect(listLatestSuggestions(history)).toEqual([]);
  });

  it('keeps the three most important suggestions', () => {
    const history = repeatNight(5, { snoreMin: 70, noiseHours: [5], medianDb: 48, latencyMin: 40 });

    expect(listLatestSuggestions(history).map(({ kind }) => kind)).toEqual([
      'heavySnoring',
      'recurringNoise',
      'loudRoom',
    ]);
  });
});
