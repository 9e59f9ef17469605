import { synthesizeRoomNoise, type SignalOptions } from '@dev/audio/signals';
import { normalizeLevel } from '@dev/audio/synthesis';
import {
  analyzeScene,
  BREATH,
  buildScene,
  createDetector,
  detectKinds,
  KNOCK,
  repeatCue,
  RUSTLE,
  SINGLE_SNORE,
  SNORING,
  SPEECH,
  type Cue,
} from './scenes';

const AIR_CONDITIONER: Cue = {
  synthesizeSound: synthesizeRoomNoise,
  startSec: 40,
  durationSec: 60,
};

function synthesizeBeep({ sampleRate, durationSec, levelDbfs }: SignalOptions): Float32Array {
  const signal = new Float32Array(sampleRate * durationSec).map((_, index) =>
    Math.sin((2 * Math.PI * 700 * index) / sampleRate),
  );
  return normalizeLevel(signal, levelDbfs);
}

describe('snoring', () => {
  it('merges periodic snores into one episode', () => {
    expect(analyzeScene(buildScene([SNORING]))).toMatchObject([
      { kind: 'snore', startSec: expect.closeTo(4, 0), durationSec: expect.closeTo(17, 0) },
    ]);
  });

  it('reports a growing episode again from its third snore on', () => {
    const { sounds } = createDetector().processInput(buildScene([SNORING]));

    expect(sounds.map((sound) => Math.round(sound.durationSec))).toEqual([9, 13, 17]);
  });

  it('finds snores 10 dB above the room', () => {
    expect(detectKinds([{ ...SNORING, levelDbfs: -50 }])).toEqual(['snore']);
  });

  it.each([
    ['two snores', [4, 8]],
    ['three snores in more than 30 s', [4, 13, 35]],
    ['three snores without a rhythm', [4, 7, 22]],
  ])('ignores %s', (_, startsSec) => {
    expect(detectKinds(repeatCue(SINGLE_SNORE, startsSec))).toEqual([]);
  });

  it('continues an episode across a pause of 20 s', () => {
    expect(analyzeScene(buildScene(repeatCue(SINGLE_SNORE, [4, 8, 12, 33])))).toMatchObject([
      { durationSec: expect.closeTo(30, 0) },
    ]);
  });

  it('starts a new episode after a pause of more than 30 s', () => {
    expect(detectKinds(repeatCue(SINGLE_SNORE, [4, 8, 12, 46, 50, 54]))).toEqual([
      'snore',
      'snore',
    ]);
  });

  it('reports nothing for loud breathing', () => {
    expect(detectKinds(repeatCue(BREATH, [4, 8, 12, 16, 20]))).toEqual([]);
  });
});

describe('talk', () => {
  it('reports 3 s of speech', () => {
    expect(analyzeScene(buildScene([SPEECH]))).toMatchObject([
      { kind: 'talk', startSec: expect.closeTo(4, 0), durationSec: expect.closeTo(3, 0) },
    ]);
  });

  it('reports a long sentence once', () => {
    expect(detectKinds([{ ...SPEECH, durationSec: 12.5 }])).toEqual(['talk']);
  });

  it('requires more than 1 s of speech', () => {
    expect(detectKinds([{ ...SPEECH, durationSec: 0.8 }])).not.toContain('talk');
  });
});

describe('movement', () => {
  it('reports each of several rustles 8 s apart', () => {
    expect(detectKinds(repeatCue(RUSTLE, [4, 12, 20]))).toEqual([
      'movement',
      'movement',
      'movement',
    ]);
  });

  it('reports a rustle within 4 s of its end', () => {
    const { sounds } = createDetector().processInput(buildScene([RUSTLE]));

    expect(sounds).toMatchObject([{ kind: 'movement' }]);
  });

  it('merges the rustles of one turn', () => {
    expect(detectKinds(repeatCue(RUSTLE, [4, 6.5]))).toEqual(['movement']);
  });

  it('reports a slow turn of 8 s in full', () => {
    expect(analyzeScene(buildScene([{ ...RUSTLE, durationSec: 8 }]))).toMatchObject([
      { kind: 'movement', durationSec: expect.closeTo(8, 0) },
    ]);
  });

  it('finds a rustle between two snores', () => {
    expect(detectKinds([SNORING, { ...RUSTLE, startSec: 13.8 }])).toEqual(['snore', 'movement']);
  });
});

describe('noise', () => {
  it('reports a knock', () => {
    expect(detectKinds([KNOCK])).toEqual(['noise']);
  });

  it('ignores a knock less than 15 dB above the baseline', () => {
    expect(detectKinds([{ ...KNOCK, levelDbfs: -54 }])).toEqual([]);
  });

  it('does not take periodic knocks for snores', () => {
    expect(detectKinds(repeatCue(KNOCK, [4, 8, 12]))).toEqual(['noise', 'noise', 'noise']);
  });

  it('reports a beep in the voice band as noise at its level', () => {
    const scene = buildScene([{ synthesizeSound: synthesizeBeep, startSec: 4, durationSec: 2 }]);

    expect(analyzeScene(scene)).toMatchObject([{ kind: 'noise', peakDb: expect.closeTo(55, 0) }]);
  });

  it('reports the start of a loud air conditioner once', () => {
    expect(detectKinds([AIR_CONDITIONER])).toEqual(['noise']);
  });

  it('does not take a hiss that swells for 20 s for movement', () => {
    const hiss = { ...RUSTLE, startSec: 40, durationSec: 40, levelDbfs: -20 };

    expect(detectKinds([hiss])).toEqual(['noise']);
  });

  it('ignores the start of a quiet air conditioner', () => {
    expect(detectKinds([{ ...AIR_CONDITIONER, levelDbfs: -52 }])).toEqual([]);
  });

  it('finds snores over a running air conditioner', () => {
    expect(
      detectKinds([
        { ...AIR_CONDITIONER, levelDbfs: -52 },
        { ...SNORING, startSec: 70 },
      ]),
    ).toEqual(['snore']);
  });
});
