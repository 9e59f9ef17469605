export const BUTLER_TEXT = {
  subtitle: (date: string): string => `${date}の朝に向けた段取り`,
  lockedSubtitle: '明日の段取りを、今夜のうちに。',
  periods: { tonight: '今夜のうちに', morning: '起きてから出発まで' },
  bedtime: '就寝',
  wake: '起床',
  leave: '出発',
  progress: (doneCount: number, taskCount: number): string => `${taskCount}件中${doneCount}件 完了`,
  doesNotFit: '時間内に収まりません',
  shortfallTitle: (duration: string): string => `朝の時間が${duration}足りません`,
  shortfallMessage: 'アラームを早めると、余裕をもって出発できます。',
  regenerate: '別の案をつくる',
  generating: '段取りを考えています',
  needsConnection: {
    title: '接続が必要です',
    message: '段取りの作成とチェックは、インターネットにつないで行ってください。',
  },

  disclosure:
    '段取りをつくるため、予定の件名と時刻、移動手段、天気、アラームの時刻、最近の睡眠時間と寝つきをサーバーに送ります。音声は送りません。',
};
