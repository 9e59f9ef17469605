import birdsong from '@assets/sounds/alarm/birdsong.wav';
import brightBell from '@assets/sounds/alarm/bright_bell.wav';
import marimba from '@assets/sounds/alarm/marimba.wav';
import morningLight from '@assets/sounds/alarm/morning_light.wav';
import musicBox from '@assets/sounds/alarm/music_box.wav';
import bellCrickets from '@assets/sounds/ambient/bell_crickets.wav';
import brownNoise from '@assets/sounds/ambient/brown_noise.wav';
import campfire from '@assets/sounds/ambient/campfire.wav';
import distantThunder from '@assets/sounds/ambient/distant_thunder.wav';
import fan from '@assets/sounds/ambient/fan.wav';
import nightTrain from '@assets/sounds/ambient/night_train.wav';
import rain from '@assets/sounds/ambient/rain.wav';
import stream from '@assets/sounds/ambient/stream.wav';
import waterHarp from '@assets/sounds/ambient/water_harp.wav';
import waves from '@assets/sounds/ambient/waves.wav';
import wind from '@assets/sounds/ambient/wind.wav';
import windChimes from '@assets/sounds/ambient/wind_chimes.wav';
import silence from '@assets/sounds/silence.wav';
import type { SoundId } from '~/domain/sound/catalog';

export const SOUND_ASSETS: Record<SoundId, number> = {
  morning_light: morningLight,
  birdsong,
  marimba,
  music_box: musicBox,
  bright_bell: brightBell,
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

/** Played in a loop all night, because the OS suspends an app whose audio session is idle. */
export const SILENCE_ASSET: number = silence;
