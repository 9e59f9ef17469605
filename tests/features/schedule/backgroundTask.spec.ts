import {
  createRuntimeWithMeeting,
  createSignedInRuntime,
  findPlan,
  getLeaveBy,
  getPlanStatus,
  listAlerts,
} from '@tests/support/scheduleFixtures';
import { flushPromises, formatTime, parseTime } from '@tests/support/testRuntime';

/** Launches the killed app without a screen, and suspends it as soon as the task resolves. */
async function runBackgroundLaunch(app, time) {
  app.killApp();
  app.lifecycle.setState('background');
  app.clock.setNow(parseTime(time));
  const backgroundApp = await app.relaunchApp();
  await backgroundApp.runBackgroundTask();
  app.killApp();
  return backgroundApp;
}

function listPendingTimes(app, kind) {
  return app.notifier
    .listPendingNotifications()
    .filter(({ options }) => options.kind === kind)
    .map(({ at }) => formatTime(at));
}

async function createMonitoringRuntime() {
  const app = await createRuntimeWithMeeting();
  app.monitorController.setMonitoring(findPlan(app).id, true);
  await flushPromises();
  return app;
}

describe('the background task in a launch without a screen', () => {
  it('delivers a traffic alert before it resolves', async () => {
    const app = await createMonitoringRuntime();
    app.backend.trafficDelayMin = 20;

    await runBackgroundLaunch(app, '2027-01-13T06:07');

    expect(listAlerts(app)).toMatchObject([{ at: '2027-01-13T06:07' }]);
  });

  it('does not repeat the alert in the next launch', async () => {
    const app = await createMonitoringRuntime();
    app.backend.trafficDelayMin = 20;

    await runBackgroundLaunch(app, '2027-01-13T06:07');
    await runBackgroundLaunch(app, '2027-01-13T06:30');

    expect(listAlerts(app)).toHaveLength(1);
  });

  it('rechecks no plan that departs in more than 3 hours', async () => {
    const app = await createMonitoringRuntime();
    app.backend.trafficDelayMin = 20;

    expect(getLeaveBy(await runBackgroundLaunch(app, '2027-01-13T05:09'))).toBe('08:10');
  });

  it('keeps the departure as stale while offline', async () => {
    const app = await createMonitoringRuntime();
    app.network.setOnline(false);

    const backgroundApp = await runBackgroundLaunch(app, '2027-01-13T06:07');

    expect([getLeaveBy(backgroundApp), getPlanStatus(backgroundApp)]).toEqual(['08:10', 'stale']);
  });

  it('schedules the reminder of an event that has come into range', async () => {
    const app = await createSignedInRuntime();
    await app.addEvent('会議', '2027-01-14T09:00');

    await runBackgroundLaunch(app, '2027-01-13T02:00');

    expect(listPendingTimes(app, 'departure')).toEqual(['2027-01-14T08:00']);
  });

  it('moves the backup of an alarm that follows the schedule', async () => {
    const app = await createRuntimeWithMeeting();
    await app.addAlarm({ followsSchedule: true });
    app.backend.trafficDelayMin = 30;

    await runBackgroundLaunch(app, '2027-01-13T05:00');

    expect(listPendingTimes(app, 'alarm')[0]).toBe('2027-01-13T06:40');
  });
});
