import { createSoundMerger } from '~/domain/audio/soundMerger';

type Sound = [kind: 'talk' | 'movement' | 'noise', startSec: number, endSec: number];

function mergeSounds(...sounds: Sound[]) {
  const reports: unknown[] = [];
  const merger = createSoundMerger((kind, span) =>
    reports.push([kind, span.startSec, span.endSec]),
  );
  for (const [kind, startSec, endSec] of sounds) {
    merger.addSpan(kind, { startSec, endSec, peakDbfs: -35 });
  }
  merger.advanceTime(Infinity);
  return reports;
}

it('counts a short word before a sentence as talk', () => {
  expect(mergeSounds(['noise', 0, 0.5], ['talk', 1, 3])).toEqual([['talk', 0, 3]]);
});

it('counts a thump after a rustle as movement', () => {
  expect(mergeSounds(['movement', 0, 2], ['noise', 3, 3.5])).toEqual([['movement', 0, 3.5]]);
});

it('counts a hiss before a long noise as noise', () => {
  expect(mergeSounds(['movement', 0, 1], ['noise', 2, 20])).toEqual([['noise', 0, 20]]);
});

it('splits a noise of more than 30 s into sounds that do not overlap', () => {
  expect(mergeSounds(['noise', 0, 29], ['noise', 30, 40])).toEqual([
    ['noise', 0, 29],
    ['noise', 30, 40],
  ]);
});
