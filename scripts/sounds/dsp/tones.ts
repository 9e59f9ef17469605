import { createDecayEnvelope } from './curves';
import {
  addToLoop,
  applyEnvelope,
  computeSine,
  createSilence,
  type Curve,
  renderSignal,
  type Signal,
  type SignalFormat,
} from './signal';

interface VibrationMode {
  frequencyRatio: number;
  gain: number;
  /** Time to fall by 60 dB. */
  decaySec: number;
}

export interface Timbre {
  attackSec: number;
  modes: readonly VibrationMode[];
}

/** Minnaert resonance: the product of frequency and radius for an air bubble in water. */
const MINNAERT_CONSTANT_HZ_MM = 3260;
const BUBBLE_DECAY_CYCLES = 60;
const BUBBLE_ATTACK_CYCLES = 1;

export function renderSweep(format: SignalFormat, frequencyHz: Curve): Signal {
  let phaseCycles = 0;
  return renderSignal(format, (timeSec) => {
    phaseCycles += frequencyHz(timeSec) / format.sampleRateHz;
    return computeSine(phaseCycles);
  });
}

/** A struck object: one decaying sine per mode. Modes that would alias are omitted. */
export function renderStrike(
  { sampleRateHz }: SignalFormat,
  fundamentalHz: number,
  { attackSec, modes }: Timbre,
): Signal {
  const durationSec = attackSec + Math.max(...modes.map((mode) => mode.decaySec));
  const strike = createSilence({ sampleRateHz, durationSec });
  for (const { frequencyRatio, gain, decaySec } of modes) {
    const frequencyHz = fundamentalHz * frequencyRatio;
    if (frequencyHz >= sampleRateHz / 2) continue;
    const sine = renderSignal(strike, (timeSec) => computeSine(frequencyHz * timeSec));
    addToLoop(strike, applyEnvelope(sine, createDecayEnvelope({ attackSec, decaySec })), { gain });
  }
  return strike;
}

/** A bubble's frequency rises by the fraction `pitchRise` as it nears the surface. */
export function renderBubble(
  { sampleRateHz }: SignalFormat,
  { radiusMm, pitchRise }: { radiusMm: number; pitchRise: number },
): Signal {
  const startHz = MINNAERT_CONSTANT_HZ_MM / radiusMm;
  const attackSec = BUBBLE_ATTACK_CYCLES / startHz;
  const decaySec = BUBBLE_DECAY_CYCLES / startHz;
  const sweep = renderSweep(
    { sampleRateHz, durationSec: attackSec + decaySec },
    (timeSec) => startHz * (1 + (pitchRise * timeSec) / decaySec),
  );
  return applyEnvelope(sweep, createDecayEnvelope({ attackSec, decaySec }));
}
