import type { PcmBuffer } from './types';

const HEADER_BYTES = 44;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const LINEAR_PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_BYTES = Int16Array.BYTES_PER_ELEMENT;

/**
 * Returns `clip` as a WAV file. The samples are copied as one block, because WAV and every
 * supported CPU are little-endian; a per-sample encoder would block Hermes' thread.
 */
export function encodeWav({ samples, sampleRate }: PcmBuffer): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - CHUNK_HEADER_BYTES, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, FORMAT_CHUNK_BYTES, true);
  header.setUint16(20, LINEAR_PCM_FORMAT, true);
  header.setUint16(22, CHANNEL_COUNT, true);
  header.setUint32(24, sampleRate, true);
  header.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  header.setUint16(32, SAMPLE_BYTES, true);
  header.setUint16(34, SAMPLE_BYTES * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  bytes.set(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength), HEADER_BYTES);
  return bytes;
}
