import {
  createRingingRuntime,
  createSleepingRuntime,
  EVERY_DAY,
  finishSession,
  getFirstAlarm,
  getLatestNight,
  getSession,
  isAlarmPlaying,
  listDeliveredTimes,
  listPendingTimes,
  relaunchAt,
  setClock,
  setLifecycleState,
  snoozeAlarm,
  startSession,
  updateFirstAlarm,
} from '@tests/support/nightFixtures';
import {
  createTestRuntime,
  flushPromises,
  formatTime,
  parseTime,
} from '@tests/support/testRuntime';
import { groupNightsByDate } from '~/domain/trends/sleepDay';
import { calculateTrend } from '~/domain/trends/trend';
import { selectEventPlans, selectFirstDeparture } from '~/state/selectors';

it('stays silent at the target after an early ring was stopped and the app relaunched', async () => {
  const app = await createSleepingRuntime({ now: '2027-01-13T06:00' });
  await app.advanceTo('2027-01-13T06:40:45');
  await app.playScene('quiet', 15);
  await app.playScene('restless', 50);
  await finishSession(app);

  const relaunchedApp = await relaunchAt(app, '2027-01-13T06:50');
  await relaunchedApp.advanceTo('2027-01-13T07:05');

  expect(isAlarmPlaying(app)).toBe(false);
  expect(listDeliveredTimes(app)).toEqual([]);
  expect(listPendingTimes(app)[0]).toBe('2027-01-14T07:00');
});

it('keeps a snoozed one-time alarm enabled until Stop', async () => {
  const app = await createRingingRuntime({ repeatDays: [] });
  await snoozeAlarm(app);

  await app.advanceTo('2027-01-13T07:09');
  expect([isAlarmPlaying(app), getFirstAlarm(app).enabled]).toEqual([true, true]);

  await finishSession(app);
  expect(getFirstAlarm(app).enabled).toBe(false);
});

it('ends a snooze by notification when the process is killed during it', async () => {
  const app = await createRingingRuntime();
  await snoozeAlarm(app);
  await app.advanceTo('2027-01-13T07:02');

  app.killApp();
  await app.advanceTo('2027-01-13T07:09');

  expect(listDeliveredTimes(app)).toEqual(['2027-01-13T07:00', '2027-01-13T07:09']);
});

it('rings by wall time and measures elapsed time when daylight saving starts', async () => {
  const app = await createSleepingRuntime({
    now: '2027-03-13T23:00-05:00',
    timeZone: 'America/New_York',
    alarm: { repeatDays: EVERY_DAY },
  });

  await app.advanceTo('2027-03-14T07:01-04:00');

  expect(getLatestNight(app)).toMatchObject({
    wokeAt: parseTime('2027-03-14T07:00-04:00'),
    durationMin: 420,
  });
});

it('moves the backup and the reminder to local time after travel', async () => {
  const app = await createTestRuntime();
  await app.addAlarm();
  await setLifecycleState(app, 'background');

  app.clock.timeZone = 'Asia/Bangkok';
  await setLifecycleState(app, 'active');

  expect(listPendingTimes(app)[0]).toBe(formatTime(parseTime('2027-01-13T07:00+07:00')));
  expect(listPendingTimes(app, 'reminder')[0]).toBe(
    formatTime(parseTime('2027-01-12T22:30+07:00')),
  );
});

it('skips the weekend for a weekday alarm saved on Friday', async () => {
  const app = await createTestRuntime({ now: '2027-01-15T12:00' });

  await app.addAlarm();

  expect(listPendingTimes(app)[0]).toBe('2027-01-18T07:00');
  expect(listPendingTimes(app, 'reminder')[0]).toBe('2027-01-17T22:30');
});

it('fires a backup on each of seven days without the app being opened', async () => {
  const app = await createTestRuntime();
  await app.addAlarm({ repeatDays: EVERY_DAY });

  app.killApp();
  await setClock(app, '2027-01-19T20:00');

  expect(listDeliveredTimes(app).filter((time) => time.endsWith('T07:00'))).toEqual([
    '2027-01-13T07:00',
    '2027-01-14T07:00',
    '2027-01-15T07:00',
    '2027-01-16T07:00',
    '2027-01-17T07:00',
    '2027-01-18T07:00',
    '2027-01-19T07:00',
  ]);
});

