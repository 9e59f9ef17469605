import type { Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition } from '@scripts/sounds/dsp/types';

import { renderScore } from './score';

/** Harmonic partials; the detuned fundamental adds a slow chorus. */
const ELECTRIC_PIANO: Timbre = {
  attackSec: 0.006,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 3.2 },
    { frequencyRatio: 1.003, gain: 0.25, decaySec: 3.2 },
    { frequencyRatio: 2, gain: 0.45, decaySec: 2.2 },
    { frequencyRatio: 3, gain: 0.2, decaySec: 1.4 },
    { frequencyRatio: 4, gain: 0.1, decaySec: 0.9 },
    { frequencyRatio: 7, gain: 0.04, decaySec: 0.3 },
  ],
};

const MELODY = [
  'F#5 . A5 . D6 . . E6',
  'C#6 . A5 . E5 . A5 .',
  'B5 . D6 . F#6 . E6 D6',
  'B5 . . A5 B5 . D6 .',
  'A5 . D6 . F#6 . . A6',
  'G6 . . D6 . . B5 D6',
  'E6 . . A5 C#6 . E6 .',
  'D6 . . . A5 . . .',
];

const ACCOMPANIMENT = [
  'D4 A4 D5 A4 F#4 A4 D5 A4',
  'C#4 A4 C#5 A4 E4 A4 C#5 A4',
  'B3 F#4 B4 D5 F#4 B4 D5 B4',
  'G4 B4 D5 B4 G4 B4 D5 B4',
  'F#4 A4 D5 A4 F#4 A4 D5 A4',
  'E4 G4 B4 E5 G4 B4 D5 B4',
  'A3 E4 A4 C#5 E4 A4 C#5 A4',
  'D4 F#4 A4 D5 F#5 . . .',
];

/** A rising melody over arpeggios: D major, 4/4, 96 beats per minute. */
export const morningLight: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 20,
  renderLoop: (context) =>
    renderScore(context, [
      { bars: MELODY, timbre: ELECTRIC_PIANO, levelDb: 0 },
      { bars: ACCOMPANIMENT, timbre: ELECTRIC_PIANO, levelDb: -7 },
    ]),
};
