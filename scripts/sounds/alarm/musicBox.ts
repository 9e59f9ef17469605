import type { Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition } from '@scripts/sounds/dsp/types';

import { renderScore } from './score';

/** A comb tooth is a cantilever (second mode at 6.27); the case adds the octave. */
const COMB_TOOTH: Timbre = {
  attackSec: 0.001,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 2.8 },
    { frequencyRatio: 1.002, gain: 0.2, decaySec: 2.8 },
    { frequencyRatio: 2, gain: 0.12, decaySec: 1.2 },
    { frequencyRatio: 6.27, gain: 0.25, decaySec: 0.45 },
    { frequencyRatio: 17.55, gain: 0.08, decaySec: 0.08 },
  ],
};

const MELODY = [
  'D6 . G6 A6 B6 .',
  'A6 . F#6 . D6 .',
  'E6 . G6 B6 D7 B6',
  'C7 . G6 . E6 .',
  'D6 G6 B6 . D7 .',
  'C7 . A6 E6 A6 C7',
  'B6 . A6 . F#6 A6',
  'G6 . D7 . G6 .',
];

const ACCOMPANIMENT = [
  'G4 D5 B5 . D5 .',
  'F#4 D5 A5 D5 F#5 D5',
  'E4 B4 G5 . E5 .',
  'C5 G5 C6 G5 E5 G5',
  'B4 . G5 D5 B5 G5',
  'A4 E5 C6 . E5 .',
  'D5 A5 . D5 A5 .',
  'G4 D5 G5 B5 . .',
];

/** A waltz: G major, 3/4, 90 beats per minute. */
export const musicBox: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 16,
  renderLoop: (context) =>
    renderScore(context, [
      { bars: MELODY, timbre: COMB_TOOTH, levelDb: 0 },
      { bars: ACCOMPANIMENT, timbre: COMB_TOOTH, levelDb: -6 },
    ]),
};
