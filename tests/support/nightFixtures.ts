import { SECOND_MS } from '~/domain/time/units';
import { createTestRuntime, flushPromises, formatTime, parseTime } from './testRuntime';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Starts a session, by default ten minutes before Wednesday's alarm. An `alarm` of null adds none. */
export async function createSleepingRuntime({
  now = '2027-01-13T06:50',
  timeZone = 'Asia/Tokyo',
  alarm = {},
  settings = {},
} = {}) {
  const app = await createTestRuntime({ now, timeZone });
  app.settingsController.updateSettings(settings);
  if (alarm) await app.addAlarm(alarm);
  await startSession(app);
  return app;
}

/** The alarm has just started to ring, on Wednesday at 07:00. */
export async function createRingingRuntime(alarm = {}) {
  const app = await createSleepingRuntime({ alarm });
  await app.advanceTo('2027-01-13T07:00');
  return app;
}

export function getSession(app) {
  return app.store.getState().session;
}

export function getFirstAlarm(app) {
  return app.store.getState().alarms[0];
}

export function getLatestNight(app) {
  return app.store.getState().nights[0];
}

export function openLatestReport(app) {
  return app.reportController.openReport(getLatestNight(app));
}

export function isAlarmPlaying(app) {
  return app.alarmPlayer.playback !== null;
}

export function startSession(app) {
  app.sessionController.startSession();
  return flushPromises();
}

export function snoozeAlarm(app) {
  app.sessionController.snoozeAlarm();
  return flushPromises();
}

export function finishSession(app) {
  app.sessionController.finishSession();
  return flushPromises();
}

export function updateFirstAlarm(app, changes) {
  app.alarmController.updateAlarm(getFirstAlarm(app).id, changes);
  return flushPromises();
}

export function setLifecycleState(app, state) {
  app.lifecycle.setState(state);
  return flushPromises();
}

/** Sets the clock in one step, without microphone input. */
export function setClock(app, time) {
  app.clock.setNow(parseTime(time));
  return flushPromises();
}

/** Advances second by second in a quiet room. */
export async function advanceSeconds(app, durationSec) {
  for (let index = 0; index < durationSec; index++)
    await app.advanceTo(new Date(app.clock.getNow() + SECOND_MS).toISOString());
}

/** Kills the app now, and returns the process that is launched at `time`. */
export async function relaunchAt(app, time, lifecycleState = 'active') {
  app.killApp();
  app.lifecycle.setState(lifecycleState);
  await setClock(app, time);
  return app.relaunchApp();
}

function listTimes(notifications, kind) {
  return notifications
    .filter(({ options }) => options.kind === kind)
    .map(({ at }) => formatTime(at))
    .sort();
}

/** Returns the times of the pending notifications of `kind`, in Japan time. */
export function listPendingTimes(app, kind = 'alarm') {
  return listTimes(app.notifier.listPendingNotifications(), kind);
}

export function listDeliveredTimes(app, kind = 'alarm') {
  return listTimes(app.notifier.deliveries, kind);
}
