export const SLEEP_CHECK_TEXT = {
  title: 'おやすみの前に',
  start: '睡眠をはじめる',
  ready: {
    title: '準備ができました',
    message: '充電しながら、画面を上にして枕元に置いてください。',
  },
  noAlarm: {
    title: '24時間以内に鳴るアラームはありません',
    message: 'アラームなしでも、はじめられます。',
  },
  lowBattery: (percent: string): { title: string; message: string } => ({
    title: `電池の残りが${percent}です`,
    message: '朝までに電源が切れると、アラームが鳴りません。充電器につないでください。',
  }),
  lowVolume: {
    title: '端末の音量が小さくなっています',
    message:
      '画面のロック中は、音量を自動で上げられないことがあります。音量ボタンで上げてください。',
  },
  quotaUsed: {
    title: '今夜はアラームを自動で早められません',
    message: '今週の自動チェックの無料枠を使い切りました。設定どおりの時刻に鳴らします。',
  },
  cannotRecheck: {
    title: '今はアラームを自動で早められません',
    message: 'インターネット接続とログインが必要です。このままでも、予定どおりの時刻には鳴ります。',
  },
  testRing: '試しに鳴らす',
  stopTestRing: '音を止める',
};

export const SESSION_TEXT = {
  recording: '睡眠を記録しています',

  alarmOnly: 'アラームだけが動いています',
  notRecording: '睡眠を記録していません',
  noMicrophone: 'マイクが許可されていないため、レポートは作られません。',
  microphoneStalled: {
    title: 'マイクの音が届いていません',
    message: 'この間は記録されません。アラームは設定した時刻に鳴ります。',
  },
  holdHint: 'ボタンは長押しで操作します',
  openControls: 'サウンドとアラーム',
  end: '長押しで終了',
  endTitle: '睡眠を終了しますか？',
  endMessage: (time: string): string => `${time} のアラームをどうするか選んでください。`,
  endKeepingAlarm: 'アラームは残す',
  endSkippingAlarm: 'アラームも止める',
  changeAlarm: (time: string): string => `アラームを ${time} にする`,
  greeting: 'おはようございます',
  snooze: 'スヌーズ',
  snoozeLength: (snoozeMin: number): string => `あと${snoozeMin}分`,
  snoozedUntil: (time: string): string => `${time} にもう一度鳴らします`,
  stop: '長押しでストップ',
};