it('leaves no notification after on, off, on, off while scheduling is in flight', async () => {
  const app = await createTestRuntime();
  await app.addAlarm({ enabled: false });
  const scheduleNotification = app.notifier.schedule.bind(app.notifier);
  app.notifier.schedule = (...parameters) =>
    flushPromises().then(() => scheduleNotification(...parameters));

  for (const enabled of [true, false, true, false]) await updateFirstAlarm(app, { enabled });
  await app.notificationController.syncNotifications();
  await flushPromises();

  expect(app.notifier.listPendingNotifications()).toEqual([]);
});

it('follows an alarm that is moved later during the session', async () => {
  const app = await createSleepingRuntime({
    now: '2027-01-13T06:00',
    alarm: { targetTime: '07:15' },
  });

  await updateFirstAlarm(app, { targetTime: '08:15' });
  await app.advanceTo('2027-01-13T07:43:45');
  await app.playScene('quiet', 15);
  await app.playScene('restless', 110);

  expect(formatTime(getSession(app).wokeAt)).toBe('2027-01-13T07:45');
  expect(listDeliveredTimes(app)).toEqual([]);
});

it('rings once for two alarms that were both snoozed', async () => {
  const app = await createSleepingRuntime({
    now: '2027-01-13T06:20',
    alarm: { targetTime: '06:30' },
  });
  await app.addAlarm({ targetTime: '06:32' });
  for (const time of ['2027-01-13T06:30', '2027-01-13T06:32']) {
    await app.advanceTo(time);
    await snoozeAlarm(app);
  }

  await app.advanceTo('2027-01-13T06:39');
  const { state, occurrences } = getSession(app);
  await finishSession(app);

  expect(state).toBe('ringing');
  expect(occurrences.map(({ targetAt }) => formatTime(targetAt))).toEqual([
    '2027-01-13T06:30',
    '2027-01-13T06:32',
  ]);
  expect(listPendingTimes(app)[0]).toBe('2027-01-14T06:30');
});

it('rings with the default sound and vibrates when the stored sound no longer exists', async () => {
  const app = await createSleepingRuntime({ alarm: { soundId: 'removed_sound' } });
  const relaunchedApp = await app.relaunchApp();

  await relaunchedApp.advanceTo('2027-01-13T07:00');

  expect(app.alarmPlayer.playback.source).toEqual({ soundId: 'morning_light' });
  expect(app.notifier.deliveries[0].options.soundId).toBe('morning_light');
  expect(app.haptics.playCounts.alarmPulse).toBe(1);
});

it('fires the backup and keeps an interrupted report after a kill in the night', async () => {
  const app = await createSleepingRuntime({ now: '2027-01-12T23:00' });
  await app.advanceTo('2027-01-13T03:00');

  const relaunchedApp = await relaunchAt(app, '2027-01-13T07:30');

  expect(getLatestNight(relaunchedApp)).toMatchObject({ state: 'aborted', durationMin: 240 });
  expect(listDeliveredTimes(app)[0]).toBe('2027-01-13T07:00');
});

it('averages bedtimes on both sides of midnight to midnight', async () => {
  const app = await createTestRuntime();
  for (const [startTime, endTime] of [
    ['2027-01-12T23:30', '2027-01-13T00:30'],
    ['2027-01-14T00:30', '2027-01-14T01:30'],
  ]) {
    await setClock(app, startTime);
    await startSession(app);
    await app.advanceTo(endTime);
    await finishSession(app);
  }

  const trend = calculateTrend([...groupNightsByDate(app.store.getState().nights).values()], 480);

  expect(trend.bedtime.meanMinuteOfDay).toBe(0);
});

it('plans no departure for an all-day event that is stored at 00:00 UTC', async () => {
  const app = await createTestRuntime();
  await app.signInWithHome();

  await app.addEvent('創立記念日', '2027-01-13T00:00Z', {
    isAllDay: true,
    endAt: parseTime('2027-01-14T00:00Z'),
  });

  expect(selectEventPlans(app.store.getState())).toMatchObject([
    { event: { startAt: parseTime('2027-01-13T00:00'), endAt: parseTime('2027-01-14T00:00') } },
  ]);
  expect(selectFirstDeparture(app.store.getState())).toBeNull();
});
