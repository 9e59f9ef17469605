import { convertToPcm, synthesizeRoomNoise } from '@dev/audio/signals';
import { detectSounds, splitIntoBuffers } from '@scripts/detector/detectSounds';
import type { MeterReading } from '~/domain/audio/types';
import { analyzeScene, buildScene, createDetector, KNOCK, RUSTLE, SNORING, SPEECH } from './scenes';

const EVERY_KIND = [
  KNOCK,
  { ...SPEECH, startSec: 8 },
  { ...RUSTLE, startSec: 14 },
  { ...SNORING, startSec: 18, durationSec: 10 },
];
const EXPECTED_SOUNDS = [
  { kind: 'noise', startSec: expect.closeTo(4, 0) },
  { kind: 'talk', startSec: expect.closeTo(8, 0) },
  { kind: 'movement', startSec: expect.closeTo(14, 0) },
  { kind: 'snore', startSec: expect.closeTo(18, 0) },
];

function buildReadings(levelDbfs: number, durationSec: number): MeterReading[] {
  return Array.from({ length: durationSec * 4 }, () => ({ levelDbfs, durationSec: 0.25 }));
}

describe('PCM input', () => {
  it.each([16_000, 44_100, 48_000])('finds the same sounds at %i Hz', (sampleRate) => {
    expect(analyzeScene(buildScene(EVERY_KIND, { sampleRate }))).toMatchObject(EXPECTED_SOUNDS);
  });

  it.each([-20, 20])('finds the same sounds with %i dB of gain', (gainDb) => {
    expect(analyzeScene(buildScene(EVERY_KIND, { gainDb }))).toMatchObject(EXPECTED_SOUNDS);
  });

  it.each([0.0071, 1, 60])('gives identical sounds for buffers of %d s', (bufferSec) => {
    const scene = buildScene(EVERY_KIND);

    expect(detectSounds(createDetector(), splitIntoBuffers(scene, bufferSec))).toEqual(
      analyzeScene(scene),
    );
  });

  it('keeps time across a change of sample rate', () => {
    const inputs = [buildScene([SPEECH]), buildScene([RUSTLE], { sampleRate: 48_000 })];

    expect(detectSounds(createDetector(), inputs)).toMatchObject([
      { kind: 'talk', startSec: expect.closeTo(4, 0) },
      { kind: 'movement', startSec: expect.closeTo(15, 0) },
    ]);
  });

  it('reports nothing for steady room noise', () => {
    const sampleRate = 16_000;
    const noise = synthesizeRoomNoise({ sampleRate, durationSec: 120, levelDbfs: -45, seed: 1 });

    expect(analyzeScene({ samples: convertToPcm(noise), sampleRate })).toEqual([]);
  });

  it('does not take the end of digital silence for a sound', () => {
    const silence = { samples: new Int16Array(60 * 16_000), sampleRate: 16_000 };
    const inputs = [buildScene([SPEECH]), silence, buildScene([RUSTLE])];

    expect(detectSounds(createDetector(), inputs)).toMatchObject([
      { kind: 'talk' },
      { kind: 'movement' },
    ]);
  });

  it('flushes a sound that the end of the input cuts off', () => {
    const { samples, sampleRate } = buildScene([SPEECH]);
    const detector = createDetector();
    detector.processInput({ samples: samples.subarray(0, 6.5 * sampleRate), sampleRate });

    expect(detector.flushSounds()).toMatchObject([{ kind: 'talk' }]);
  });

  it('returns the RMS level plus the offset', () => {
    const samples = Int16Array.of(3277, -3277, 3277, -3277);

    expect(createDetector().processInput({ samples, sampleRate: 16_000 }).levelDb).toBeCloseTo(70);
  });

  it('returns no level for digital silence', () => {
    const silence = { samples: new Int16Array(4800), sampleRate: 48_000 };

    expect(createDetector().processInput(silence)).toEqual({
      levelDb: null,
      durationSec: 0.1,
      sounds: [],
    });
  });

  it('rejects an invalid sample rate', () => {
    expect(() =>
      createDetector().processInput({ samples: new Int16Array(1), sampleRate: 0 }),
    ).toThrow('sampleRate must be 4000 to 384000 Hz, received 0');
  });
});

describe('meter readings', () => {
  it('reports a level 15 dB above the baseline as noise', () => {
    const readings = [...buildReadings(-60, 10), ...buildReadings(-45, 1)];

    expect(detectSounds(createDetector(), readings)).toEqual([
      { kind: 'noise', startSec: 10, durationSec: 1, peakDb: 45 },
    ]);
  });

  it('ignores a level 14 dB above the baseline', () => {
    const readings = [...buildReadings(-60, 10), ...buildReadings(-46, 1)];

    expect(detectSounds(createDetector(), readings)).toEqual([]);
  });

  it('reports a lasting rise once', () => {
    const readings = [...buildReadings(-60, 600), ...buildReadings(-40, 600)];

    expect(detectSounds(createDetector(), readings)).toHaveLength(1);
  });

  it('ignores the start of playback', () => {
    const detector = createDetector();
    buildReadings(-60, 60).forEach(detector.processInput);
    detector.setPlaybackSound('rain');

    expect(detectSounds(detector, buildReadings(-35, 60))).toEqual([]);
  });
});

describe('readClip', () => {
  it('returns the input from 0.25 s before a sound to 0.25 s after it', () => {
    const scene = buildScene([{ ...SPEECH, startSec: 39 }]);
    const detector = createDetector();
    detector.processInput(scene);

    const clip = detector.readClip({ kind: 'talk', startSec: 39.75, durationSec: 0.5, peakDb: 55 });

    expect(clip).toEqual({ samples: scene.samples.slice(632_000, 648_000), sampleRate: 16_000 });
  });

  it('limits a clip to 10 s', () => {
    const detector = createDetector();
    const { sounds } = detector.processInput(buildScene([{ ...SPEECH, durationSec: 12 }]));

    expect(detector.readClip(sounds[0])?.samples.length).toBe(160_000);
  });

  it('returns null for a sound from meter readings', () => {
    const detector = createDetector();
    const [sound] = detectSounds(detector, [...buildReadings(-60, 10), ...buildReadings(-30, 1)]);

    expect(detector.readClip(sound)).toBeNull();
  });
});
