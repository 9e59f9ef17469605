export const TREND_TEXT = {
  previousPeriod: '前の期間',
  nextPeriod: '次の期間',
  duration: '睡眠時間',
  chartHint: '棒をタップして、その日の記録を表示',
  rhythm: (dayCount: number): string => `生活のリズム（${dayCount}晩の平均）`,
  bedtime: '寝た時刻',
  wakeTime: '起きた時刻',
  debt: '睡眠負債',
  debtHint: (dayCount: number): string => `記録した${dayCount}晩で、目標に足りない時間`,
  goalLine: (duration: string): string => `点線は目標の${duration}です。`,
  average: (dayCount: number): string => `${dayCount}晩の平均`,
  deviation: (duration: string): string => `ばらつき ±${duration}`,
  chartSummary: (title: string, summary: string): string => `${title}のグラフ。${summary}`,
  empty: {
    title: 'この期間の記録はありません',
    message: '記録した夜だけを、平均やグラフに使います。',
  },
};
