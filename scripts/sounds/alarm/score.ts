import { mixLayers } from '@scripts/sounds/dsp/mixing';
import type { Range } from '@scripts/sounds/dsp/random';
import { applyReverb } from '@scripts/sounds/dsp/reverb';
import { addToLoop, createSilence, type Signal } from '@scripts/sounds/dsp/signal';
import { renderStrike, type Timbre } from '@scripts/sounds/dsp/tones';
import type { SynthesisContext } from '@scripts/sounds/dsp/types';

interface Voice {
  /** Space-separated steps of equal length that fill the loop: a note such as F#5, or a dot. */
  bars: readonly string[];
  timbre: Timbre;
  levelDb: number;
}

const REST = '.';
const PITCH_CLASSES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const A4_FREQUENCY_HZ = 440;
const ON_BEAT_GAIN: Range = [0.9, 1];
const OFF_BEAT_GAIN: Range = [0.7, 0.85];
const ROOM_REVERB = { decaySec: 1.2, levelDb: -13 };

export function parseNoteHz(note: string): number {
  const pitchIndex = PITCH_CLASSES.indexOf(note.slice(0, -1));
  const octave = Number(note.slice(-1));
  if (pitchIndex < 0 || Number.isNaN(octave)) {
    throw new Error(`note "${note}" must be a pitch class and an octave, such as F#5`);
  }
  const semitonesFromA = pitchIndex - PITCH_CLASSES.indexOf('A');
  return A4_FREQUENCY_HZ * 2 ** (octave - 4 + semitonesFromA / PITCH_CLASSES.length);
}

function renderVoice(context: SynthesisContext, { bars, timbre }: Voice): Signal {
  const steps = bars.flatMap((bar) => bar.split(' '));
  const loop = createSilence(context);
  steps.forEach((step, index) => {
    if (step === REST) return;
    addToLoop(loop, renderStrike(context, parseNoteHz(step), timbre), {
      startSec: (index * context.durationSec) / steps.length,
      gain: context.random.drawUniform(index % 2 === 0 ? ON_BEAT_GAIN : OFF_BEAT_GAIN),
    });
  });
  return loop;
}

export function renderScore(context: SynthesisContext, voices: readonly Voice[]): Signal {
  const layers = voices.map((voice) => ({
    signal: renderVoice(context, voice),
    levelDb: voice.levelDb,
  }));
  return applyReverb(context, mixLayers(layers), ROOM_REVERB);
}
