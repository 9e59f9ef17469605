import type { Route } from '@playwright/test';
import type { PreviewPage } from '@scripts/preview/PreviewPage';
import { MAX_ALARM_COUNT } from '~/domain/alarm/alarm';
import type { CaptureScreen } from './screenCapture';

/** Leaves matching requests unanswered, and returns a function that makes them fail. */
async function suspendRequests(
  { page }: PreviewPage,
  urlPattern: RegExp,
): Promise<() => Promise<void>> {
  const routes: Route[] = [];
  await page.route(urlPattern, (route) => routes.push(route));

  return async () => {
    await Promise.all(routes.map((route) => route.abort()));
    await page.unroute(urlPattern);
  };
}

/** Chromium logs each of the two failed requests as a console error. */
export async function tourServerFailures(
  app: PreviewPage,
  captureScreen: CaptureScreen,
): Promise<void> {
  await app.completeOnboarding();
  await app.signInWithHome();
  await app.runPanelControls('Sample events', 'Grant premium');

  const failButlerRequests = await suspendRequests(app, /\/butler\//);
  await app.tapControl('バトラー', 'tab');
  await captureScreen('butler-loading');
  await failButlerRequests();
  await captureScreen('butler-error');

  const failPlaceRequests = await suspendRequests(app, /\/places/);
  await app.tapControl('予定', 'tab');
  await app.tapControl(/同期と夕食/);
  await captureScreen('event-plan-unresolved');
  await app.tapControl('行き先を探す');
  await app.fillField('駅名・住所・施設名', '恵比寿駅');
  await captureScreen('place-search-loading');
  await failPlaceRequests();
  await captureScreen('place-search-error');
  await app.fillField('駅名・住所・施設名', 'いつものお店');
  await app.getText('見つかりませんでした').waitFor();
  await captureScreen('place-search-empty');

  await app.runPanelControls('Expire premium');
  await app.tapControl('今夜', 'tab');
  await captureScreen('home-premium-expired');
}

export async function tourLimits(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.completeOnboarding();
  await app.tapControl('アラーム一覧');
  for (let index = 0; index < MAX_ALARM_COUNT; index++) {
    await app.tapControl('アラームを追加');
    if (index === 0)
      await app.fillField('ラベル', '子どものお弁当を作ってから資源ごみを出して駅まで送る日の朝');
    await app.tapControl('保存');
  }
  await captureScreen('alarms-full');
  await app.tapControl('戻る');
  await captureScreen('home-long-label');

  await app.runPanelControls('Noisy night with a gap');
  await app.tapControl('レポート', 'tab');
  await app.tapControl(/^1月12日/);
  await app.tapControl(/^一晩のグラフ/, 'slider');
  await captureScreen('report-500-events');
}
