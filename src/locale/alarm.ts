import type { DelayReason } from '~/domain/alarm/alarm';
import { quoteTitle } from './format';

const DELAY_REASON_NAMES: Record<DelayReason, string> = {
  rain: '雨の予報',
  snow: '雪の予報',
  storm: '荒天の予報',
  traffic: '渋滞や遅れ',
};

export const ALARM_TEXT = {
  listTitle: 'アラーム',
  showAll: 'アラーム一覧',
  next: '次のアラーム',
  none: 'アラームなし',
  noneHint: '起きたい時刻を決めましょう。',
  allOffHint: 'すべてオフになっています。',
  add: 'アラームを追加',
  edit: 'アラームを編集',
  shortLabels: { add: '追加', edit: '編集', showAll: '一覧を見る' },
  delete: 'アラームを削除',
  deleteConfirmation: {
    title: 'このアラームを削除しますか？',
    message: '予約済みの通知も取り消します。',
    confirmLabel: '削除する',
  },
  limitReached: (count: number): string => `アラームは${count}件まで登録できます。`,
  timeUntilRing: (duration: string): string => `あと${duration}`,
  ringsBetween: (startTime: string, endTime: string): string =>
    `${startTime}〜${endTime} に起こします`,
  ringsAt: (time: string): string => `${time} ちょうどに起こします`,
  nextRing: (dayAndTime: string): string => `次は ${dayAndTime}`,
  switchLabel: (time: string): string => `${time} のアラーム`,
  off: 'オフ',
  skipNext: '次回をスキップ',
  skipped: (date: string): string => `${date}はスキップします`,
  restore: '元に戻す',
  moved: (duration: string, reason: DelayReason | null): string =>
    reason
      ? `${DELAY_REASON_NAMES[reason]}のため、${duration}早めました`
      : `予定に合わせて${duration}早めました`,
  targetTime: '起きる時刻',
  enabled: 'アラームを鳴らす',
  label: 'ラベル',
  labelPlaceholder: '例：仕事の日',
  window: 'めざめの幅',
  windowOption: (windowMin: number): string => (windowMin === 0 ? 'なし' : `${windowMin}分`),
  windowHint: '「おやすみ」で記録している間は、この幅の中で眠りが浅いときに鳴らします。',
  repeat: (days: string): string => `くり返し：${days}`,
  skipsHolidays: '祝日は鳴らさない',
  exceptHolidays: '祝日を除く',
  sound: 'アラーム音',
  volume: 'アラームの音量',
  vibrates: 'バイブレーション',
  bedtimeReminder: '就寝リマインダー',
  bedtimeReminderAt: (time: string): string => `${time} に、寝る時間をお知らせします`,
  followsSchedule: '予定に合わせて早める',
  followsScheduleHint: (maxMin: number): string =>
    `夜のうちに雪や渋滞がわかり、出発に間に合わないときは、最大${maxMin}分早く鳴らします`,
  tooLateTitle: 'このアラームでは間に合いません',
  tooLateMessage: (title: string, leaveBy: string, preparation: string): string =>
    `${quoteTitle(title)}には ${leaveBy} までに出発する必要があり、支度の${preparation}がとれません。`,
  moveOnce: (time: string): string => `今回だけ ${time} に早める`,
  missedTitle: (time: string): string => `${time} のアラームに応答がありませんでした`,
  missedMessage: 'くり返し鳴らしたあと、自動で止めました。',
};
