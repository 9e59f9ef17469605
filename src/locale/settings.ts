import { BEDTIME_REMINDER_LEAD_MIN } from '~/domain/alarm/alarm';
import { DEPARTURE_REMINDER_LEAD_MIN } from '~/domain/departure/monitoring';
import { CLIP_RETENTION_DAYS } from '~/domain/sleep/clips';
import { formatDuration } from './format';

export const SETTINGS_TEXT = {
  title: '設定',
  sleepSection: '睡眠',
  sleepGoal: '目標の睡眠時間',
  bedtimeReminderHint: `アラームの${formatDuration(BEDTIME_REMINDER_LEAD_MIN)}前にお知らせします`,
  bedtimeReminderNeedsAlarm: 'アラームを追加すると使えます',
  keepClips: '録音を残す',
  keepClipsHint: `いびきや寝言などの短い録音を、端末に${CLIP_RETENTION_DAYS}日間保存します`,
  departureSection: '出発',
  calendars: 'カレンダー',
  calendarCount: (selectedCount: number): string => `${selectedCount}件を表示`,
  calendarsHint: 'オンにしたカレンダーの、今日と明日の予定を表示します。',
  noCalendars: {
    title: 'カレンダーが見つかりません',
    message: '端末の設定で、カレンダーのアカウントを追加してください。',
  },
  defaultBuffer: '標準の余裕時間',
  preparation: '朝の支度',
  departureReminder: '出発のお知らせ',
  departureReminderHint: `出発の${DEPARTURE_REMINDER_LEAD_MIN}分前に通知します`,
  aboutSection: 'このアプリについて',
  version: 'バージョン',
};
