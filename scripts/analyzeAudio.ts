// Usage: npm run analyze:audio -- [--playback SOUND_ID] FILE.wav...
// Runs the app's detector on each file and prints one JSON line per file.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '@server/getErrorMessage';
import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { DetectedSound } from '~/domain/audio/types';
import { ALARM_SOUND_IDS, AMBIENT_SOUND_IDS, type SoundId } from '~/domain/sound/catalog';
import { decodeWav } from './detector/decodeWav';
import { detectSounds, LEVEL_OFFSET_DB, splitIntoBuffers } from './detector/detectSounds';

function parseSoundId(text: string): SoundId {
  const soundIds = [...AMBIENT_SOUND_IDS, ...ALARM_SOUND_IDS];
  const soundId = soundIds.find((id) => id === text);
  if (soundId) return soundId;
  throw new RangeError(`--playback must be one of ${soundIds.join(', ')}, received ${text}`);
}

function analyzeFile(filePath: string, playbackSoundId: SoundId | null): DetectedSound[] {
  // npm runs scripts in the package root and puts the caller's directory in INIT_CWD.
  const audio = decodeWav(readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath)));
  const detector = createSoundDetector({ levelOffsetDb: LEVEL_OFFSET_DB });
  detector.setPlaybackSound(playbackSoundId);
  return detectSounds(detector, splitIntoBuffers(audio));
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function analyzeArguments(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { playback: { type: 'string' } },
  });
  if (positionals.length === 0) throw new Error('Expected at least one FILE.wav argument');
  const playbackSoundId = values.playback === undefined ? null : parseSoundId(values.playback);
  for (const file of positionals) {
    try {
      const events = analyzeFile(file, playbackSoundId);
      console.log(JSON.stringify({ file, events }, roundNumber));
    } catch (error) {
      reportFailure(`${file}: not a readable WAV file: ${getErrorMessage(error)}`);
    }
  }
}

try {
  analyzeArguments();
} catch (error) {
  reportFailure(getErrorMessage(error));
}
