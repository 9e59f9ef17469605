import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import type { Signal } from './dsp/signal';

const INT16_FULL_SCALE = 32_767;

interface FormatChunk {
  numChannels: number;
  sampleRate: number;
}

export function writeWavFile(filePath: string, { sampleRateHz, samples }: Signal): void {
  const pcmSamples = samples.map((sample) => Math.round(sample * INT16_FULL_SCALE));
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '16', pcmSamples);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, wav.toBuffer());
}

export function readWavFile(filePath: string): Signal {
  const wav = new WaveFile(readFileSync(filePath));
  const { numChannels, sampleRate } = wav.fmt as FormatChunk;
  if (numChannels !== 1 || wav.bitDepth !== '16') {
    throw new Error(
      `${filePath} must be mono 16-bit PCM, got ${numChannels} channels of bit depth ${wav.bitDepth}`,
    );
  }
  const samples = wav.getSamples().map((sample) => sample / INT16_FULL_SCALE);
  return { sampleRateHz: sampleRate, durationSec: samples.length / sampleRate, samples };
}
