import type { SoundKind } from '~/domain/audio/types';
import {
  MIN_SCORED_DURATION_MIN,
  type ScoreBreakdown,
  type UnscoredReason,
} from '~/domain/sleep/score';
import type { SleepStage } from '~/domain/sleep/stages';

export const SOUND_KIND_NAMES: Record<SoundKind, string> = {
  snore: 'いびき',
  talk: '寝言',
  noise: '物音',
  movement: '寝返り',
};

export const STAGE_NAMES: Record<SleepStage, string> = {
  awake: '覚醒',
  light: '浅い',
  deep: '深い',
};

export const SCORE_PART_NAMES: Record<keyof ScoreBreakdown, string> = {
  duration: '睡眠時間',
  deepSleep: '深い眠り',
  wakeups: '途中の目覚め',
  latency: '寝つくまで',
};

export const UNSCORED_TEXT: Record<UnscoredReason, { title: string; message: string }> = {
  tooShort: {
    title: '短すぎます',
    message: `${MIN_SCORED_DURATION_MIN}分未満の睡眠には、スコアをつけません。`,
  },
  lowCoverage: {
    title: '記録不足',
    message: 'マイクの音が届いた時間が半分に満たないため、スコアをつけていません。',
  },
};

export const REPORT_TEXT = {
  views: { list: '記録', week: '週', month: '月' },
  viewLabel: 'レポートの表示',
  empty: {
    title: 'まだレポートがありません',
    message: '「今夜」の「おやすみ」から眠ると、翌朝ここにレポートが届きます。',
  },
  deleted: {
    title: 'このレポートは削除されました',
    message: 'ほかの夜の記録は「レポート」から見られます。',
  },
  goToTonight: '「今夜」を開く',

  estimatedScore: '睡眠スコア（推定）',
  pointUnit: '点',
  points: (score: number): string => `${Math.round(score)}点`,
  partPoints: (points: number, maxPoints: number): string =>
    `${Number(points.toFixed(1))} / ${maxPoints}`,
  count: (count: number): string => `${count}回`,
  undetermined: '判定できません',
  interrupted: '中断',
  interruption: {
    title: '記録が途中で止まりました',
    message: 'アプリが終了したため、そこまでの記録でレポートを作りました。',
  },
  chartTitle: '一晩の音と眠り（推定）',
  chartHint: 'グラフをなぞると、その時刻の様子がわかります。',
  clipMarkerHint: '輪のついた印をタップすると、録音を再生します。',
  chartSummary: (summary: string): string => `一晩のグラフ。${summary}`,
  stageReadout: (stageName: string): string => `眠り：${stageName}`,
  missingRecording: {
    title: 'この夜のグラフは読み込めません',
    message: 'スコアと睡眠時間は残っています。',
  },
  clips: '録音',
  noClips: (retentionDays: number): string =>
    `この夜の録音はありません。録音は${retentionDays}日たつと削除されます。`,
  clipsDisabled: (retentionDays: number): string =>
    `録音はありません。設定の「録音を残す」をオンにすると、${retentionDays}日間聞き返せます。`,
  showAllClips: (clipCount: number): string => `${clipCount}件すべて表示`,
  playClip: (name: string): string => `${name}の録音を再生`,
  stopClip: (name: string): string => `${name}の録音を止める`,
  delete: 'レポートを削除',
  deleteConfirmation: {
    title: 'このレポートを削除しますか？',
    message: 'グラフと録音も削除します。元には戻せません。',
    confirmLabel: '削除する',
  },
};
