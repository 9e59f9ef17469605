import type { AlarmSoundId, AmbientSoundId } from '~/domain/sound/catalog';

import { birdsong } from './alarm/birdsong';
import { brightBell } from './alarm/brightBell';
import { marimba } from './alarm/marimba';
import { morningLight } from './alarm/morningLight';
import { musicBox } from './alarm/musicBox';
import { bellCrickets } from './ambient/bellCrickets';
import { brownNoise } from './ambient/brownNoise';
import { campfire } from './ambient/campfire';
import { distantThunder } from './ambient/distantThunder';
import { fan } from './ambient/fan';
import { nightTrain } from './ambient/nightTrain';
import { rain } from './ambient/rain';
import { stream } from './ambient/stream';
import { waterHarp } from './ambient/waterHarp';
import { waves } from './ambient/waves';
import { wind } from './ambient/wind';
import { windChimes } from './ambient/windChimes';
import type { SoundDefinition } from './dsp/types';

export const ALARM_DEFINITIONS: Record<AlarmSoundId, SoundDefinition> = {
  morning_light: morningLight,
  birdsong,
  marimba,
  music_box: musicBox,
  bright_bell: brightBell,
};

export const AMBIENT_DEFINITIONS: Record<AmbientSoundId, SoundDefinition> = {
  rain,
  waves,
  brown_noise: brownNoise,
  stream,
  wind,
  campfire,
  bell_crickets: bellCrickets,
  wind_chimes: windChimes,
  night_train: nightTrain,
  fan,
  water_harp: waterHarp,
  distant_thunder: distantThunder,
};
