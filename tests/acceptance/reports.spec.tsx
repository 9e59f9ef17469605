import { screen } from '@testing-library/react-native';
import { playNight, recordNight } from '@tests/support/recordedNight';
import {
  holdButton,
  renderApp,
  runAndSettle,
  startSleep,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime, formatTime, parseTime } from '@tests/support/testRuntime';

it('check 6: scores 8 h, 25% deep, one wakeup and 8 min of latency as 95', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  await renderApp(app);
  await startSleep();
  // A movement every 20 minutes prevents deep sleep, which then lasts from 05:00 to 07:00.
  const movementMinutes = [...Array.from({ length: 17 }, (_, index) => 7 + 20 * index), 342];
  const scenes = movementMinutes.map((minute) => [
    formatTime(parseTime('2027-01-12T23:00') + minute * 60_000),
    minute === 207 ? 'awake' : 'turning',
  ]);

  await runAndSettle(() => playNight(app, '2027-01-13T07:00', Object.fromEntries(scenes)));
  await holdButton('長押しで終了');

  expect(screen.getByText('95点')).toBeOnTheScreen();
  expect(screen.getAllByText(/^\d+ \/ \d+$/).map(({ props }) => props.children)).toEqual([
    '50 / 50',
    '20 / 20',
    '12 / 15',
    '13 / 15',
  ]);
});

it('check 7: shows "too short" instead of a score for 45 minutes', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  await renderApp(app);
  await startSleep();

  await runAndSettle(() => app.advanceTo('2027-01-12T23:45'));
  await holdButton('長押しで終了');

  expect(screen.getByText('短すぎます')).toBeOnTheScreen();
  expect(screen.queryByText(/\d点$/)).toBeNull();
});

it('check 12: deletes the events, samples and clips with the report', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  app.settingsController.updateSettings({ keepClips: true });
  await recordNight(app, '2027-01-13T00:30', { '2027-01-12T23:30': 'talking' });
  expect(app.clipStore.listClips()).toHaveLength(1);
  await renderApp(app);

  await tapControl('レポート', 'tab');
  await tapControl(/^1月13日/);
  await tapControl('レポートを削除');
  await tapControl('削除する');

  expect(app.storage.listKeys().filter((key) => /^(night|recording)/.test(key))).toEqual([]);
  expect(app.clipStore.listClips()).toEqual([]);
});

it('reports seven hours for the night on which New York starts daylight saving', async () => {
  const app = await createTestRuntime({
    now: '2027-03-13T23:00-05:00',
    timeZone: 'America/New_York',
  });
  await app.addAlarm({ repeatDays: [] });
  await renderApp(app);
  await startSleep();

  await runAndSettle(() => app.advanceTo('2027-03-14T07:00-04:00'));
  await holdButton('長押しでストップ');

  expect(screen.getByText('23:00〜07:00・7時間')).toBeOnTheScreen();
});

it('opens an interrupted four-hour report after a kill at 03:00', async () => {
  const app = await createTestRuntime({ now: '2027-01-12T23:00' });
  await app.addAlarm();
  app.sessionController.startSession();
  await app.advanceTo('2027-01-13T03:00');
  app.killApp();
  await app.advanceTo('2027-01-13T07:30');

  await renderApp(await app.relaunchApp());

  expect(screen.getByText('記録が途中で止まりました')).toBeOnTheScreen();
  expect(screen.getByText('23:00〜03:00・4時間')).toBeOnTheScreen();
});
