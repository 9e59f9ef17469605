import {
  addHourlyEvents,
  createSignedInRuntime,
  findPlan,
  listMonitoredTitles,
  moveEvent,
} from '@tests/support/scheduleFixtures';

async function createRuntimeWithUsedQuota(now = '2027-01-12T20:00', eventDate = '2027-01-13') {
  const app = await createSignedInRuntime({ now });
  const planIds = await addHourlyEvents(app, 4, eventDate);
  planIds.slice(0, 3).forEach((planId) => app.monitorController.setMonitoring(planId, true));
  return { app, planIds };
}

describe('the free monitoring quota', () => {
  it('refuses a fourth event in the week', async () => {
    const { app, planIds } = await createRuntimeWithUsedQuota();

    expect(app.monitorController.setMonitoring(planIds[3], true)).toBe(false);
    expect(listMonitoredTitles(app)).toEqual(['予定1', '予定2', '予定3']);
  });

  it('refunds nothing for switching off', async () => {
    const { app, planIds } = await createRuntimeWithUsedQuota();

    app.monitorController.setMonitoring(planIds[0], false);

    expect(app.monitorController.setMonitoring(planIds[3], true)).toBe(false);
  });

  it('allows the same event again, also after it has moved', async () => {
    const { app, planIds } = await createRuntimeWithUsedQuota();
    app.monitorController.setMonitoring(planIds[0], false);

    moveEvent(app, '予定1', '2027-01-13T18:00');
    await app.scheduleController.refreshSchedule();

    expect(app.monitorController.setMonitoring(findPlan(app, '予定1').id, true)).toBe(true);
  });

  it('survives a relaunch', async () => {
    const { app, planIds } = await createRuntimeWithUsedQuota();

    const { monitorController } = await app.relaunchApp();

    expect(monitorController.setMonitoring(planIds[3], true)).toBe(false);
  });

  it.each([
    ['is still used up on Sunday at 23:59', '2027-01-17T23:59', false],
    ['resets on Monday at 00:00', '2027-01-18T00:00', true],
  ])('%s', async (_, time, expectedResult) => {
    const { app, planIds } = await createRuntimeWithUsedQuota('2027-01-17T23:50', '2027-01-18');

    await app.advanceTo(time);

    expect(app.monitorController.setMonitoring(planIds[3], true)).toBe(expectedResult);
  });

  it('does not limit a premium user', async () => {
    const { app, planIds } = await createRuntimeWithUsedQuota();

    await app.entitlementController.purchaseProduct('trial');

    expect(app.monitorController.setMonitoring(planIds[3], true)).toBe(true);
  });
});
