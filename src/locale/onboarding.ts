export const ONBOARDING_TEXT = {
  panels: {
    wake: {
      title: '眠りが浅いときに、\nやさしく起こす',
      body: '枕元で寝返りの音を聞き、設定した時刻までのうち、起きやすい頃合いに鳴らします。',
    },
    report: {
      title: 'ゆうべの眠りが、\nひと目でわかる',
      body: 'スコアとグラフで、いびきや寝言、部屋の物音をふり返れます。',
    },
    departure: {
      title: '家を出る時刻まで、\nおまかせ',
      body: '予定と移動時間、天気から逆算して、出発の時刻をお知らせします。',
    },
  },
  noticeTitle: 'ご利用の前に',
  next: '次へ',
  confirmNotice: '内容を確認しました',
  accept: '同意して続ける',
  skip: 'あとで',
  progress: (stepNumber: number, stepCount: number): string =>
    `${stepCount}ページ中${stepNumber}ページ目`,
};
