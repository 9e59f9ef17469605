import { weatherCodeSchema } from '@contracts/weather';
import type { PreviewPage } from '@scripts/preview/PreviewPage';
import { WEATHER_NAMES } from '~/locale/common';
import type { CaptureScreen } from './screenCapture';

export async function tourFirstLaunch(
  app: PreviewPage,
  captureScreen: CaptureScreen,
): Promise<void> {
  async function captureOnboardingSteps(label: string, stepCount: number): Promise<void> {
    for (let index = 0; index < stepCount; index++) {
      await app.getControl(label).waitFor();
      await captureScreen('onboarding');
      await app.tapControl(label);
    }
  }

  await captureOnboardingSteps('次へ', 3);
  await captureScreen('onboarding-notice');
  await app.acceptNotice();
  await captureOnboardingSteps('あとで', 4);
  await captureScreen('home-empty');
  await app.tapControl('レポート', 'tab');
  await captureScreen('reports-empty');
  await app.tapControl('予定', 'tab');
  await captureScreen('schedule-no-permission');
  await app.runPanelControls('Low battery', /^notifications/, /^notifications/);
  await app.tapControl('今夜', 'tab');
  await app.tapControl('おやすみ');
  await captureScreen('sleep-check-warnings');
  await app.tapControl('睡眠をはじめる');
  await captureScreen('session-alarm-only');
}

async function tourAlarms(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.tapControl('アラームを追加');
  await captureScreen('alarm-editor');
  await app.tapControl('保存');
  await app.tapControl('アラーム一覧');
  await app.tapControl('アラームを追加');
  await app.getControl('起きる時刻（時）', 'combobox').selectOption('08');
  await app.fillField('ラベル', '在宅勤務の日');
  await app.tapControl('祝日は鳴らさない', 'switch');
  await app.tapControl('保存');
  await app.tapControl('次回をスキップ');
  await captureScreen('alarms');
  await app.tapControl('戻る');
}

async function tourReports(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.tapControl('レポート', 'tab');
  await app.tapControl(/^1月13日/);
  await app.tapControl(/^一晩のグラフ/, 'slider');
  await captureScreen('report');
  await app.tapControl('レポートを削除');
  await app.tapControl('削除する');
  await app.runPanelControls('45 nights');
  await captureScreen('reports');
  await app.tapControl('週', 'radio');
  await captureScreen('trends-week');
  await app.tapControl('月', 'radio');
  await captureScreen('trends-month');
}

export async function tourNight(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.completeOnboarding();
  await tourAlarms(app, captureScreen);
  await app.signInWithHome();
  await app.runPanelControls('Sample events', 'To 23:00');
  await app.tapControl('おやすみ');
  await app.tapControl('録音を残す', 'switch');
  await app.tapControl('雨音', 'radio');
  await captureScreen('sleep-check');
  await app.tapControl('睡眠をはじめる');
  await captureScreen('session');
  await app.holdButton('サウンドとアラーム');
  await captureScreen('session-controls');
  await app.tapControl('閉じる');
  await app.runPanelControls('To the ring');
  await captureScreen('ringing');
  await app.tapControl('スヌーズ');
  await captureScreen('snoozed');
  await app.holdButton('長押しでストップ');
  await captureScreen('morning-summary');
  await app.tapControl('閉じる');
  await captureScreen('home-morning');
  await tourReports(app, captureScreen);

  await app.tapControl('今夜', 'tab');
  await app.startSleep();
  await app.runPanelControls('+15 min');
  await app.holdButton('長押しで終了');
  await app.tapControl('アラームは残す');
  await captureScreen('report-too-short');
}

export async function tourSkies(app: PreviewPage, captureScreen: CaptureScreen): Promise<void> {
  await app.completeOnboarding();
  await app.signInWithHome();
  for (const [timeOfDay, wallTime] of Object.entries({
    night: '23:00',
    morning: '04:00',
    day: '12:00',
    dusk: '17:00',
  })) {
    await app.runPanelControls(`To ${wallTime}`, '45 nights');
    for (const weatherCode of weatherCodeSchema.options) {
      // Returning to the foreground renews the forecast.
      await app.runPanelControls(weatherCode, 'Background', 'Background');
      await app.getText(WEATHER_NAMES[weatherCode]).waitFor();
      await captureScreen(`${timeOfDay}-${weatherCode}`);
    }
  }
}
