import {
  createRingingRuntime,
  getFirstAlarm,
  listPendingTimes,
  relaunchAt,
  setLifecycleState,
  snoozeAlarm,
  updateFirstAlarm,
} from '@tests/support/nightFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';

/** The alarm rings once, on Wednesday at 07:00. */
async function createRuntimeWithAlarm() {
  const app = await createTestRuntime();
  await app.addAlarm({ repeatDays: [] });
  return app;
}

function rejectNextCall(app, methodName) {
  jest.spyOn(app.notifier, methodName).mockRejectedValueOnce(new Error(`${methodName} failed`));
}

/** Lets `callCount` calls reach the system; the last of them never settles. */
function suspendAfterCalls(app, callCount) {
  let remainingCount = callCount;
  for (const methodName of ['schedule', 'cancel']) {
    const callNotifier = app.notifier[methodName].bind(app.notifier);
    app.notifier[methodName] = async (...parameters) => {
      await callNotifier(...parameters);
      if (--remainingCount === 0) await new Promise(() => undefined);
    };
  }
}

it('stores the IDs of the next backup and reminder in the alarm', async () => {
  const app = await createRuntimeWithAlarm();

  const [reminder, backup] = app.notifier.listPendingNotifications();

  expect(getFirstAlarm(app)).toMatchObject({
    reminderNotifId: reminder.id,
    backupNotifId: backup.id,
  });
});

it('cancels the backup and the reminder of a disabled alarm', async () => {
  const app = await createRuntimeWithAlarm();

  await updateFirstAlarm(app, { enabled: false });

  expect(app.notifier.listPendingNotifications()).toEqual([]);
});

it('replaces a backup whose sound has changed', async () => {
  const app = await createRuntimeWithAlarm();

  await updateFirstAlarm(app, { soundId: 'marimba' });

  expect(app.notifier.listPendingNotifications()[1].options.soundId).toBe('marimba');
});

it('schedules nothing when nothing has changed', async () => {
  const app = await createRuntimeWithAlarm();
  const scheduleSpy = jest.spyOn(app.notifier, 'schedule');

  await app.notificationController.syncNotifications();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

it.each([
  ['a launch', (app) => app.relaunchApp()],
  ['a return to the foreground', (app) => setLifecycleState(app, 'active')],
  ['a background run', (app) => app.runBackgroundTask()],
])('restores at %s a backup that the system has dropped', async (_title, runApp) => {
  const app = await createRuntimeWithAlarm();
  await app.notifier.cancel(getFirstAlarm(app).backupNotifId);

  await runApp(app);

  expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:00');
});

it('replenishes exhausted backups in a background run', async () => {
  const app = await createTestRuntime();
  await app.addAlarm();
  const relaunchedApp = await relaunchAt(app, '2027-06-01T12:00', 'background');

  await relaunchedApp.runBackgroundTask();

  expect(listPendingTimes(app)[0]).toBe('2027-06-02T07:00');
});

it('schedules the backups once the permission is granted', async () => {
  const app = await createTestRuntime({ isFreshInstall: true });
  await app.addAlarm();
  expect(listPendingTimes(app)).toEqual([]);

  await app.permissionController.requestPermission('notifications');
  await flushPromises();

  expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:00');
});

it('schedules the backup of a snooze on a full disk', async () => {
  const app = await createRingingRuntime();
  app.storage.isFull = true;

  await snoozeAlarm(app);

  expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:09');
});

describe('a failed call', () => {
  it('is reported in the state', async () => {
    const app = await createRuntimeWithAlarm();
    rejectNextCall(app, 'schedule');

    await app.notificationController.rescheduleNotifications();

    expect(app.store.getState().hasNotificationFailure).toBe(true);
  });

  it('is retried in the next minute', async () => {
    const app = await createRuntimeWithAlarm();
    await app.notifier.cancel(getFirstAlarm(app).backupNotifId);
    rejectNextCall(app, 'schedule');
    await app.notificationController.rescheduleNotifications();

    await app.advanceTo('2027-01-12T20:01');

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T07:00');
    expect(app.store.getState().hasNotificationFailure).toBe(false);
  });

  it('does not block the calls after it', async () => {
    const app = await createRuntimeWithAlarm();
    jest.spyOn(app.notifier, 'cancel').mockRejectedValue(new Error('cancel failed'));

    await updateFirstAlarm(app, { targetTime: '06:00' });

    expect(listPendingTimes(app)).toContain('2027-01-13T06:03');
  });
});

describe.each([1, 2, 6, 7])('a kill after call %i of an edit', (callCount) => {
  async function createKilledRuntime() {
    const app = await createRuntimeWithAlarm();
    suspendAfterCalls(app, callCount);
    await updateFirstAlarm(app, { targetTime: '06:00' });
    app.killApp();
    return app;
  }

  it('leaves a backup at the new target', async () => {
    const app = await createKilledRuntime();

    expect(listPendingTimes(app)[0]).toBe('2027-01-13T06:00');
  });

  it('leaves no notification that the next process cannot cancel', async () => {
    const app = await (await createKilledRuntime()).relaunchApp();

    await updateFirstAlarm(app, { enabled: false });

    expect(app.notifier.listPendingNotifications()).toEqual([]);
  });
});
