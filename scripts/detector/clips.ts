import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { createResampler } from '~/domain/audio/signal/resampler';
import type { PcmBuffer } from '~/domain/audio/types';
import { decodeWav } from './decodeWav';

const rowSchema = z.object({
  file: z.string(),
  label: z.enum(['snore', 'breathing', 'talk', 'movement', 'noise']),
  /** Clips of one recording, speaker or collection share a source. */
  source: z.string(),
});

export interface Clip extends z.infer<typeof rowSchema> {
  audio: PcmBuffer;
}

/** Reads the clips that `labels.csv` in `directory` lists. */
export function readClips(directory: string): Clip[] {
  const rows = parse(readFileSync(join(directory, 'labels.csv')), {
    columns: true,
    bom: true,
    skipEmptyLines: true,
  });
  return z
    .array(rowSchema)
    .parse(rows)
    .map((row) => ({ ...row, audio: decodeWav(readFileSync(join(directory, row.file))) }));
}

/** The result keeps the scale of 16-bit samples. */
export function resampleAudio(audio: PcmBuffer, outputRate: number): Float32Array {
  const { samples, sampleRate } = audio;
  if (sampleRate === outputRate) return new Float32Array(samples);
  const resampler = createResampler(sampleRate, outputRate);
  const usableLength = samples.length - resampler.getInputLength(1);
  const outputLength = Math.floor((usableLength * outputRate) / sampleRate);
  return new Float32Array(resampler.resampleBlock(samples, outputLength));
}
