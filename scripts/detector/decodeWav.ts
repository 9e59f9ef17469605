import { WaveFile } from 'wavefile';
import { convertToPcm } from '@dev/audio/signals';
import type { PcmBuffer } from '~/domain/audio/types';

const FORMAT_CODES = { integer: 1, float: 3, aLaw: 6, muLaw: 7 };
const EXTENSIBLE_FORMAT_CODE = 0xfffe;

interface FormatChunk {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

function parseLinearWav(bytes: Uint8Array): WaveFile {
  const wav = new WaveFile(bytes);
  const format = wav.fmt as FormatChunk;
  if (format.audioFormat === EXTENSIBLE_FORMAT_CODE) {
    // wavefile ignores the subformat, and would read floats as integers.
    format.audioFormat = format.subformat[0];
    wav.fromBuffer(wav.toBuffer());
  }
  const { audioFormat } = wav.fmt as FormatChunk;
  if (!Object.values(FORMAT_CODES).includes(audioFormat)) {
    throw new Error(`WAV format code ${audioFormat} is compressed; save the file as PCM`);
  }
  if (audioFormat === FORMAT_CODES.aLaw) wav.fromALaw();
  if (audioFormat === FORMAT_CODES.muLaw) wav.fromMuLaw();
  return wav;
}

/** Returns the mean of a WAV file's channels as 16-bit PCM, at the file's sample rate. */
export function decodeWav(bytes: Uint8Array): PcmBuffer {
  const wav = parseLinearWav(bytes);
  const { audioFormat, bitsPerSample, numChannels, sampleRate } = wav.fmt as FormatChunk;
  if (numChannels === 0) throw new Error('The fmt chunk declares 0 channels');
  const interleaved = wav.getSamples(true, Float32Array);
  if (interleaved.length === 0) throw new Error('The data chunk holds no samples');
  const fullScale = audioFormat === FORMAT_CODES.float ? 1 : 2 ** (bitsPerSample - 1);
  const unsignedOffset = bitsPerSample === 8 ? fullScale : 0;
  const signal = new Float32Array(Math.floor(interleaved.length / numChannels));
  for (let index = 0; index < signal.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < numChannels; channel++) {
      sum += interleaved[index * numChannels + channel];
    }
    signal[index] = (sum / numChannels - unsignedOffset) / fullScale;
  }
  return { samples: convertToPcm(signal), sampleRate };
}
