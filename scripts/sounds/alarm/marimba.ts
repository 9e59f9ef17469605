import type { Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition } from '@scripts/sounds/dsp/types';

import { renderScore } from './score';

/** The overtones of a marimba bar are tuned near 4 and 10 times its fundamental. */
const MARIMBA_BAR: Timbre = {
  attackSec: 0.002,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 1.1 },
    { frequencyRatio: 3.99, gain: 0.4, decaySec: 0.35 },
    { frequencyRatio: 9.9, gain: 0.1, decaySec: 0.1 },
  ],
};

const MELODY = [
  'G5 . C6 E6 . C6 D6 E6',
  'A5 . C6 E6 . G6 E6 C6',
  'A5 . C6 F6 . E6 D6 C6',
  'D6 . B5 G5 . A5 B5 D6',
  'E6 . G6 E6 . C6 D6 E6',
  'A6 . G6 E6 . C6 E6 G6',
  'F6 . D6 A5 . B5 D6 G6',
  'E6 C6 G5 E6 C6 . . .',
];

const ACCOMPANIMENT = [
  'C4 G4 . E5 C5 . G4 .',
  'A3 E4 . C5 A4 . E5 .',
  'F4 C5 . A4 F5 . C5 .',
  'G4 D5 . B4 G4 . D5 .',
  'C4 G4 . E5 C5 . G4 .',
  'A3 E4 . C5 A4 . E5 .',
  'D4 A4 . F5 G4 . D5 .',
  'C5 . E5 . C4 . G4 .',
];

/** A syncopated tune: C major, 4/4, 120 beats per minute. */
export const marimba: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 16,
  renderLoop: (context) =>
    renderScore(context, [
      { bars: MELODY, timbre: MARIMBA_BAR, levelDb: 0 },
      { bars: ACCOMPANIMENT, timbre: MARIMBA_BAR, levelDb: -6 },
    ]),
};
