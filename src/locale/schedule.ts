import type { TravelMode } from '@contracts/travel';
import {
  ALERT_THRESHOLD_MIN,
  RECHECK_INTERVAL_MIN,
  RECHECK_LEAD_HOURS,
} from '~/domain/departure/monitoring';
import type { UnresolvedReason } from '~/domain/departure/planState';
import { quoteTitle } from './format';

export const TRAVEL_MODE_NAMES: Record<TravelMode, string> = {
  transit: '電車',
  car: '車',
  walk: '徒歩',
};

export const UNRESOLVED_TEXT: Record<UnresolvedReason, { title: string; message: string }> = {
  noLocation: { title: '場所を追加', message: '行き先を入れると、出発時刻を計算します。' },
  ambiguous: { title: '候補から場所を選択', message: '場所をひとつに絞れませんでした。' },
  notFound: {
    title: '場所を追加',
    message: 'この場所は見つかりませんでした。駅名や住所で探してください。',
  },
  noHome: { title: '自宅を登録', message: '自宅を登録すると、出発時刻を計算します。' },
  no_route: { title: '経路が見つかりません', message: '移動手段や行き先を変えてみてください。' },
  no_service: { title: 'この時間は電車がありません', message: '車や徒歩に変えてみてください。' },
  signedOut: {
    title: 'ログインして計算',
    message: '移動時間と天気を調べるには、ログインが必要です。',
  },
  unreachable: { title: '接続が必要です', message: 'つながったら、出発時刻を計算します。' },
  pending: { title: '計算しています', message: '移動時間と天気を調べています。' },
};

export const SCHEDULE_TEXT = {
  untitled: '件名のない予定',
  allDay: '終日',
  online: 'オンライン',
  started: '開始済み',
  ended: '終了',
  noEvents: '予定はありません',
  noCalendar: 'カレンダーの予定がここに並びます',
  refresh: '予定を更新',
  leaveBy: (time: string): string => `${time} までに出発`,
  timeUntilDeparture: (duration: string): string => `出発まであと${duration}`,
  departureOverdue: '出発の時刻を過ぎています',
  estimatedTravel: (modeName: string, duration: string): string =>
    `${modeName} ${duration}（目安）`,
  ownTravel: (modeName: string, duration: string): string => `${modeName} ${duration}`,
  approximate: 'おおよそ',
  stale: '未更新',
  monitored: '自動チェック中',
  alerted: (earlierMin: number): string => `${earlierMin}分早まりました`,
  conflict: '前の予定と重なります',
  conflictTitle: '前の予定の途中で出発時刻になります',
  conflictMessage: (title: string, endTime: string): string =>
    `${quoteTitle(title)}は ${endTime} までです。終わってからでは間に合わないおそれがあります。`,
  offline: { title: 'オフラインです', message: '出発時刻は、前回調べたものを表示します。' },
  lookupFailure: {
    title: '最新の情報を取得できていません',
    message: '前回調べた出発時刻を表示しています。',
  },
  noHome: { title: '自宅が登録されていません', message: '現在地や最寄り駅から登録できます。' },
  calendarFailure: {
    title: 'カレンダーを読み込めませんでした',
    message: '前回読み込んだ予定を表示しています。',
  },
  addCommute: 'いつもの通勤・通学を登録',
};

export const PLAN_TEXT = {
  title: '出発プラン',
  destination: '行き先',
  searchDestination: '行き先を探す',
  origin: '出発地',
  previousEventOrigin: (name: string): string => `${name}（前の予定）`,
  automaticOrigin: '自動（自宅または前の予定）',
  mode: '移動手段',
  buffer: '余裕時間',
  monitor: '自動チェック',
  monitorHint: `出発の${RECHECK_LEAD_HOURS}時間前から約${RECHECK_INTERVAL_MIN}分ごとに計算し直し、${ALERT_THRESHOLD_MIN}分以上早まると通知します。`,
  remainingUses: (count: number): string =>
    count > 0 ? `今週はあと${count}件、無料で使えます` : '今週の無料枠は使い切りました',
  monitorNeedsNotifications: '出発が早まっても、お知らせできません。',
  breakdown: '時間の内訳',
  ownTravel: '登録した所要時間',
  stationWalk: '徒歩',
  margin: '場所のずれに備えた余裕',
  weather: (weatherName: string): string => `天気（${weatherName}）`,
  total: '合計',
  trafficIncluded: (duration: string): string => `渋滞や遅れの${duration}を含みます。`,
  checkedAt: (dayAndTime: string): string => `${dayAndTime} に確認`,
  approximateTitle: (name: string): string => `「${name}」はおおよその場所です`,
  approximateMessage: '最寄り駅と駅からの徒歩時間を選ぶと、より正確になります。',
  pickStation: '最寄り駅を選ぶ',
};
