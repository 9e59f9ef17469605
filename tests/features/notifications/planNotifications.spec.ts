import {
  createRingingRuntime,
  createSleepingRuntime,
  EVERY_DAY,
  listDeliveredTimes,
  listPendingTimes,
  relaunchAt,
} from '@tests/support/nightFixtures';
import { createTestRuntime, formatTime, parseTime } from '@tests/support/testRuntime';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';

describe('backups', () => {
  it('repeat three times for the next ring only', async () => {
    const app = await createTestRuntime();

    await app.addAlarm();

    expect(listPendingTimes(app).slice(0, 6)).toEqual([
      '2027-01-13T07:00',
      '2027-01-13T07:01',
      '2027-01-13T07:02',
      '2027-01-13T07:03',
      '2027-01-14T07:00',
      '2027-01-15T07:00',
    ]);
  });

  it('carry the time, label and sound of the alarm', async () => {
    const app = await createTestRuntime();

    await app.addAlarm({ label: '出張', soundId: 'marimba', bedtimeReminder: false });

    expect(app.notifier.listPendingNotifications()[0]).toMatchObject({
      title: '07:00 出張',
      options: { kind: 'alarm', soundId: 'marimba' },
    });
  });

  it('leave out a public holiday when the alarm skips holidays', async () => {
    const app = await createTestRuntime({ now: '2027-02-10T20:00' });

    await app.addAlarm({ skipsHolidays: true });

    expect(listPendingTimes(app)[0]).toBe('2027-02-12T07:00');
  });

  it('end with one that asks the user to open the app', async () => {
    const app = await createTestRuntime();

    await app.addAlarm({ repeatDays: EVERY_DAY, bedtimeReminder: false });

    const pending = app.notifier.listPendingNotifications();
    expect(pending.filter(({ body }) => body.includes('開いてください'))).toEqual([pending[59]]);
  });

  it('cover the next ring of the 20th alarm within 60 notifications', async () => {
    const app = await createTestRuntime();
    for (let index = 0; index < 19; index++)
      app.alarmController.addAlarm({ ...DEFAULT_ALARM_SETTINGS, repeatDays: [] });

    await app.addAlarm({ targetTime: '10:00', repeatDays: [0] });

    expect(app.notifier.listPendingNotifications()).toHaveLength(60);
    expect(listPendingTimes(app).at(-1)).toBe('2027-01-17T10:00');
  });

  it('keep their repeats while a ring is unanswered', async () => {
    const app = await createRingingRuntime();

    await app.runBackgroundTask();

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:01');
  });

  it.each([
    ['repeating', EVERY_DAY],
    ['one-time', []],
  ])(
    'fire once, at once, when a change of time zone skips a %s alarm',
    async (_title, repeatDays) => {
      const app = await createTestRuntime();
      await app.addAlarm({ repeatDays });
      app.killApp();
      app.clock.timeZone = 'Pacific/Noumea';
      const relaunchedApp = await relaunchAt(app, '2027-01-13T06:30', 'background');

      await relaunchedApp.runBackgroundTask();
      await relaunchedApp.runBackgroundTask();

      expect(listDeliveredTimes(app)).toEqual([formatTime(parseTime('2027-01-13T07:00+11:00'))]);
    },
  );

  it('do not fire again after travel that follows the ring', async () => {
    const app = await createTestRuntime();
    await app.addAlarm({ repeatDays: [] });
    app.killApp();
    app.clock.timeZone = 'Pacific/Guam';

    await relaunchAt(app, '2027-01-13T07:30');

    expect(listDeliveredTimes(app)).toHaveLength(4);
  });
});

describe('bedtime reminders', () => {
  it('are set for 22:30 from Sunday to Thursday for weekdays at 07:00', async () => {
    const app = await createTestRuntime();

    await app.addAlarm();

    expect(listPendingTimes(app, 'reminder').slice(0, 5)).toEqual([
      '2027-01-12T22:30',
      '2027-01-13T22:30',
      '2027-01-14T22:30',
      '2027-01-17T22:30',
      '2027-01-18T22:30',
    ]);
  });

  it('are not sent for a time that has just passed', async () => {
    const app = await createTestRuntime({ now: '2027-01-12T22:30:10' });

    await app.addAlarm();

    expect(app.notifier.deliveries).toEqual([]);
  });

  it('do not disturb a user who is already in bed', async () => {
    const app = await createSleepingRuntime({ now: '2027-01-12T22:00' });

    expect(listPendingTimes(app, 'reminder')[0]).toBe('2027-01-13T22:30');
  });

  it.each([
    ['records', createSleepingRuntime],
    ['rings', createRingingRuntime],
  ])('stay set for the evening while a morning session %s', async (_title, createRuntime) => {
    const app = await createRuntime();

    expect(listPendingTimes(app, 'reminder')[0]).toBe('2027-01-13T22:30');
  });
});
