import { buildErrorResponse } from '@dev/backend.fake';
import {
  addHourlyEvents,
  createSignedInRuntime,
  listMonitoredTitles,
  listRequestInputs,
} from '@tests/support/scheduleFixtures';
import { parseTime } from '@tests/support/testRuntime';

/** By default, the trial ends on Tuesday at 20:00, five minutes after `now`. */
async function createRuntimeBeforeExpiry(
  purchaseTime = '2027-01-05T20:00',
  now = '2027-01-12T19:55',
) {
  const app = await createSignedInRuntime({ now: purchaseTime });
  await app.entitlementController.purchaseProduct('trial');
  app.clock.setNow(parseTime(now));
  return app;
}

async function monitorEvents(app, eventCount, date) {
  for (const planId of await addHourlyEvents(app, eventCount, date))
    app.monitorController.setMonitoring(planId, true);
}

describe('a cached entitlement', () => {
  it.each([
    ['19:59', true],
    ['20:00', false],
  ])('in an offline launch at %s has premium %s', async (time, expectedPremium) => {
    const app = await createRuntimeBeforeExpiry();
    app.killApp();
    app.network.setOnline(false);
    app.clock.setNow(parseTime(`2027-01-12T${time}`));

    const { store } = await app.relaunchApp();

    expect(store.getState().entitlement.premium).toBe(expectedPremium);
  });

  it('holds while the server fails', async () => {
    const app = await createRuntimeBeforeExpiry();
    app.backend.handlers['POST /entitlement/receipt'] = () => buildErrorResponse('internal_error');

    await app.entitlementController.refreshEntitlement();

    expect(app.entitlementController.checkIsPremium()).toBe(true);
  });

  it('ends at launch when the store has ended the purchase early', async () => {
    const app = await createRuntimeBeforeExpiry();
    app.billing.expirePurchase();

    const relaunchedApp = await app.relaunchApp();

    expect(relaunchedApp.store.getState().entitlement.premium).toBe(false);
  });
});

describe('expiry while the app runs', () => {
  it('tells the user', async () => {
    const app = await createRuntimeBeforeExpiry();

    await app.advanceTo('2027-01-12T20:00');

    expect(app.store.getState().expiryNotice).toEqual({ stoppedMonitorCount: 0 });
  });

  it('posts the receipt to the server', async () => {
    const app = await createRuntimeBeforeExpiry();
    app.backend.requests.length = 0;

    await app.advanceTo('2027-01-12T20:00');

    expect(listRequestInputs(app, 'POST /entitlement/receipt')).toHaveLength(1);
  });

  it('is not undone by a server whose clock lags', async () => {
    const app = await createRuntimeBeforeExpiry();
    const { entitlement } = app.store.getState();
    app.backend.handlers['POST /entitlement/receipt'] = () => ({ status: 200, data: entitlement });

    await app.advanceTo('2027-01-12T20:00');

    expect(app.store.getState().entitlement.premium).toBe(false);
  });

  it('turns off monitoring above the free limit', async () => {
    const app = await createRuntimeBeforeExpiry();
    await monitorEvents(app, 5, '2027-01-13');

    await app.advanceTo('2027-01-12T20:00');

    expect(listMonitoredTitles(app)).toEqual(['予定1', '予定2', '予定3']);
  });

  it('counts only upcoming events in the notice', async () => {
    const app = await createRuntimeBeforeExpiry();
    await monitorEvents(app, 4, '2027-01-12');
    await monitorEvents(app, 2, '2027-01-13');

    await app.advanceTo('2027-01-12T20:00');

    expect(app.store.getState().expiryNotice).toEqual({ stoppedMonitorCount: 2 });
  });

  it('also limits the events that were switched on in the previous week', async () => {
    const app = await createRuntimeBeforeExpiry('2027-01-11T00:10', '2027-01-17T23:55');
    await monitorEvents(app, 5, '2027-01-18');
    await app.advanceTo('2027-01-18T00:05');
    app.monitorController.setMonitoring((await app.addEvent('会食', '2027-01-18T19:00')).id, true);

    await app.advanceTo('2027-01-18T00:10');

    expect(listMonitoredTitles(app)).toEqual(['予定1', '予定2', '予定3', '会食']);
  });
});

describe('a subscription that has renewed in the store', () => {
  async function createRuntimeAfterRenewal() {
    const app = await createRuntimeBeforeExpiry();
    await monitorEvents(app, 4, '2027-01-13');
    app.billing.grantProduct('monthly');
    await app.advanceTo('2027-01-12T20:00');
    return app;
  }

  it('continues without an expiry notice', async () => {
    const app = await createRuntimeAfterRenewal();

    expect(app.store.getState()).toMatchObject({
      entitlement: { source: 'monthly' },
      expiryNotice: null,
    });
  });

  it('keeps monitoring above the free limit', async () => {
    expect(listMonitoredTitles(await createRuntimeAfterRenewal())).toEqual([
      '予定1',
      '予定2',
      '予定3',
      '予定4',
    ]);
  });
});
