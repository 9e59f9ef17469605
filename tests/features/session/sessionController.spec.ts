import {
  advanceSeconds,
  createRingingRuntime,
  createSleepingRuntime,
  finishSession,
  getLatestNight,
  getSession,
  isAlarmPlaying,
  listPendingTimes,
  setClock,
  setLifecycleState,
  startSession,
  updateFirstAlarm,
} from '@tests/support/nightFixtures';
import { formatTime, parseTime } from '@tests/support/testRuntime';

async function playRestlessMinute(app, previousMinute) {
  await app.advanceTo(`${previousMinute}:45`);
  await app.playScene('quiet', 15);
  await app.playScene('restless', 50);
}

describe('the first ring', () => {
  it('starts in the first restless minute of the wake window', async () => {
    const app = await createSleepingRuntime({ now: '2027-01-13T06:00' });

    await playRestlessMinute(app, '2027-01-13T06:40');

    expect(formatTime(getSession(app).wokeAt)).toBe('2027-01-13T06:41');
  });

  it.each([
    ['before the wake window', '2027-01-13T06:00', 15],
    ['without a wake window', '2027-01-13T06:00', 0],
    ['in the first 20 minutes of the session', '2027-01-13T06:22', 30],
  ])('ignores restlessness %s', async (_title, now, windowMin) => {
    const app = await createSleepingRuntime({ now, alarm: { windowMin } });

    await playRestlessMinute(app, '2027-01-13T06:40');

    expect(getSession(app).state).toBe('recording');
  });

  it('starts at the target after a quiet wake window', async () => {
    const app = await createSleepingRuntime({ now: '2027-01-13T06:00' });

    await app.advanceTo('2027-01-13T07:01');

    expect(getSession(app).wokeAt).toBe(parseTime('2027-01-13T07:00'));
  });

  it('starts on a playback event when timers and the microphone have stopped', async () => {
    const app = await createSleepingRuntime();
    await setLifecycleState(app, 'background');
    app.clock.areTimersRunning = false;

    await setClock(app, '2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('starts on microphone input when timers and playback events have stopped', async () => {
    const app = await createSleepingRuntime();
    app.clock.areTimersRunning = false;
    app.backgroundAudio.emitHeartbeat = () => undefined;

    await app.advanceTo('2027-01-13T07:00:01');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('starts on a full disk', async () => {
    const app = await createSleepingRuntime();
    app.storage.isFull = true;

    await app.advanceTo('2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('starts when saving the report throws', async () => {
    const app = await createSleepingRuntime();
    app.nightRepository.saveNight = () => {
      throw new Error('saveNight failed');
    };

    await app.advanceTo('2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('does not start for an alarm that was switched off during the session', async () => {
    const app = await createSleepingRuntime();

    await updateFirstAlarm(app, { enabled: false });
    await app.advanceTo('2027-01-13T07:05');

    expect(getSession(app).state).toBe('recording');
  });

  it('starts at once when the clock is set past the target', async () => {
    const app = await createSleepingRuntime();

    await setClock(app, '2027-01-13T09:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('starts at once when a change of time zone skips the target', async () => {
    const app = await createSleepingRuntime();

    app.clock.timeZone = 'Pacific/Noumea';
    await advanceSeconds(app, 1);

    expect(isAlarmPlaying(app)).toBe(true);
  });
});

describe('startSession', () => {
  it('keeps the screen on and starts the microphone', async () => {
    const app = await createSleepingRuntime();

    expect([app.keepAwake.isLockHeld, app.backgroundAudio.isCapturing]).toEqual([true, true]);
  });

  it('does nothing while a session runs', async () => {
    const app = await createSleepingRuntime();
    const session = getSession(app);

    await startSession(app);

    expect(getSession(app)).toBe(session);
  });
});

describe('finishSession', () => {
  it('releases the player, the audio session and the screen', async () => {
    const app = await createRingingRuntime();

    await finishSession(app);

    expect(isAlarmPlaying(app)).toBe(false);
    expect(app.backgroundAudio.session).toBeNull();
    expect(app.keepAwake.isLockHeld).toBe(false);
  });

  it('requests the report of the night', async () => {
    const app = await createRingingRuntime();

    await finishSession(app);

    expect(app.store.getState().routeRequests).toEqual([
      { kind: 'report', nightId: getLatestNight(app).id },
    ]);
  });

  it('cancels the repeats of the dismissed backup', async () => {
    const app = await createRingingRuntime();

    await finishSession(app);

    expect(listPendingTimes(app)[0]).toBe('2027-01-14T07:00');
  });

  it('removes the delivered backup, which stops its sound', async () => {
    const app = await createRingingRuntime();

    await finishSession(app);

    expect(app.notifier.displayedNotifications).toEqual([]);
  });

  it('keeps the alarm when the session ends before the ring', async () => {
    const app = await createSleepingRuntime();

    await finishSession(app);

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:00');
  });

  it('dismisses two alarms with the same target together', async () => {
    const app = await createSleepingRuntime();
    await app.addAlarm();
    await app.advanceTo('2027-01-13T07:00');

    await finishSession(app);
    await app.advanceTo('2027-01-13T07:01');

    expect(getSession(app)).toBeNull();
  });
});

it('ends a session after 16 hours', async () => {
  const app = await createSleepingRuntime({ alarm: null });

  await setClock(app, '2027-01-13T22:51');

  expect(getSession(app)).toBeNull();
  expect(getLatestNight(app)).toMatchObject({ state: 'finished', durationMin: 960 });
});
