import {
  createSleepingRuntime,
  isAlarmPlaying,
  listDeliveredTimes,
  listPendingTimes,
  setLifecycleState,
} from '@tests/support/nightFixtures';
import { createTestRuntime, formatTime } from '@tests/support/testRuntime';

it.each([
  ['active', '2027-01-12T20:05'],
  ['background', '2027-01-12T20:00'],
])('in the state %s displays %s five minutes after 20:00', async (state, expectedTime) => {
  const app = await createTestRuntime();
  await setLifecycleState(app, state);

  await app.advanceTo('2027-01-12T20:05');

  expect(formatTime(app.store.getState().displayedAt)).toBe(expectedTime);
});

it('opens the schedule for a tap on a departure notification', async () => {
  const { notifier, store } = await createTestRuntime();

  notifier.tapNotification('departure/leave/plan-1/0');

  expect(store.getState().routeRequests).toEqual([{ kind: 'schedule' }]);
});

it('moves the backup within a second of a change of time zone', async () => {
  const app = await createTestRuntime();
  await app.addAlarm();

  app.clock.timeZone = 'Asia/Bangkok';
  await app.advanceTo('2027-01-12T20:00:01');

  expect(listPendingTimes(app)[0]).toBe('2027-01-13T09:00');
});

it('follows the connectivity', async () => {
  const { network, store } = await createTestRuntime();

  network.setOnline(false);

  expect(store.getState().isOnline).toBe(false);
});

it('logs a failed task of a background run and resolves', async () => {
  const app = await createTestRuntime();
  app.clipStore.listClips = () => {
    throw new Error('listClips failed');
  };

  await app.runBackgroundTask();

  expect(app.loggedErrors).toMatchObject([{ message: 'deleteObsoleteClips failed' }]);
});

it('rings and fires the backup while the server never answers', async () => {
  const app = await createSleepingRuntime({ alarm: { followsSchedule: true } });
  await app.signInWithHome();
  await app.addEvent('会議', '2027-01-13T09:00');
  for (const route of Object.keys(app.backend.handlers))
    app.backend.handlers[route] = () => new Promise(() => undefined);

  const relaunchedApp = await app.relaunchApp();
  await relaunchedApp.advanceTo('2027-01-13T07:00');

  expect([isAlarmPlaying(app), listDeliveredTimes(app)]).toEqual([true, ['2027-01-13T07:00']]);
});
