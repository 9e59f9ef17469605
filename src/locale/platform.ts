import type { AlarmSoundId } from '~/domain/sound/catalog';

const ALARM_SOUND_NAMES: Record<AlarmSoundId, string> = {
  morning_light: '朝の光',
  birdsong: '小鳥のさえずり',
  marimba: 'マリンバ',
  music_box: 'オルゴール',
  bright_bell: 'ベル',
};

/** Text that Android shows outside the app. */
export const PLATFORM_TEXT = {
  formatAlarmChannel: (soundId: AlarmSoundId): string =>
    `アラーム（${ALARM_SOUND_NAMES[soundId]}）`,
  reminderChannel: 'リマインダー',
  departureChannel: '出発のお知らせ',
  lockScreenTitle: 'あさよみ',
  lockScreenSubtitle: 'アラームと睡眠の記録のために動作しています',
};
