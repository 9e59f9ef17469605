import { SIGN_IN_CODE_LIFETIME_MIN } from '@contracts/auth';
import type { Mail } from './smtpMailer';

/** The subject omits the code, because lock screens and mail logs show subjects. */
export function buildSignInMail(to: string, code: string): Mail {
  return {
    to,
    subject: '【あさよみ】確認コードのお知らせ',
    text: [
      'あさよみの確認コードをお送りします。',
      '',
      `確認コード：${code}`,
      '',
      `${SIGN_IN_CODE_LIFETIME_MIN}分以内にアプリへ入力してください。このコードは一度だけ使えます。`,
      'コードはほかの人に教えないでください。',
      '',
      'お心当たりがない場合は、このメールを削除してください。',
    ].join('\n'),
  };
}
