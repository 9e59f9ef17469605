import {
  advanceSeconds,
  createRingingRuntime,
  createSleepingRuntime,
  finishSession,
  getLatestNight,
  getSession,
  isAlarmPlaying,
  listDeliveredTimes,
  openLatestReport,
  relaunchAt,
  setClock,
  setLifecycleState,
  snoozeAlarm,
} from '@tests/support/nightFixtures';
import { parseTime } from '@tests/support/testRuntime';

describe('after a kill', () => {
  it('resumes the session before its target and rings', async () => {
    const app = await createSleepingRuntime();
    const { id } = getSession(app);

    const relaunchedApp = await relaunchAt(app, '2027-01-13T06:55');
    await relaunchedApp.advanceTo('2027-01-13T07:00');

    expect(getSession(relaunchedApp)).toMatchObject({ id, state: 'ringing' });
  });

  it('continues the recording and leaves a gap for the time without a process', async () => {
    const app = await createSleepingRuntime();
    await app.advanceTo('2027-01-13T06:53');

    const relaunchedApp = await relaunchAt(app, '2027-01-13T06:58');
    await relaunchedApp.advanceTo('2027-01-13T07:00');

    const { samples } = openLatestReport(relaunchedApp);
    expect(samples.map(({ minuteIndex }) => minuteIndex)).toEqual([0, 1, 2, 8, 9]);
  });

  it('keeps one sample for a minute in which the app was relaunched', async () => {
    const app = await createSleepingRuntime({ now: '2027-01-13T06:50:30' });
    await advanceSeconds(app, 30);

    const relaunchedApp = await app.relaunchApp();
    await advanceSeconds(relaunchedApp, 40);
    await finishSession(relaunchedApp);

    const { samples } = openLatestReport(relaunchedApp);
    expect(samples.map(({ minuteIndex }) => minuteIndex)).toEqual([0, 1]);
  });

  it('closes the report and rings when the launch is just after the target', async () => {
    const app = await createSleepingRuntime();

    const relaunchedApp = await relaunchAt(app, '2027-01-13T07:05');

    expect([getLatestNight(relaunchedApp).state, isAlarmPlaying(app)]).toEqual(['aborted', true]);
  });

  it('resumes a ring without the microphone', async () => {
    const app = await createRingingRuntime();

    await relaunchAt(app, '2027-01-13T07:05');

    expect([isAlarmPlaying(app), app.backgroundAudio.isCapturing]).toEqual([true, false]);
  });

  it('closes a ring that has timed out and keeps its report', async () => {
    const app = await createRingingRuntime();

    const relaunchedApp = await relaunchAt(app, '2027-01-13T07:30');

    expect(relaunchedApp.store.getState()).toMatchObject({
      session: null,
      nights: [{ state: 'finished', durationMin: 10 }],
    });
  });

  it('reopens a timed-out ring when its notification is tapped', async () => {
    const app = await createRingingRuntime();
    await relaunchAt(app, '2027-01-13T07:30');

    app.notifier.tapNotification(app.notifier.deliveries[0].id);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('resumes a snooze', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);

    const relaunchedApp = await relaunchAt(app, '2027-01-13T07:05');

    expect(getSession(relaunchedApp)).toMatchObject({
      state: 'snoozed',
      snoozeEndAt: parseTime('2027-01-13T07:09'),
    });
  });

  it.each([
    ['07:29', true],
    ['07:30', false],
  ])(
    'at 07:00 without an alarm, a launch at %s gives isCapturing %s',
    async (wallTime, expectedIsCapturing) => {
      const app = await createSleepingRuntime({ alarm: null });
      await app.advanceTo('2027-01-13T07:00');

      await relaunchAt(app, `2027-01-13T${wallTime}`);

      expect(app.backgroundAudio.isCapturing).toBe(expectedIsCapturing);
    },
  );

  it('leaves the ring to the backup after a background launch', async () => {
    const app = await createSleepingRuntime();

    const relaunchedApp = await relaunchAt(app, '2027-01-13T06:55', 'background');
    await relaunchedApp.runBackgroundTask();
    await relaunchedApp.advanceTo('2027-01-13T07:00');

    expect(app.backgroundAudio.session).toBeNull();
    expect(listDeliveredTimes(app)).toEqual(['2027-01-13T07:00']);
  });

  it('resumes the session when a background launch comes to the foreground', async () => {
    const app = await createSleepingRuntime();
    await relaunchAt(app, '2027-01-13T06:55', 'background');

    await setLifecycleState(app, 'active');

    expect(app.backgroundAudio.isCapturing).toBe(true);
  });
});

describe('after a suspension', () => {
  async function suspendUntil(app, time) {
    await setLifecycleState(app, 'background');
    app.clock.areTimersRunning = false;
    app.backgroundAudio.isInterrupted = true;
    await setClock(app, time);
  }

  it('rings when the process next runs within an hour of the target', async () => {
    const app = await createSleepingRuntime();
    await suspendUntil(app, '2027-01-13T07:59');

    await app.runBackgroundTask();

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('rings for a recent second alarm although the first is long past', async () => {
    const app = await createSleepingRuntime();
    await app.addAlarm({ targetTime: '08:30' });
    await suspendUntil(app, '2027-01-13T08:45');

    await app.runBackgroundTask();

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('closes the session at its last sample when the process runs hours later', async () => {
    const app = await createSleepingRuntime();
    await app.advanceTo('2027-01-13T06:55');
    await suspendUntil(app, '2027-01-13T11:00');

    await setLifecycleState(app, 'active');

    expect(app.store.getState()).toMatchObject({
      session: null,
      nights: [{ state: 'aborted', durationMin: 5 }],
    });
  });

  it('does not end a snooze with a ring hours later', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);
    await suspendUntil(app, '2027-01-13T11:00');

    await app.runBackgroundTask();

    expect([getSession(app), isAlarmPlaying(app)]).toEqual([null, false]);
  });
});
