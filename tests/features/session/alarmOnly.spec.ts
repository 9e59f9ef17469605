import {
  finishSession,
  getSession,
  isAlarmPlaying,
  listDeliveredTimes,
  relaunchAt,
  setClock,
  setLifecycleState,
  startSession,
} from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';

describe('a session without the microphone permission', () => {
  async function createAlarmOnlyRuntime() {
    const app = await createTestRuntime({ now: '2027-01-13T06:50', isFreshInstall: true });
    await app.addAlarm();
    await startSession(app);
    return app;
  }

  it('captures nothing', async () => {
    const app = await createAlarmOnlyRuntime();

    expect(app.backgroundAudio.isCapturing).toBe(false);
  });

  it('rings on a locked phone whose timers have stopped', async () => {
    const app = await createAlarmOnlyRuntime();
    await setLifecycleState(app, 'background');
    app.clock.areTimersRunning = false;

    await app.advanceTo('2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('leaves no report', async () => {
    const app = await createAlarmOnlyRuntime();
    await app.advanceTo('2027-01-13T07:00');

    await finishSession(app);

    expect(app.store.getState()).toMatchObject({ nights: [], routeRequests: [] });
  });
});

describe('an alarm without a session', () => {
  async function createIdleRuntime(lifecycleState) {
    const app = await createTestRuntime({ now: '2027-01-13T06:50' });
    await app.addAlarm();
    await setLifecycleState(app, lifecycleState);
    return app;
  }

  it('rings while the app is open', async () => {
    const app = await createIdleRuntime('active');

    await app.advanceTo('2027-01-13T07:00');

    expect(getSession(app)).toMatchObject({ state: 'ringing', usesMicrophone: false });
    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('rings when the clock of an open app is set past the target', async () => {
    const app = await createIdleRuntime('active');

    await setClock(app, '2027-01-13T07:50');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('rings at a launch in a time zone that has skipped the target', async () => {
    const app = await createIdleRuntime('background');
    app.clock.timeZone = 'Pacific/Noumea';

    await relaunchAt(app, '2027-01-13T06:51');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('sounds only by notification in the background', async () => {
    const app = await createIdleRuntime('background');

    await app.advanceTo('2027-01-13T07:00');

    expect(listDeliveredTimes(app)).toEqual(['2027-01-13T07:00']);
    expect(getSession(app)).toBeNull();
  });

  it.each([
    ['07:09', true],
    ['07:10', false],
  ])('has, when the app is opened at %s, isPlaying %s', async (wallTime, expectedIsPlaying) => {
    const app = await createIdleRuntime('background');
    await setClock(app, `2027-01-13T${wallTime}`);

    await setLifecycleState(app, 'active');

    expect(isAlarmPlaying(app)).toBe(expectedIsPlaying);
  });

  it.each([
    ['07:59', true],
    ['08:00', false],
  ])(
    'has, when its notification is tapped at %s, isPlaying %s',
    async (wallTime, expectedIsPlaying) => {
      const app = await createIdleRuntime('background');
      await setClock(app, `2027-01-13T${wallTime}`);

      app.notifier.tapNotification(app.notifier.deliveries[0].id);
      await setLifecycleState(app, 'active');

      expect(isAlarmPlaying(app)).toBe(expectedIsPlaying);
    },
  );

  it('rings when the tap is reported after the launch', async () => {
    const app = await createIdleRuntime('background');
    await relaunchAt(app, '2027-01-13T07:30');

    app.notifier.tapNotification(app.notifier.deliveries[0].id);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('does not ring for a tap after Stop', async () => {
    const app = await createIdleRuntime('active');
    await app.advanceTo('2027-01-13T07:00');
    await finishSession(app);

    app.notifier.tapNotification(app.notifier.deliveries[0].id);

    expect(getSession(app)).toBeNull();
  });
});
