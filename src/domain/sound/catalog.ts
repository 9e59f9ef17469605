/** An ID is also the base name of the sound's file; Android resources require snake_case. */
export const ALARM_SOUND_IDS = [
  'morning_light',
  'birdsong',
  'marimba',
  'music_box',
  'bright_bell',
] as const;
export type AlarmSoundId = (typeof ALARM_SOUND_IDS)[number];

export const AMBIENT_SOUND_IDS = [
  'rain',
  'waves',
  'brown_noise',
  'stream',
  'wind',
  'campfire',
  'bell_crickets',
  'wind_chimes',
  'night_train',
  'fan',
  'water_harp',
  'distant_thunder',
] as const;
export type AmbientSoundId = (typeof AMBIENT_SOUND_IDS)[number];

export type SoundId = AlarmSoundId | AmbientSoundId;

export const DEFAULT_ALARM_SOUND_ID: AlarmSoundId = 'morning_light';
export const FREE_AMBIENT_SOUND_IDS: readonly AmbientSoundId[] = ['rain', 'waves', 'brown_noise'];

/** Returns the default sound for a stored `soundId` that this release does not have. */
export function resolveAlarmSoundId(soundId: string): AlarmSoundId {
  return ALARM_SOUND_IDS.find((id) => id === soundId) ?? DEFAULT_ALARM_SOUND_ID;
}
