import path from 'node:path';

import { ALARM_DEFINITIONS, AMBIENT_DEFINITIONS } from './definitions';
import { createRandom } from './dsp/random';
import { createSilence, type Signal } from './dsp/signal';
import type { SoundDefinition } from './dsp/types';
import { masterAlarmSound, masterAmbientSound } from './mastering';
import { writeWavFile } from './wavFile';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const SEED = 1;
const SILENCE_FORMAT = { sampleRateHz: 8000, durationSec: 10 };

/** Each sound has its own generator, so editing one sound leaves the other files unchanged. */
function renderSound({ sampleRateHz, durationSec, renderLoop }: SoundDefinition): Signal {
  return renderLoop({ sampleRateHz, durationSec, random: createRandom(SEED) });
}

function saveSound(relativePath: string, signal: Signal): void {
  writeWavFile(path.join(OUTPUT_DIRECTORY, relativePath), signal);
  console.log(relativePath);
}

for (const [id, definition] of Object.entries(ALARM_DEFINITIONS)) {
  saveSound(`alarm/${id}.wav`, masterAlarmSound(renderSound(definition)));
}
for (const [id, definition] of Object.entries(AMBIENT_DEFINITIONS)) {
  saveSound(`ambient/${id}.wav`, masterAmbientSound(renderSound(definition)));
}
saveSound('silence.wav', createSilence(SILENCE_FORMAT));
