import { createFadeEnvelope, createSmoothCurve } from '@scripts/sounds/dsp/curves';
import { drawJitteredTimesSec } from '@scripts/sounds/dsp/events';
import { mixLayers } from '@scripts/sounds/dsp/mixing';
import { renderPinkNoise } from '@scripts/sounds/dsp/noise';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import {
  addToLoop,
  applyEnvelope,
  createSilence,
  type Curve,
  type Signal,
} from '@scripts/sounds/dsp/signal';
import { renderSweep } from '@scripts/sounds/dsp/tones';
import type { SoundDefinition, SynthesisContext } from '@scripts/sounds/dsp/types';

interface Cricket {
  carrierHz: number;
  /** Wing strokes per second; each stroke is one pulse of the carrier. */
  pulseRateHz: number;
  phraseCount: number;
  levelDb: number;
}

const CRICKETS: readonly Cricket[] = [
  { carrierHz: 4150, pulseRateHz: 38, phraseCount: 6, levelDb: 0 },
  { carrierHz: 4420, pulseRateHz: 42, phraseCount: 5, levelDb: -5 },
  { carrierHz: 3950, pulseRateHz: 35, phraseCount: 7, levelDb: -10 },
  { carrierHz: 4280, pulseRateHz: 40, phraseCount: 8, levelDb: -14 },
];
const CHIRPS_PER_PHRASE = 4;
/** The carrier falls by this fraction during a stroke, as the wing slows. */
const STROKE_PITCH_FALL = 0.05;

function renderChirp(context: SynthesisContext, { carrierHz, pulseRateHz }: Cricket): Signal {
  const durationSec = context.random.drawUniform([0.4, 0.7]);
  const getStrokePhase: Curve = (timeSec) => (timeSec * pulseRateHz) % 1;
  const pitchRatio = createSmoothCurve([0.98, 1.02, 1.025, 1.02], durationSec);
  const carrier = renderSweep(
    { ...context, durationSec },
    (timeSec) => carrierHz * (pitchRatio(timeSec) - STROKE_PITCH_FALL * getStrokePhase(timeSec)),
  );
  const pulses = applyEnvelope(carrier, (timeSec) => Math.sin(Math.PI * getStrokePhase(timeSec)));
  return applyEnvelope(
    pulses,
    createFadeEnvelope(durationSec, { fadeInSec: 0.08, fadeOutSec: 0.2 }),
  );
}

function renderCricket(context: SynthesisContext, cricket: Cricket): Signal {
  const { random } = context;
  const loop = createSilence(context);
  const offsetSec = random.drawUniform([0, context.durationSec]);
  const phraseTimesSec = drawJitteredTimesSec(context, {
    eventCount: cricket.phraseCount,
    jitterSec: 1,
  });
  for (const phraseTimeSec of phraseTimesSec) {
    let startSec = offsetSec + phraseTimeSec;
    for (let chirpIndex = 0; chirpIndex < CHIRPS_PER_PHRASE; chirpIndex++) {
      const chirp = renderChirp(context, cricket);
      addToLoop(loop, chirp, { startSec, gain: random.drawUniform([0.75, 1]) });
      startSec += chirp.durationSec + random.drawUniform([0.25, 0.4]);
    }
  }
  return loop;
}

/** 鈴虫: four crickets at different distances sing phrases of pulsed chirps (リーン、リーン). */
export const bellCrickets: SoundDefinition = {
  sampleRateHz: 22_050,
  durationSec: 34,
  renderLoop(context) {
    const chorus = mixLayers(
      CRICKETS.map((cricket) => ({
        signal: renderCricket(context, cricket),
        levelDb: cricket.levelDb,
      })),
    );
    return mixLayers([
      { signal: applyReverb(context, chorus, { decaySec: 0.9, levelDb: -9 }), levelDb: 0 },
      { signal: renderPinkNoise(context, { lowHz: 100, highHz: 900 }), levelDb: -13 },
    ]);
  },
};
