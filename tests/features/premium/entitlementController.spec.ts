import { buildErrorResponse } from '@dev/backend.fake';
import { createSignedInRuntime } from '@tests/support/scheduleFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';

describe('a purchase', () => {
  it('of the trial grants premium for 7 days', async () => {
    const app = await createSignedInRuntime();

    expect(await app.entitlementController.purchaseProduct('trial')).toBe('purchased');
    expect(app.store.getState().entitlement).toEqual({
      premium: true,
      source: 'trial',
      expiresAt: '2027-01-19T11:00:00.000Z',
      trialUsed: true,
    });
  });

  it('of a second trial returns trialUsed', async () => {
    const app = await createSignedInRuntime();
    app.billing.grantProduct('trial');
    app.billing.expirePurchase();

    expect(await app.entitlementController.purchaseProduct('trial')).toBe('trialUsed');
  });

  it.each(['refused', 'pending'])('that is %s grants nothing', async (status) => {
    const app = await createSignedInRuntime();
    app.billing.purchaseStatus = status;

    expect(await app.entitlementController.purchaseProduct('monthly')).toBe(status);
    expect(app.entitlementController.checkIsPremium()).toBe(false);
  });

  it('is refused when the server does not accept the receipt', async () => {
    const app = await createSignedInRuntime();
    app.backend.handlers['POST /entitlement/receipt'] = () => buildErrorResponse('invalid_receipt');

    expect(await app.entitlementController.purchaseProduct('monthly')).toBe('refused');
  });

  it('that the server missed takes effect in the next refresh', async () => {
    const app = await createSignedInRuntime();
    app.network.setOnline(false);
    await expect(app.entitlementController.purchaseProduct('yearly')).rejects.toMatchObject({
      code: 'unreachable',
    });

    app.network.setOnline(true);
    await flushPromises();

    expect(app.store.getState().entitlement.source).toBe('yearly');
  });

  it('does not reach the store while signed out', async () => {
    const app = await createTestRuntime();

    await expect(app.entitlementController.purchaseProduct('trial')).rejects.toMatchObject({
      code: 'unauthorized',
    });
    expect((await app.billing.getEntitlement()).trialUsed).toBe(false);
  });
});

describe('restore', () => {
  it("grants the store account's subscription", async () => {
    const app = await createSignedInRuntime();
    app.billing.grantProduct('yearly');

    expect(await app.entitlementController.restorePurchases()).toBe(true);
  });

  it('returns false without a purchase', async () => {
    const app = await createSignedInRuntime();

    expect(await app.entitlementController.restorePurchases()).toBe(false);
  });

  it('rejects offline', async () => {
    const app = await createSignedInRuntime();
    app.network.setOnline(false);

    await expect(app.entitlementController.restorePurchases()).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});
