import {
  advanceSeconds,
  createRingingRuntime,
  createSleepingRuntime,
  finishSession,
  getLatestNight,
  getSession,
  isAlarmPlaying,
  listDeliveredTimes,
  listPendingTimes,
  relaunchAt,
  setClock,
  snoozeAlarm,
} from '@tests/support/nightFixtures';

describe('Snooze', () => {
  it('silences the alarm for nine minutes', async () => {
    const app = await createRingingRuntime();

    await snoozeAlarm(app);
    await app.advanceTo('2027-01-13T07:08:59');
    expect(isAlarmPlaying(app)).toBe(false);

    await advanceSeconds(app, 1);
    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('replaces the repeats of the backup with its own', async () => {
    const app = await createRingingRuntime({ repeatDays: [] });

    await snoozeAlarm(app);

    expect(listPendingTimes(app)).toEqual([
      '2027-01-13T07:09',
      '2027-01-13T07:10',
      '2027-01-13T07:11',
      '2027-01-13T07:12',
    ]);
  });

  it('keeps the backup at the target when it ends before the target', async () => {
    const app = await createSleepingRuntime({ now: '2027-01-13T06:15' });
    await app.advanceTo('2027-01-13T06:40:45');
    await app.playScene('quiet', 15);
    await app.playScene('restless', 50);

    await snoozeAlarm(app);

    expect(listPendingTimes(app)).toEqual(
      expect.arrayContaining(['2027-01-13T06:50', '2027-01-13T07:00']),
    );
  });

  it('does not grow when the clock is set back during it', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);

    await setClock(app, '2027-01-13T06:00');

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T06:09');
  });

  it('does not join an earlier snooze after the clock is set back', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);
    await app.advanceTo('2027-01-13T07:09');
    await setClock(app, '2027-01-13T06:00');

    await snoozeAlarm(app);

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T06:09');
  });

  it('does nothing before the ring', async () => {
    const app = await createSleepingRuntime();

    await snoozeAlarm(app);

    expect(getSession(app).state).toBe('recording');
  });

  it('is cancelled by Stop', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);

    await finishSession(app);
    await app.advanceTo('2027-01-13T07:15');

    expect(isAlarmPlaying(app)).toBe(false);
    expect(listDeliveredTimes(app)).toEqual(['2027-01-13T07:00']);
  });

  it('does not count towards the duration of the sleep', async () => {
    const app = await createRingingRuntime();
    await snoozeAlarm(app);
    await app.advanceTo('2027-01-13T07:09');

    await finishSession(app);

    expect(getLatestNight(app).durationMin).toBe(10);
  });
});

describe('an unanswered ring', () => {
  it.each([
    ['07:09', 'ringing'],
    ['07:10', 'snoozed'],
    ['07:19', 'ringing'],
    ['07:29', 'snoozed'],
    ['07:47', 'ringing'],
  ])('at %s is %s', async (wallTime, expectedState) => {
    const app = await createRingingRuntime();

    await app.advanceTo(`2027-01-13T${wallTime}`);

    expect(getSession(app).state).toBe(expectedState);
  });

  it('ends after the third time', async () => {
    const app = await createRingingRuntime();

    await app.advanceTo('2027-01-13T07:48');

    expect([getSession(app), isAlarmPlaying(app)]).toEqual([null, false]);
  });

  it('leaves one missed-alarm notification, also after a relaunch', async () => {
    const app = await createRingingRuntime();

    await app.advanceTo('2027-01-13T07:48');
    await relaunchAt(app, '2027-01-13T08:00');

    expect(
      app.notifier.deliveries.filter(({ options }) => options.kind === 'reminder'),
    ).toMatchObject([{ body: '07:00 のアラームは、応答がなかったため止まりました。' }]);
  });

  it('is counted from zero again after the user snoozes', async () => {
    const app = await createRingingRuntime();
    await app.advanceTo('2027-01-13T07:38');

    await snoozeAlarm(app);
    await app.advanceTo('2027-01-13T07:57');

    expect(getSession(app).state).toBe('snoozed');
  });
});
