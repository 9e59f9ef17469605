import { screen } from '@testing-library/react-native';
import { playNight } from '@tests/support/recordedNight';
import {
  fillField,
  getControl,
  holdButton,
  renderApp,
  runAndSettle,
  startSleep,
  tapControl,
} from '@tests/support/renderApp';
import { createTestRuntime, formatTime } from '@tests/support/testRuntime';

async function startNight(alarmSettings) {
  const app = await createTestRuntime({ now: '2027-01-13T05:30' });
  await app.addAlarm(alarmSettings);
  await renderApp(app);
  await startSleep();
  return app;
}

async function ringEarly() {
  const app = await startNight();
  await runAndSettle(() => playNight(app, '2027-01-13T06:41', { '2027-01-13T06:41': 'restless' }));
  return app;
}

it('check 4: rings at 06:41 on a spike of restlessness', async () => {
  const app = await ringEarly();

  expect(screen.getByText('06:41')).toBeOnTheScreen();
  expect(getControl('スヌーズ')).toBeOnTheScreen();
  expect(app.alarmPlayer.playback.source).toEqual({ soundId: 'morning_light' });
});

it('check 4: raises the brightness to 100% for the ring', async () => {
  const { brightness } = await ringEarly();

  expect(brightness.level).toBe(1);
});

it('check 5: restores the brightness when a ringing app enters the background', async () => {
  const { brightness, lifecycle } = await ringEarly();

  await runAndSettle(() => lifecycle.setState('background'));

  expect(brightness.level).toBe(0.4);
});

it('stays silent at 07:00 after an early ring is stopped and the app relaunched', async () => {
  const app = await ringEarly();
  await holdButton('長押しでストップ');

  await (await app.relaunchApp()).advanceTo('2027-01-13T07:05');

  expect(app.alarmPlayer.playback).toBeNull();
  expect(app.notifier.deliveries).toEqual([]);
});

describe('a one-time alarm snoozed at 07:00', () => {
  let app;

  beforeEach(async () => {
    app = await startNight({ repeatDays: [] });
    await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));
    await tapControl('スヌーズ');
  });

  it('names the time of its next ring', () => {
    expect(screen.getByText('07:09 にもう一度鳴らします')).toBeOnTheScreen();
  });

  it('rings again at 07:09', async () => {
    await runAndSettle(() => app.advanceTo('2027-01-13T07:09'));

    expect(getControl('スヌーズ')).toBeOnTheScreen();
  });
});

it('switches a one-time alarm off on Stop', async () => {
  const app = await startNight({ repeatDays: [] });
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));

  await holdButton('長押しでストップ');
  await tapControl('閉じる');

  expect(screen.getByText('アラームなし')).toBeOnTheScreen();
});

it('delivers a notification at 07:09 when the app is killed during a snooze', async () => {
  const app = await startNight();
  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));
  await tapControl('スヌーズ');

  app.killApp();
  await app.advanceTo('2027-01-13T07:09');

  expect(formatTime(app.notifier.deliveries.at(-1).at)).toBe('2027-01-13T07:09');
});

it('opens the window at 07:45 after 07:15 is changed to 08:15 during the session', async () => {
  await startNight({ targetTime: '07:15' });

  await holdButton('サウンドとアラーム');
  await fillField('起きる時刻', '08:15');
  await tapControl('アラームを 08:15 にする');

  expect(screen.getByText('07:45〜08:15 に起こします')).toBeOnTheScreen();
});

it('rings with the default sound when the stored sound no longer exists', async () => {
  const app = await startNight({ soundId: 'removed_sound' });

  await runAndSettle(() => app.advanceTo('2027-01-13T07:00'));

  expect(app.alarmPlayer.playback.source).toEqual({ soundId: 'morning_light' });
});
