import { screen } from '@testing-library/react-native';
import { buildErrorResponse } from '@dev/backend.fake';
import {
  getControl,
  renderApp,
  runAndSettle,
  setSwitch,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime, parseTime } from '@tests/support/testRuntime';

async function openSettings() {
  const app = await createTestRuntime();
  await app.addAlarm();
  await app.signInWithHome();
  await renderApp(app);
  await tapControl('設定');
  return app;
}

it('shares the bedtime reminder switch with the alarm editor', async () => {
  await openSettings();

  await setSwitch('就寝リマインダー', false);
  await tapControl('戻る');
  await tapControl('アラームを編集');

  expect(getControl('就寝リマインダー', 'switch')).not.toBeChecked();
});

it('sets the home to the current position', async () => {
  const { store } = await openSettings();

  await tapControl(/^自宅/);
  await tapControl('現在地を自宅にする');

  expect(store.getState().settings.home).toMatchObject({ lat: 35.7075, lon: 139.5775 });
});

it('suggests typing the address when no position arrives', async () => {
  const { geolocation } = await openSettings();
  geolocation.position = null;

  await tapControl(/^自宅/);
  await tapControl('現在地を自宅にする');

  expect(screen.getByText('現在地を取得できませんでした')).toBeOnTheScreen();
});

it('offers sign-in again after signing out', async () => {
  await openSettings();

  await tapControl(/^アカウントの管理/);
  await tapControl('ログアウト');
  await tapControl('ログアウトする');

  expect(getControl('ログイン')).toBeOnTheScreen();
});

it('returns to onboarding after deleting all data', async () => {
  await openSettings();

  await tapControl('すべてのデータを削除');
  await tapControl('削除する');

  expect(getControl('次へ')).toBeOnTheScreen();
});

it('ignores a deletion that is confirmed after an alarm has started to ring', async () => {
  const { clock, store } = await openSettings();
  await tapControl('すべてのデータを削除');
  await runAndSettle(() => clock.setNow(parseTime('2027-01-13T07:00')));

  await tapControl('削除する');

  expect(store.getState().alarms).toHaveLength(1);
});

describe('when the server account cannot be deleted', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings();
    app.backend.handlers['DELETE /account'] = () => buildErrorResponse('internal_error');
    await tapControl('すべてのデータを削除');
    await tapControl('削除する');
  });

  it('reports the failure', () => {
    expect(screen.getByText('サーバーのアカウントを削除できませんでした')).toBeOnTheScreen();
  });

  it('deletes nothing on cancel', async () => {
    await tapControl('キャンセル');

    expect(app.store.getState().alarms).toHaveLength(1);
  });

  it('silences an alarm that started to ring before the local deletion', async () => {
    await runAndSettle(() => app.clock.setNow(parseTime('2027-01-13T07:00')));

    await tapControl('端末のデータだけ削除');

    expect(app.alarmPlayer.playback).toBeNull();
  });

  it("deletes the device's data on request", async () => {
    await tapControl('端末のデータだけ削除');

    expect(app.store.getState().alarms).toEqual([]);
  });
});
