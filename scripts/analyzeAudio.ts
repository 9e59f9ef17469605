// Usage: npm run analyze:audio -- [--playback SOUND_ID] FILE.wav...
// Runs the app's detector on each file and prints one JSON line per file.
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { getErrorMessage } from '@server/getErrorMessage';
import { createSoundDetector } from '~/domain/audio/soundDetector';
import type { DetectedSound } from '~/domain/audio/types';
import { ALARM_SOUND_IDS, AMBIENT_SOUND_IDS, type SoundId } from '~/domain/sound/catalog';
import { reportFailure, resolveArgumentPath } from './commandLine';
import { decodeWav } from './detector/decodeWav';
import { detectSounds, LEVEL_OFFSET_DB, splitIntoBuffers } from './detector/detectSounds';

function parseSoundId(text: string): SoundId {
  const soundIds = [...AMBIENT_SOUND_IDS, ...ALARM_SOUND_IDS];
  const soundId = soundIds.find((id) => id === text);
  if (soundId) return soundId;
  throw new RangeError(`--playback must be one of ${soundIds.join(', ')}, received ${text}`);
}

function analyzeFile(filePath: string, playbackSoundId: SoundId | null): DetectedSound[] {
  const audio = decodeWav(readFileSync(resolveArgumentPath(filePath)));
  const detector = createSoundDetector({ levelOffsetDb: LEVEL_OFFSET_DB });
  detector.setPlaybackSound(playbackSoundId);
  return detectSounds(detector, splitIntoBuffers(audio));
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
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
