import type { PreviewPage } from '@scripts/preview/PreviewPage';
import type { CaptureScreen } from './screenCapture';

async function tourSettings(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.tapControl('設定');
  await app.tapControl(/^通勤・通学/);
  await app.tapControl('場所を追加');
  await app.fillField('名前', '会社');
  await app.fillField('自宅からの所要時間（分）', '４５');
  await captureScreen('saved-place-editor');
  await app.tapControl('保存');
  await captureScreen('commute');
  await app.tapControl('保存');
  await captureScreen('settings');

  const rowsByScreen = {
    'home-location': /^自宅/,
    calendars: /^カレンダー/,
    'saved-places': /^よく行く場所/,
    account: /^アカウントの管理/,
    disclaimer: 'ご利用上の注意',
    privacy: 'プライバシー',
    credits: 'データの出典',
  };
  for (const [screenName, rowName] of Object.entries(rowsByScreen)) {
    await app.tapControl(rowName);
    await captureScreen(screenName);
    await app.tapControl('戻る');
  }
}

async function tourSignIn(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.tapControl('ログイン');
  await app.fillField('メールアドレス', 'user@example');
  await app.tapControl('確認コードを送る');
  await captureScreen('sign-in-error');
  await app.requestSignInCode();
  await captureScreen('sign-in-code');
  await app.submitSignInCode();
}

export async function tourDeparture(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.completeOnboarding();
  await app.tapControl('アラームを追加');
  await app.tapControl('保存');
  await app.runPanelControls('Sample events', '45 nights');
  await app.tapControl('予定', 'tab');
  await captureScreen('schedule-signed-out');
  await tourSignIn(app, captureScreen);

  await app.tapControl('自宅を登録する');
  await app.fillField('駅名・住所・施設名', '武蔵野市');
  await app.tapControl(/^武蔵野市 .*おおよそ/);
  await captureScreen('nearby-stations');
  await app.tapControl(/^吉祥寺駅/);
  await captureScreen('station-walk');
  await app.tapControl('この場所にする');
  await app.getText('までに出発').waitFor();
  await captureScreen('schedule');
  await app.tapControl('今夜', 'tab');
  await captureScreen('home');

  await app.tapControl('予定', 'tab');
  await app.tapControl(/新商品のプレゼン/);
  await app.tapControl('自動チェック', 'switch');
  await captureScreen('event-plan');
  await app.tapControl(/^行き先/);
  await app.fillField('駅名・住所・施設名', '府中駅');
  await app.getText('候補').waitFor();
  await captureScreen('destination-search');
  await app.tapControl('戻る');
  await app.tapControl('完了');

  await app.runPanelControls('snow', 'Start congestion');
  await app.tapControl('予定を更新');
  await app.getText('早まりました').waitFor();
  await captureScreen('schedule-alerted');
  await app.tapControl('今夜', 'tab');
  await captureScreen('home-alarm-too-late');
  await app.runPanelControls('Offline');
  await app.tapControl('予定', 'tab');
  await captureScreen('schedule-offline');
  await app.tapControl('今夜', 'tab');
  await tourSettings(app, captureScreen);
}

export async function tourPremium(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.completeOnboarding();
  await app.signInWithHome();
  await app.tapControl('アラームを追加');
  await app.tapControl('予定に合わせて早める', 'switch');
  await app.tapControl('保存');
  await app.runPanelControls('Sample events', '45 nights', 'refused');
  await app.tapControl('バトラー', 'tab');
  await captureScreen('butler-locked');
  await app.tapControl('サウンド', 'tab');
  await app.tapControl(/^雨音、/);
  await captureScreen('sounds');
  await app.tapControl(/^鈴虫、/);
  await app.tapControl('月額プランに申し込む');
  await app.getText('購入は完了しませんでした').waitFor();
  await captureScreen('paywall-refused');

  await app.runPanelControls('purchased');
  await app.tapControl('7日間 無料で試す');
  await app.tapControl('バトラー', 'tab');
  await app.getText('今夜のうちに').waitFor();
  await captureScreen('butler');
  await app.runPanelControls('Offline');
  await captureScreen('butler-offline');

  await app.runPanelControls('Offline');
  await app.tapControl('今夜', 'tab');
  await app.startSleep();
  await app.runPanelControls('To 04:00', 'snow', 'To the ring');
  await captureScreen('ringing-moved');
}
