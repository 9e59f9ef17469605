import { readFileSync } from 'node:fs';
import { normalizeLevel } from '@dev/audio/synthesis';
import { resampleAudio } from '@scripts/detector/clips';
import { ALARM_SOUND_IDS, AMBIENT_SOUND_IDS, type SoundId } from '~/domain/sound/catalog';
import {
  buildScene,
  createDetector,
  detectKinds,
  repeatSignal,
  RUSTLE,
  SNORING,
  SPEECH,
  type Cue,
} from './scenes';

const QUIET_ROOM = buildScene([], { trailingSec: 20 });
const loopsByAssetName: Record<string, Float32Array> = {};

const SAMPLE_RATE_OFFSET = 24;
const WAV_HEADER_BYTES = 44;

/** The assets are plain 16-bit mono; decoding them sample by sample takes 10 s under Jest. */
function readAsset(assetName: string) {
  const bytes = readFileSync(`assets/sounds/${assetName}.wav`);
  const samples = new Int16Array(new Uint8Array(bytes).buffer, WAV_HEADER_BYTES);
  return { samples, sampleRate: bytes.readUInt32LE(SAMPLE_RATE_OFFSET) };
}

/** Loops a bundled sound at -40 dBFS, after a start-up latency of 1 s. */
function buildPlaybackCue(assetName: string, durationSec: number): Cue {
  return {
    startSec: 1,
    durationSec,
    levelDbfs: -40,
    synthesizeSound({ sampleRate, levelDbfs }) {
      const loop = (loopsByAssetName[assetName] ??= normalizeLevel(
        resampleAudio(readAsset(assetName), sampleRate),
        levelDbfs,
      ));
      return repeatSignal(loop, durationSec * sampleRate);
    },
  };
}

/** Returns a detector that has adapted to the quiet room before `soundId` starts. */
function createPlayingDetector(soundId: SoundId) {
  const detector = createDetector();
  detector.processInput(QUIET_ROOM);
  detector.setPlaybackSound(soundId);
  return detector;
}

it.each(AMBIENT_SOUND_IDS)('reports nothing for the ambient sound %s', (soundId) => {
  const cues = [buildPlaybackCue(`ambient/${soundId}`, 90)];

  expect(detectKinds(cues, createPlayingDetector(soundId))).toEqual([]);
});

it.each(ALARM_SOUND_IDS)('reports nothing for the alarm sound %s', (soundId) => {
  const cues = [buildPlaybackCue(`alarm/${soundId}`, 60)];

  expect(detectKinds(cues, createPlayingDetector(soundId))).toEqual([]);
});

it.each(AMBIENT_SOUND_IDS)('finds snores 10 dB above %s', (soundId) => {
  const cues = [
    buildPlaybackCue(`ambient/${soundId}`, 45),
    { ...SNORING, startSec: 22, levelDbfs: -30 },
  ];

  expect(detectKinds(cues, createPlayingDetector(soundId))).toEqual(['snore']);
});

it('finds speech that is clearly above an ambient sound', () => {
  const cues = [buildPlaybackCue('ambient/fan', 30), { ...SPEECH, startSec: 22, levelDbfs: -22 }];

  expect(detectKinds(cues, createPlayingDetector('fan'))).toEqual(['talk']);
});

it('finds a faint rustle again after playback stops', () => {
  const detector = createPlayingDetector('fan');
  detector.processInput(buildScene([buildPlaybackCue('ambient/fan', 30)]));
  detector.setPlaybackSound(null);

  expect(detectKinds([{ ...RUSTLE, levelDbfs: -55 }], detector)).toEqual(['movement']);
});
