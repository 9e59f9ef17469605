import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { measureLoudnessLufs } from '@scripts/sounds/dsp/loudness';
import {
  measurePeakDb,
  measureSeamLevelChangeDb,
  measureSeamStepRatio,
  measureSpeakerLoudnessLufs,
} from '@scripts/sounds/measurements';
import { readWavFile } from '@scripts/sounds/wavFile';
import { ALARM_SOUND_IDS, AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

const SOUND_DIRECTORY = path.join(__dirname, '../../assets/sounds');

describe.each(ALARM_SOUND_IDS)('alarm sound %s', (id) => {
  const sound = readWavFile(path.join(SOUND_DIRECTORY, 'alarm', `${id}.wav`));

  it('is shorter than the 30 s limit of an iOS notification sound', () => {
    expect(sound.durationSec).toBeLessThan(30);
  });

  it('is louder than -12 LUFS in the range of a phone speaker', () => {
    expect(measureSpeakerLoudnessLufs(sound)).toBeGreaterThan(-12);
  });

  it('peaks below -1 dBFS', () => {
    expect(measurePeakDb(sound)).toBeLessThan(-1);
  });

  it('is at zero on both sides of the seam', () => {
    expect([sound.samples.at(-1), sound.samples[0]]).toEqual([0, 0]);
  });
});

describe.each(AMBIENT_SOUND_IDS)('ambient sound %s', (id) => {
  const loop = readWavFile(path.join(SOUND_DIRECTORY, 'ambient', `${id}.wav`));

  it('lasts at least 30 s', () => {
    expect(loop.durationSec).toBeGreaterThanOrEqual(30);
  });

  it('is within 0.25 LU of the common loudness, -23 LUFS', () => {
    expect(Math.abs(measureLoudnessLufs(loop) + 23)).toBeLessThan(0.25);
  });

  it('is louder than -28 LUFS in the range of a phone speaker', () => {
    expect(measureSpeakerLoudnessLufs(loop)).toBeGreaterThan(-28);
  });

  it('peaks below -3 dBFS', () => {
    expect(measurePeakDb(loop)).toBeLessThan(-3);
  });

  it('has no click at the seam', () => {
    // Continuous Gaussian noise has steps of up to about 4 times its RMS step.
    expect(measureSeamStepRatio(loop)).toBeLessThan(4);
  });

  it('keeps its level across the seam', () => {
    expect(measureSeamLevelChangeDb(loop)).toBeLessThan(3);
  });
});

describe('sound directory', () => {
  it('holds less than 25 MB', () => {
    const totalBytes = readdirSync(SOUND_DIRECTORY, { recursive: true, encoding: 'utf8' })
      .map((relativePath) => statSync(path.join(SOUND_DIRECTORY, relativePath)))
      .filter((stats) => stats.isFile())
      .reduce((sum, stats) => sum + stats.size, 0);

    expect(totalBytes).toBeLessThan(25_000_000);
  });

  it('has only zero samples in silence.wav', () => {
    const { samples } = readWavFile(path.join(SOUND_DIRECTORY, 'silence.wav'));

    expect(new Set(samples)).toEqual(new Set([0]));
  });
});
