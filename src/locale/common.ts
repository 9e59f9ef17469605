import type { WeatherCode } from '@contracts/weather';

export const COMMON_TEXT = {
  appName: 'あさよみ',
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',

  closeSheetHint: '前の画面に戻ります',
  done: '完了',
  retry: 'もう一度試す',
  save: '保存',
  loading: '読み込んでいます',
  noRecord: '記録なし',
  noValue: '–',
  noForecast: '予報なし',
  notSet: '未設定',
  increase: (label: string): string => `${label}を増やす`,
  decrease: (label: string): string => `${label}を減らす`,
  weekday: (name: string): string => `${name}曜日`,
  maxLength: (length: number): string => `${length}文字以内で入力してください。`,
  discardTitle: '変更を破棄しますか？',
  discardMessage: '入力した内容はまだ保存されていません。',
  discard: '破棄する',
  keepEditing: '編集を続ける',
  nonMedicalNotice:
    '睡眠に関する表示やアドバイスは、医療上の診断ではありません。気になる症状があるときは、医師などの専門家にご相談ください。',
};

export const TAB_NAMES = {
  Home: '今夜',
  Reports: 'レポート',
  Schedule: '予定',
  Butler: 'バトラー',
  Sounds: 'サウンド',
};

export const WEATHER_NAMES: Record<WeatherCode, string> = {
  clear: '晴れ',
  cloud: 'くもり',
  rain: '雨',
  snow: '雪',
  storm: '荒天',
};
