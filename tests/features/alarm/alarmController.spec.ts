import {
  createRingingRuntime,
  getFirstAlarm,
  listPendingTimes,
  relaunchAt,
  updateFirstAlarm,
} from '@tests/support/nightFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';
import { StorageError } from '~/state/recordStore';
import { selectWakeCheck } from '~/state/selectors';

async function createRuntimeWithAlarm(settings = {}) {
  const app = await createTestRuntime();
  await app.addAlarm(settings);
  return app;
}

it('keeps an alarm across a relaunch', async () => {
  const app = await createRuntimeWithAlarm({ label: '出張', targetTime: '05:45' });

  const relaunchedApp = await app.relaunchApp();

  expect(getFirstAlarm(relaunchedApp)).toMatchObject({ label: '出張', targetTime: '05:45' });
});

it('refuses a 21st alarm', async () => {
  const app = await createTestRuntime();
  const addAlarm = () =>
    app.alarmController.addAlarm({ ...DEFAULT_ALARM_SETTINGS, enabled: false });
  Array.from({ length: 20 }, addAlarm);

  expect(addAlarm).toThrow('alarms.length must be below 20, received 20');
});

it('rejects an invalid edit and keeps the alarm', async () => {
  const app = await createRuntimeWithAlarm();

  expect(() => updateFirstAlarm(app, { targetTime: '25:00' })).toThrow('targetTime');
  expect(getFirstAlarm(app).targetTime).toBe('07:00');
});

it('rejects an edit that cannot be stored and keeps the alarm', async () => {
  const app = await createRuntimeWithAlarm();
  app.storage.isFull = true;

  expect(() => updateFirstAlarm(app, { targetTime: '08:00' })).toThrow(StorageError);
  expect(getFirstAlarm(app).targetTime).toBe('07:00');
});

it('cancels the notifications of a deleted alarm', async () => {
  const app = await createRuntimeWithAlarm();

  app.alarmController.deleteAlarm(getFirstAlarm(app).id);
  await flushPromises();

  expect(app.notifier.listPendingNotifications()).toEqual([]);
});

it('skips the next ring and its reminder', async () => {
  const app = await createRuntimeWithAlarm();

  app.alarmController.skipNextRing(getFirstAlarm(app).id);
  await flushPromises();

  expect(listPendingTimes(app)[0]).toBe('2027-01-14T07:00');
  expect(listPendingTimes(app, 'reminder')[0]).toBe('2027-01-13T22:30');
});

it('restores a skipped ring', async () => {
  const app = await createRuntimeWithAlarm();
  app.alarmController.skipNextRing(getFirstAlarm(app).id);
  await flushPromises();

  app.alarmController.restoreNextRing(getFirstAlarm(app).id);
  await flushPromises();

  expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:00');
});

it('moves only the ring that is too late for the first departure', async () => {
  const app = await createRuntimeWithAlarm();
  await app.signInWithHome();
  await app.addEvent('会議', '2027-01-13T08:30');

  app.alarmController.moveRingEarlier(selectWakeCheck(app.store.getState()));
  await flushPromises();

  expect(listPendingTimes(app).slice(0, 5)).toEqual([
    '2027-01-13T06:40',
    '2027-01-13T06:41',
    '2027-01-13T06:42',
    '2027-01-13T06:43',
    '2027-01-14T07:00',
  ]);
});

it('switches off the bedtime reminder of every alarm', async () => {
  const app = await createRuntimeWithAlarm();
  await app.addAlarm({ targetTime: '09:00', repeatDays: [0, 6] });

  app.alarmController.setBedtimeReminders(false);
  await flushPromises();

  expect(listPendingTimes(app, 'reminder')).toEqual([]);
});

it.each([
  ['07:59', true],
  ['08:00', false],
])(
  'at %s leaves an unanswered one-time 07:00 alarm with enabled %s',
  async (wallTime, expectedEnabled) => {
    const app = await createRuntimeWithAlarm({ repeatDays: [] });

    const relaunchedApp = await relaunchAt(app, `2027-01-13T${wallTime}`);

    expect(getFirstAlarm(relaunchedApp).enabled).toBe(expectedEnabled);
  },
);

it('clears the notice of a missed alarm', async () => {
  const app = await createRingingRuntime();
  await app.advanceTo('2027-01-13T07:48');

  app.alarmController.dismissMissedAlarm();

  expect(app.store.getState().missedAlarm).toBeNull();
});
