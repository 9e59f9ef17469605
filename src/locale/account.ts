import { SIGN_IN_CODE_LENGTH } from '@contracts/auth';

export const ACCOUNT_TEXT = {
  title: 'アカウント',
  manage: 'アカウントの管理',
  signIn: 'ログイン',
  signInRequired: 'ログインが必要です',
  signInHeading: 'メールでログイン',
  signInReason:
    '移動時間と天気、バトラーを使うにはログインが必要です。はじめての方も、メールアドレスだけで使えます。',
  sessionExpired: {
    title: 'ログインの有効期限が切れました',
    message: 'もう一度ログインしてください。アラームと記録はそのまま使えます。',
  },
  email: 'メールアドレス',
  invalidEmail: 'メールアドレスの形式を確認してください。',
  sendCode: '確認コードを送る',
  codeHeading: 'メールを確認してください',
  codeSent: (email: string): string =>
    `${email} に${SIGN_IN_CODE_LENGTH}桁の確認コードを送りました。`,
  code: '確認コード',
  malformedCode: `${SIGN_IN_CODE_LENGTH}桁の数字を入力してください。`,
  verifyCode: 'ログインする',
  resend: 'コードを再送する',
  resent: '新しいコードを送りました。',
  changeEmail: 'メールアドレスを変更',
  wrongCode: 'コードが違うか、有効期限が切れています。',
  rateLimited: '回数の上限に達しました。しばらくしてからお試しください。',
  mailUnavailable: 'メールを送れませんでした。しばらくしてからお試しください。',
  signOut: 'ログアウト',
  signOutConfirmation: {
    title: 'ログアウトしますか？',
    message: 'アラームと睡眠の記録は、この端末に残ります。',
    confirmLabel: 'ログアウトする',
  },
  deleteAccount: 'アカウントを削除',
  deleteAccountConfirmation: {
    title: 'アカウントを削除しますか？',
    message:
      'サーバーにあるアカウントとバトラーの記録を削除し、プレミアムも使えなくなります。端末の記録は残ります。',
    confirmLabel: '削除する',
  },
  deleteAll: 'すべてのデータを削除',
  deleteAllConfirmation: {
    title: 'すべてのデータを削除しますか？',
    message:
      'アラーム、レポート、録音、設定と、ログイン中のアカウントを削除します。元には戻せません。',
    confirmLabel: '削除する',
  },
  serverFailure: {
    title: 'サーバーのアカウントを削除できませんでした',
    message:
      'まだ何も削除していません。接続とログインを確認してやり直すか、この端末のデータだけを削除できます。',
  },
  deleteLocalOnly: '端末のデータだけ削除',
};
