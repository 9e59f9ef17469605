import type { Random } from './random';
import type { Signal, SignalFormat } from './signal';

export interface SynthesisContext extends SignalFormat {
  random: Random;
}

export interface SoundDefinition extends SignalFormat {
  /** Returns one period of a periodic signal, at any level. */
  renderLoop(context: SynthesisContext): Signal;
}
