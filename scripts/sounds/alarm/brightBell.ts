import type { Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition } from '@scripts/sounds/dsp/types';

import { renderScore } from './score';

/** A handbell has a strong twelfth and inharmonic upper modes; its split modes beat. */
const HANDBELL: Timbre = {
  attackSec: 0.001,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 2.2 },
    { frequencyRatio: 1.004, gain: 0.3, decaySec: 2.2 },
    { frequencyRatio: 2, gain: 0.25, decaySec: 1.4 },
    { frequencyRatio: 3, gain: 0.55, decaySec: 1.3 },
    { frequencyRatio: 3.01, gain: 0.2, decaySec: 1.3 },
    { frequencyRatio: 4.16, gain: 0.18, decaySec: 0.5 },
    { frequencyRatio: 5.43, gain: 0.15, decaySec: 0.3 },
  ],
};

const MELODY = [
  'E6 A6 C#7 . A6 . E6 .',
  'F#6 A6 D7 . A6 . F#6 .',
  'E6 A6 C#7 . B6 A6 E6 C#6',
  'B5 E6 G#6 . B6 . . .',
  'C#7 A6 F#6 . A6 . C#7 .',
  'D7 A6 F#6 . A6 . D7 .',
  'B6 G#6 E6 . F#6 G#6 B6 E6',
  'A6 E6 C#7 . A6 . . .',
];

const ACCOMPANIMENT = [
  'A4 . . . E5 . C#5 .',
  'D5 . . . A5 . F#5 .',
  'C#5 . . . A5 . E5 .',
  'E5 . . . B4 . G#5 .',
  'F#5 . . . C#5 . A5 .',
  'D5 . . . A5 . F#5 .',
  'E5 . . . B5 . G#5 .',
  'A4 . E5 . A5 . . .',
];

/** A peal, the most insistent alarm: A major, 4/4, 128 beats per minute. */
export const brightBell: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 15,
  renderLoop: (context) =>
    renderScore(context, [
      { bars: MELODY, timbre: HANDBELL, levelDb: 0 },
      { bars: ACCOMPANIMENT, timbre: HANDBELL, levelDb: -6 },
    ]),
};
