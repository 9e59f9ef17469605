import { FREE_MONITOR_LIMIT } from '~/domain/entitlement/monitorQuota';
import { AMBIENT_SOUND_IDS, FREE_AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

export const PLAN_NAMES = {
  trial: '無料体験',
  monthly: '月額プラン',
  yearly: '年額プラン',
  none: '無料プラン',
};

export const PREMIUM_TEXT = {
  title: 'プレミアム',
  heading: 'あさよみプレミアム',

  benefits: {
    butler: {
      title: 'バトラー',
      message: '予定と天気、最近の睡眠から、今夜と明朝の段取りを提案します。',
    },
    sounds: {
      title: `${AMBIENT_SOUND_IDS.length}種類のサウンド`,
      message: `無料の${FREE_AMBIENT_SOUND_IDS.length}種類に加えて、鈴虫や水琴窟などをすべて使えます。`,
    },
    monitoring: {
      title: '自動チェックが無制限',
      message: `出発時刻を自動で計算し直す予定に、週${FREE_MONITOR_LIMIT}件の上限がなくなります。`,
    },
  },
  plans: 'プラン',
  pricePerPeriod: {
    monthly: (price: string): string => `${price} / 月`,
    yearly: (price: string): string => `${price} / 年`,
  },
  monthlyEquivalent: (price: string): string => `1か月あたり約${price}`,
  trialUsed: '価格は税込みです。このアカウントの無料体験は利用済みです。',
  startTrial: (trialDays: number): string => `${trialDays}日間 無料で試す`,
  trialTerms: '価格は税込みです。無料体験は1回だけで、終了後に自動で課金されることはありません。',
  subscribe: (planName: string): string => `${planName}に申し込む`,
  restore: '購入を復元',
  activeTitle: (planName: string): string => `${planName}をご利用中です`,
  activeUntil: (dayAndTime: string): string => `${dayAndTime} まで使えます。`,
  expiredTitle: 'プレミアムの期間が終わりました',
  expiredMessage: (stoppedMonitorCount: number): string =>
    stoppedMonitorCount > 0
      ? `無料枠を超える${stoppedMonitorCount}件の予定で、自動チェックをオフにしました。`
      : 'バトラーと一部のサウンドは使えなくなりました。アラームと記録はそのまま使えます。',
};

export const PURCHASE_RESULT_TEXT = {
  pending: {
    title: '購入の承認を待っています',
    message: '承認されると、自動でプレミアムになります。',
  },
  refused: {
    title: '購入は完了しませんでした',
    message: 'お支払い方法を確認して、もう一度お試しください。',
  },
  trialUsed: {
    title: '無料体験は利用済みです',
    message: '無料体験は、1つのアカウントにつき1回だけです。',
  },
  storeUnavailable: {
    title: 'ストアを利用できません',
    message: '有料プランは、現在お申し込みいただけません。料金はかかっていません。',
  },
  nothingToRestore: {
    title: '復元できる購入はありません',
    message: '購入したときのアカウントでログインしているか、ご確認ください。',
  },
  offline: {
    title: '接続が必要です',
    message: 'お申し込みと復元は、インターネットにつないで行ってください。',
  },
};
