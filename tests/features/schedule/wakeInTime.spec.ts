import {
  addHourlyEvents,
  createRuntimeWithMeeting,
  createSignedInRuntime,
  findPlan,
  getLeaveBy,
} from '@tests/support/scheduleFixtures';
import { flushPromises, formatTime, parseTime } from '@tests/support/testRuntime';
import { countRemainingFreeUses } from '~/domain/entitlement/monitorQuota';
import { selectNextOccurrence, selectWakeCheck } from '~/state/selectors';

/** With 60 minutes of preparation, the 07:00 alarm has 10 minutes to spare for 08:10. */
async function createNightRuntime({ now = '2027-01-13T03:50', followsSchedule = true } = {}) {
  const app = await createRuntimeWithMeeting({ now });
  await app.addAlarm({ followsSchedule });
  return app;
}

function getRingTime(app) {
  return formatTime(selectNextOccurrence(app.store.getState()).targetAt).slice(11);
}

function listBackupTimes(app) {
  return app.notifier
    .listPendingNotifications()
    .filter(({ options }) => options.kind === 'alarm')
    .map(({ at }) => formatTime(at));
}

function countRemainingUses(app) {
  return countRemainingFreeUses(app.store.getState().monitorQuota, '2027-01-13');
}

async function consumeQuota(app, useCount) {
  for (const planId of await addHourlyEvents(app, useCount))
    app.monitorController.setMonitoring(planId, true);
}

describe('a manual move', () => {
  async function createRuntimeAfterMove() {
    const app = await createSignedInRuntime();
    await app.addEvent('会議', '2027-01-13T08:00');
    await app.addAlarm();
    app.alarmController.moveRingEarlier(selectWakeCheck(app.store.getState()));
    await flushPromises();
    return app;
  }

  it('leaves the preparation time before the first departure', async () => {
    const app = await createRuntimeAfterMove();

    expect([getRingTime(app), getLeaveBy(app)]).toEqual(['06:10', '07:10']);
  });

  it('leaves the following occurrence at its usual time', async () => {
    expect(listBackupTimes(await createRuntimeAfterMove())).toContain('2027-01-14T07:00');
  });
});

describe('an alarm that follows the schedule', () => {
  it.each([
    ['snow', { weatherCode: 'snow' }, '2027-01-13T06:55'],
    ['traffic', { trafficDelayMin: 30 }, '2027-01-13T06:40'],
  ])('rings earlier with the reason %s', async (expectedReason, conditions, expectedTime) => {
    const app = await createNightRuntime();
    app.sessionController.startSession();

    Object.assign(app.backend, conditions);
    await app.advanceTo(expectedTime);

    expect(app.store.getState().session).toMatchObject({
      state: 'ringing',
      wokeAt: parseTime(expectedTime),
      occurrences: [{ delayReason: expectedReason }],
    });
  });

  it('moves its wake window', async () => {
    const app = await createNightRuntime();

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:05');

    expect(formatTime(selectNextOccurrence(app.store.getState()).windowStartAt)).toBe(
      '2027-01-13T06:10',
    );
  });

  it('moves the backups of that occurrence only', async () => {
    const app = await createNightRuntime();

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:05');

    expect(listBackupTimes(app).slice(0, 5)).toEqual([
      '2027-01-13T06:40',
      '2027-01-13T06:41',
      '2027-01-13T06:42',
      '2027-01-13T06:43',
      '2027-01-14T07:00',
    ]);
  });

  it.each([
    ['stays while the spare time absorbs the delay', [10], '07:00'],
    ['moves again when the delay grows', [20, 35], '06:35'],
    ['moves by at most 60 minutes in total', [50, 120], '06:00'],
    ['never moves later when the delay clears', [30, 0], '06:40'],
  ])('%s', async (_, delaysMin, expectedTime) => {
    const app = await createNightRuntime();

    for (const [index, delayMin] of delaysMin.entries()) {
      app.backend.trafficDelayMin = delayMin;
      await app.advanceTo(['2027-01-13T04:05', '2027-01-13T04:20'][index]);
    }

    expect(getRingTime(app)).toBe(expectedTime);
  });

  it('rings in the next minute when the needed time has passed', async () => {
    const app = await createNightRuntime({ now: '2027-01-13T06:25' });

    app.backend.trafficDelayMin = 60;
    await app.advanceTo('2027-01-13T06:41');

    expect(app.store.getState().session?.state).toBe('ringing');
  });

  it('stays with the option off, also for a monitored event', async () => {
    const app = await createNightRuntime({ now: '2027-01-13T05:30', followsSchedule: false });
    app.monitorController.setMonitoring(findPlan(app).id, true);

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T05:50');

    expect([getRingTime(app), getLeaveBy(app)]).toEqual(['07:00', '07:40']);
  });

  it('rings as last planned while offline', async () => {
    const app = await createNightRuntime();
    app.backend.trafficDelayMin = 20;
    await app.advanceTo('2027-01-13T04:05');

    app.network.setOnline(false);
    app.backend.trafficDelayMin = 50;
    await app.advanceTo('2027-01-13T04:40');

    expect(getRingTime(app)).toBe('06:50');
  });

  it('does not repeat a move that the user has undone, even after a relaunch', async () => {
    const app = await createNightRuntime();
    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:05');

    app.alarmController.restoreNextRing(app.store.getState().alarms[0].id);
    const relaunchedApp = await app.relaunchApp();
    await relaunchedApp.advanceTo('2027-01-13T04:25');

    expect(getRingTime(relaunchedApp)).toBe('07:00');
  });
});

describe('overnight rechecks', () => {
  it('count as one use of the free quota', async () => {
    const app = await createNightRuntime();

    await app.advanceTo('2027-01-13T04:40');

    expect(countRemainingUses(app)).toBe(2);
  });

  it.each([
    ['offline', (app) => app.network.setOnline(false)],
    ['signed out', (app) => app.accountController.signOut()],
  ])('use no quota while %s', async (_, disconnect) => {
    const app = await createNightRuntime({ now: '2027-01-13T03:30' });

    await disconnect(app);
    await app.advanceTo('2027-01-13T04:20');

    expect(countRemainingUses(app)).toBe(3);
  });

  it('do not run once the free quota is used up', async () => {
    const app = await createNightRuntime();
    await consumeQuota(app, 3);

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:20');

    expect([getRingTime(app), getLeaveBy(app)]).toEqual(['07:00', '08:10']);
  });

  it('run for an event that is among the three free ones', async () => {
    const app = await createNightRuntime();
    app.monitorController.setMonitoring(findPlan(app).id, true);
    await consumeQuota(app, 2);

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:20');

    expect(getRingTime(app)).toBe('06:40');
  });

  it('run above the free quota for a premium user', async () => {
    const app = await createNightRuntime();
    await app.entitlementController.purchaseProduct('trial');
    await consumeQuota(app, 3);

    app.backend.trafficDelayMin = 30;
    await app.advanceTo('2027-01-13T04:20');

    expect(getRingTime(app)).toBe('06:40');
  });
});
