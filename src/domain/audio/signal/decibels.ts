import type { PcmBuffer } from '~/domain/audio/types';

const { log10 } = Math;

const FULL_SCALE = 32_768;
/** Skipping samples aliases the spectrum but preserves its power, so a level needs no filter. */
const LEVEL_SAMPLE_RATE = 16_000;

export function convertPowerToDb(power: number): number {
  return 10 * log10(power);
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

/** Returns the RMS level, or -Infinity for digital silence. */
export function measureLevelDbfs({ samples, sampleRate }: PcmBuffer): number {
  const stride = Math.ceil(sampleRate / LEVEL_SAMPLE_RATE);
  let energy = 0;
  for (let index = 0, length = samples.length; index < length; index += stride) {
    const sample = samples[index];
    energy += sample * sample;
  }
  if (energy === 0) return -Infinity;
  return convertPowerToDb(energy / Math.ceil(samples.length / stride) / FULL_SCALE ** 2);
}
