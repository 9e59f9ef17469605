import path from 'node:path';

import { ALARM_DEFINITIONS, AMBIENT_DEFINITIONS } from './definitions';
import { measureLoudnessLufs } from './dsp/loudness';
import { createSilence, type Signal } from './dsp/signal';
import {
  measurePeakDb,
  measureSeamLevelChangeDb,
  measureSeamStepRatio,
  measureSpeakerLoudnessLufs,
} from './measurements';
import { renderAlarmSound, renderAmbientSound } from './renderSound';
import { writeWavFile } from './wavFile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SILENCE_FORMAT = { sampleRateHz: 8000, durationSec: 10 };

function formatLevels(sound: Signal): string {
  const loudnessLufs = measureLoudnessLufs(sound).toFixed(1);
  const speakerLufs = measureSpeakerLoudnessLufs(sound).toFixed(1);
  const peakDb = measurePeakDb(sound).toFixed(1);
  return `${loudnessLufs} LUFS, speaker ${speakerLufs} LUFS, peak ${peakDb} dBFS`;
}

function formatSeam(loop: Signal): string {
  const stepRatio = measureSeamStepRatio(loop).toFixed(1);
  const levelChangeDb = measureSeamLevelChangeDb(loop).toFixed(1);
  return `seam step ${stepRatio}, seam level change ${levelChangeDb} dB`;
}

for (const [id, definition] of Object.entries(ALARM_DEFINITIONS)) {
  const sound = renderAlarmSound(definition);
  writeWavFile(path.join(OUTPUT_DIRECTORY, 'alarm', `${id}.wav`), sound);
  console.log(`${id}: ${formatLevels(sound)}`);
}
for (const [id, definition] of Object.entries(AMBIENT_DEFINITIONS)) {
  const loop = renderAmbientSound(definition);
  writeWavFile(path.join(OUTPUT_DIRECTORY, 'ambient', `${id}.wav`), loop);
  console.log(`${id}: ${formatLevels(loop)}, ${formatSeam(loop)}`);
}
writeWavFile(path.join(OUTPUT_DIRECTORY, 'silence.wav'), createSilence(SILENCE_FORMAT));
