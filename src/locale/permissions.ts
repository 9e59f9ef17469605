export const OPEN_SYSTEM_SETTINGS_TEXT = '端末の設定を開く';

export const PERMISSION_TEXT = {
  microphone: {
    title: '眠りの音を聞きます',
    reason:
      '寝返りやいびきの音から、起きやすい頃合いを見つけます。音は端末の中だけで調べ、サーバーには送りません。',
    allow: 'マイクを許可',
    missingTitle: 'マイクが許可されていません',
    missingMessage: 'アラームは使えますが、レポートは作られません。',
  },
  notifications: {
    title: '通知でも起こします',
    reason: 'アプリが閉じていても、通知でアラームを鳴らします。就寝と出発の時間もお知らせします。',
    allow: '通知を許可',
    missingTitle: '通知が許可されていません',
    missingMessage: 'アプリが閉じていると、アラームが鳴らないおそれがあります。',
  },
  calendar: {
    title: '予定から逆算します',
    reason:
      'カレンダーの場所と時刻から、家を出る時刻を計算します。予定を書き換えることはありません。',
    allow: 'カレンダーを許可',
    missingTitle: 'カレンダーとつなぎましょう',
    missingMessage: '予定の場所と時刻から、出発時刻を計算します。',
  },
  location: {
    title: '自宅をかんたんに登録',
    reason:
      '現在地を自宅として登録するときに使います。許可しなくても、住所を入力して登録できます。',
    allow: '位置情報を許可',
    missingTitle: '位置情報が許可されていません',
    missingMessage: '住所や最寄り駅を入力して登録できます。',
  },
};
