import type { AlarmSoundId } from '~/domain/sound/catalog';
import { SOUND_NAMES } from './sounds';

/** Text that Android shows outside the app. */
export const PLATFORM_TEXT = {
  formatAlarmChannel: (soundId: AlarmSoundId): string => `アラーム（${SOUND_NAMES[soundId]}）`,
  reminderChannel: 'リマインダー',
  departureChannel: '出発のお知らせ',
  lockScreenTitle: 'あさよみ',
  lockScreenSubtitle: 'アラームと睡眠の記録のために動作しています',
};
