import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import type { Signal } from './dsp/signal';

const INT16_FULL_SCALE = 32_767;

export function encodeWav({ sampleRateHz, samples }: Signal): Uint8Array {
  const pcmSamples = samples.map((sample) => Math.round(sample * INT16_FULL_SCALE));
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '16', pcmSamples);
  return wav.toBuffer();
}

export function writeWavFile(filePath: string, signal: Signal): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, encodeWav(signal));
}
