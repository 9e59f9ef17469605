import { createFadeEnvelope, createSmoothCurve } from '@scripts/sounds/dsp/curves';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import { addToLoop, applyEnvelope, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import { renderSweep, type Timbre } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

import {
  BUSH_WARBLER_CALL,
  JAPANESE_ROBIN_CALL,
  JAPANESE_TIT_CALL,
  type Syllable,
  WHITE_EYE_CALL,
} from './birdCalls';
import { renderScore } from './score';

interface Bird {
  call: readonly Syllable[];
  startTimesSec: readonly number[];
}

const NEAR_BIRDS: readonly Bird[] = [
  { call: BUSH_WARBLER_CALL, startTimesSec: [0, 8.8, 15.6] },
  { call: JAPANESE_TIT_CALL, startTimesSec: [2.2, 13.4] },
  { call: WHITE_EYE_CALL, startTimesSec: [4.5, 10.8] },
  { call: JAPANESE_ROBIN_CALL, startTimesSec: [7.2, 17.9] },
];

const DISTANT_BIRDS: readonly Bird[] = [
  { call: BUSH_WARBLER_CALL, startTimesSec: [3.6, 12.2] },
  { call: JAPANESE_TIT_CALL, startTimesSec: [6.4, 9.6, 17.2] },
  { call: WHITE_EYE_CALL, startTimesSec: [0.4, 14.6] },
];

const KALIMBA_TINE: Timbre = {
  attackSec: 0.003,
  modes: [
    { frequencyRatio: 1, gain: 1, decaySec: 2.6 },
    { frequencyRatio: 2, gain: 0.2, decaySec: 1.2 },
    { frequencyRatio: 5.9, gain: 0.08, decaySec: 0.2 },
  ],
};

const MELODY = [
  'E5 B4 G#5 . F#5 E5 B5 .',
  'C#5 E5 A5 . G#5 E5 C#5 .',
  'B4 E5 G#5 B5 C#6 . B5 G#5',
  'A5 F#5 B4 F#5 E5 B4 E5 .',
];

function renderSyllable(context: SynthesisContext, { durationSec, contourHz }: Syllable): Signal {
  const pitchRatio = context.random.drawUniform([0.98, 1.02]);
  const pitchHz = createSmoothCurve(contourHz, durationSec);
  const whistle = renderSweep(
    { ...context, durationSec },
    (timeSec) => pitchRatio * pitchHz(timeSec),
  );
  const fade = { fadeInSec: 0.35 * durationSec, fadeOutSec: 0.25 * durationSec };
  return applyEnvelope(whistle, createFadeEnvelope(durationSec, fade));
}

function renderBirds(context: SynthesisContext, birds: readonly Bird[]): Signal {
  const loop = createSilence(context);
  for (const { call, startTimesSec } of birds) {
    for (const callStartSec of startTimesSec) {
      let startSec = callStartSec;
      for (const syllable of call) {
        addToLoop(loop, renderSyllable(context, syllable), { startSec, gain: syllable.gain });
        startSec += syllable.durationSec + syllable.pauseSec;
      }
    }
  }
  return loop;
}

/** Four Japanese songbirds in a forest, over a slow kalimba melody in E major. */
export const birdsong: SoundDefinition = {
  sampleRateHz: 24_000,
  durationSec: 20,
  renderLoop(context) {
    const nearBirds = renderBirds(context, NEAR_BIRDS);
    const distantBirds = renderBirds(context, DISTANT_BIRDS);
    return mixLayers([
      { signal: applyReverb(context, nearBirds, { decaySec: 0.9, levelDb: -14 }), levelDb: 0 },
      { signal: applyReverb(context, distantBirds, { decaySec: 1.4, levelDb: -2 }), levelDb: -14 },
      {
        signal: renderScore(context, [{ bars: MELODY, timbre: KALIMBA_TINE, levelDb: 0 }]),
        levelDb: -8,
      },
    ]);
  },
};
