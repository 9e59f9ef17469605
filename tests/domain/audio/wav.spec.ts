import { WaveFile } from 'wavefile';
import { decodeWav } from '@scripts/detector/decodeWav';
import { encodeWav } from '~/domain/audio/wav';

const AUDIO = { samples: Int16Array.of(0, 8192, -4096, 256), sampleRate: 22_050 };

function buildWav(bitDepth: string, channels: number[][]): WaveFile {
  const wav = new WaveFile();
  wav.fromScratch(channels.length, 22_050, bitDepth, channels);
  return wav;
}

it('encodes a clip as the same bytes as the wavefile library', () => {
  expect([...encodeWav(AUDIO)]).toEqual([...buildWav('16', [[0, 8192, -4096, 256]]).toBuffer()]);
});

it.each([
  ['8', [128, 160, 112, 129]],
  ['16', [0, 8192, -4096, 256]],
  ['24', [0, 2 ** 21, -(2 ** 20), 2 ** 16]],
  ['32', [0, 2 ** 29, -(2 ** 28), 2 ** 24]],
  ['32f', [0, 0.25, -0.125, 2 ** -7]],
  ['64', [0, 0.25, -0.125, 2 ** -7]],
])('decodes bit depth %s', (bitDepth, samples) => {
  expect(decodeWav(buildWav(bitDepth, [samples]).toBuffer())).toEqual(AUDIO);
});

it('averages stereo channels', () => {
  const wav = buildWav('16', [
    [100, 8192, 0, 0],
    [-100, 8192, -8192, 512],
  ]);

  expect(decodeWav(wav.toBuffer())).toEqual(AUDIO);
});

it('decodes floats under an extensible header', () => {
  const samples = [0, 0.25, -0.125, 2 ** -7];
  const wav = buildWav('32f', [samples, samples, samples, samples]);
  Object.assign(wav.fmt, { audioFormat: 0xfffe, subformat: [3, 0x100000, 0xaa000080, 0x719b3800] });

  expect(decodeWav(wav.toBuffer())).toEqual(AUDIO);
});

it('rejects compressed audio', () => {
  const wav = buildWav('16', [[1, 2]]);
  Object.assign(wav.fmt, { audioFormat: 85 });

  expect(() => decodeWav(wav.toBuffer())).toThrow('WAV format code 85 is compressed');
});
