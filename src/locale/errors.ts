export const ERROR_TEXT = {
  storage: {
    title: '保存できませんでした',
    message: '端末の空き容量を確保してから、もう一度お試しください。',
  },
  connection: {
    title: '通信できませんでした',
    message: '接続を確認して、もう一度お試しください。',
  },
  unknown: {
    title: '操作を完了できませんでした',
    message: 'しばらくしてから、もう一度お試しください。',
  },
  render: {
    title: '画面を表示できませんでした',
    message: 'アラームの設定と記録は端末に残っています。',
  },
  newerData: {
    title: 'アプリを更新してください',
    message: '新しいバージョンで保存されたデータがあります。更新すると、そのまま使えます。',
  },
  unsavedChanges: {
    title: '記録を保存できていません',
    message: '端末の空き容量を確保してください。空きができると自動で保存します。',
  },
  notificationFailure: {
    title: 'アラームの通知を予約できませんでした',
    message: 'アプリを閉じていると、アラームが鳴らないおそれがあります。',
  },
  quarantineTitle: (count: number): string => `読み込めないデータが${count}件ありました`,
  quarantineMessage: 'ほかのデータはそのまま使えます。アラームと設定をご確認ください。',
};
