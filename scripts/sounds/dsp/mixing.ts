import { normalizeLoudness } from './loudness';
import { addToLoop, createSilence, type Signal } from './signal';

interface Layer {
  signal: Signal;
  /** Loudness relative to the other layers, whatever the level of `signal`. */
  levelDb: number;
}

export function mixLayers(layers: readonly Layer[]): Signal {
  const mix = createSilence(layers[0].signal);
  for (const { signal, levelDb } of layers) addToLoop(mix, normalizeLoudness(signal, levelDb));
  return mix;
}
