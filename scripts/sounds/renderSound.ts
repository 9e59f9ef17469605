import { createFadeEnvelope } from './dsp/curves';
import { applyHighPass } from './dsp/filters';
import { limitPeaks } from './dsp/limiter';
import { normalizeLoudness } from './dsp/loudness';
import { createRandom } from './dsp/random';
import { applyEnvelope, type Signal } from './dsp/signal';
import type { SoundDefinition } from './dsp/types';

interface LevelTargets {
  loudnessLufs: number;
  ceilingDb: number;
}

const SEED = 1;
const ALARM_TARGETS: LevelTargets = { loudnessLufs: -11, ceilingDb: -2 };
const AMBIENT_TARGETS: LevelTargets = { loudnessLufs: -23, ceilingDb: -4 };
const SUBSONIC_CUTOFF_HZ = 40;
/** Limiting lowers the loudness, so normalising and limiting alternate to meet both targets. */
const LIMITER_PASS_COUNT = 4;
/** A notification plays an alarm once, so the file has to start and end at zero. */
const ALARM_FADE = { fadeInSec: 0.002, fadeOutSec: 0.15 };

function renderSound(
  { sampleRateHz, durationSec, renderLoop }: SoundDefinition,
  { loudnessLufs, ceilingDb }: LevelTargets,
): Signal {
  // Each sound has its own generator, so the order of rendering does not affect the files.
  const random = createRandom(SEED);
  let loop = applyHighPass(renderLoop({ sampleRateHz, durationSec, random }), SUBSONIC_CUTOFF_HZ);
  for (let passIndex = 0; passIndex < LIMITER_PASS_COUNT; passIndex++) {
    loop = limitPeaks(normalizeLoudness(loop, loudnessLufs), ceilingDb);
  }
  return loop;
}

export function renderAlarmSound(definition: SoundDefinition): Signal {
  const fade = createFadeEnvelope(definition.durationSec, ALARM_FADE);
  return applyEnvelope(renderSound(definition, ALARM_TARGETS), fade);
}

export function renderAmbientSound(definition: SoundDefinition): Signal {
  return renderSound(definition, AMBIENT_TARGETS);
}
