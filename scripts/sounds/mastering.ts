import { createFadeEnvelope } from './dsp/curves';
import { limitPeaks } from './dsp/limiter';
import { normalizeLoudness } from './dsp/loudness';
import { applyEnvelope, type Signal } from './dsp/signal';

const ALARM_LOUDNESS_LUFS = -11;
const AMBIENT_LOUDNESS_LUFS = -23;
const ALARM_CEILING_DB = -1.5;
const AMBIENT_CEILING_DB = -4;
/** Limiting lowers the loudness, so the two steps repeat until both targets hold. */
const LIMITER_PASS_COUNT = 4;
/** A notification plays an alarm once, so the file has to start and end at zero. */
const ALARM_FADE = { fadeInSec: 0.002, fadeOutSec: 0.15 };

function applyLevelTargets(loop: Signal, loudnessLufs: number, ceilingDb: number): Signal {
  let output = loop;
  for (let passIndex = 0; passIndex < LIMITER_PASS_COUNT; passIndex++) {
    output = limitPeaks(normalizeLoudness(output, loudnessLufs), ceilingDb);
  }
  return output;
}

export function masterAlarmSound(loop: Signal): Signal {
  const faded = applyEnvelope(loop, createFadeEnvelope(loop.durationSec, ALARM_FADE));
  return applyLevelTargets(faded, ALARM_LOUDNESS_LUFS, ALARM_CEILING_DB);
}

export function masterAmbientSound(loop: Signal): Signal {
  return applyLevelTargets(loop, AMBIENT_LOUDNESS_LUFS, AMBIENT_CEILING_DB);
}
