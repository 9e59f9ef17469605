import { render, screen } from '@testing-library/react-native';
import { HOME } from '@tests/domain/support/plans';
import { recordNight } from '@tests/support/recordedNight';
import {
  getControl,
  renderApp,
  runAndSettle,
  tapControl,
  TEST_CONTROLS,
} from '@tests/support/renderApp';
import { createTestRuntime } from '@tests/support/testRuntime';
import { App } from '~/App';

async function renderLateAlarm() {
  const app = await createTestRuntime();
  await app.signInWithHome();
  await app.addEvent('会議', '2027-01-13T08:30');
  await app.addAlarm();
  await renderApp(app);
  return app;
}

it('adds up two sleeps of one date in the ring, rounding the stars down', async () => {
  const app = await createTestRuntime({ now: '2027-01-13T01:00' });
  await recordNight(app, '2027-01-13T03:00');
  await recordNight(app, '2027-01-13T04:10');

  await renderApp(app);

  expect(getControl('今日の睡眠、3時間10分、目標 8時間、星10個のうち3個')).toBeOnTheScreen();
});

it('shows the first departure', async () => {
  await renderLateAlarm();

  expect(screen.getByText('07:40 までに出発')).toBeOnTheScreen();
});

it('shows the weather at home', async () => {
  await renderLateAlarm();

  expect(screen.getByText('晴れ・4℃・降水確率 30%')).toBeOnTheScreen();
});

it('moves only the next ring of an alarm that is too late', async () => {
  const { store } = await renderLateAlarm();

  await tapControl('今回だけ 06:40 に早める');

  expect(screen.getByText('06:40')).toBeOnTheScreen();
  expect(store.getState().alarms[0].targetTime).toBe('07:00');
});

it('offers the system settings when notifications are blocked', async () => {
  const app = await renderLateAlarm();
  app.permissions.statuses.notifications = 'blocked';
  await runAndSettle(() => app.lifecycle.setState('active'));

  await tapControl('端末の設定を開く');

  expect(app.permissions.systemSettingsOpenCount).toBe(1);
});

it('reports a record that could not be read', async () => {
  const app = await createTestRuntime();
  app.storage.setString('alarm/broken', '{');

  await renderApp(await app.relaunchApp());

  expect(screen.getByText('読み込めないデータが1件ありました')).toBeOnTheScreen();
});

it('asks for an update instead when a newer release has written the data', async () => {
  await render(<App runtime={null} nativeControls={TEST_CONTROLS} />);

  expect(await screen.findByText('アプリを更新してください')).toBeOnTheScreen();
});

it('leads to the alarm list when every alarm is off', async () => {
  const app = await createTestRuntime();
  await app.addAlarm({ enabled: false });
  await renderApp(app);

  await tapControl('一覧を見る');

  expect(getControl('07:00 のアラーム', 'switch')).not.toBeChecked();
});

it('names sign-in as the next step for an event that is unplanned while signed out', async () => {
  const app = await createTestRuntime();
  app.settingsController.updateSettings({ home: HOME });
  await app.addEvent('会議', '2027-01-13T08:30');

  await renderApp(app);

  expect(screen.getByText('移動時間と天気を調べるには、ログインが必要です。')).toBeOnTheScreen();
});

it('says that there is no trip when the linked calendar is empty', async () => {
  await renderApp(await createTestRuntime());

  expect(screen.getByText('予定が入ると、ここに表示します。')).toBeOnTheScreen();
});

it("names tomorrow's ring as today's after midnight", async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:59' });
  await app.addAlarm();
  await renderApp(app);

  await runAndSettle(() => app.advanceTo('2027-01-13T00:00'));

  expect(screen.getByText('今日')).toBeOnTheScreen();
});
