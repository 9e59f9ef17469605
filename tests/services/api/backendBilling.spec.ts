import { createServerRuntime, SERVER_RUNTIME_NOW } from '@tests/support/serverRuntime';
import { startTestServer } from '@tests/support/testServer';

let server;
let app;

beforeEach(async () => {
  server = await startTestServer({ now: SERVER_RUNTIME_NOW });
  app = createServerRuntime(server);
  await app.signIn();
});

afterEach(() => server.close());

describe('the production billing', () => {
  it('lists a monthly and a yearly product with a 7-day trial', async () => {
    expect(await app.billing.getProducts()).toMatchObject([
      { id: 'monthly', trialDays: 7 },
      { id: 'yearly', trialDays: 7 },
    ]);
  });

  it('starts a 7-day trial', async () => {
    expect(await app.entitlementController.purchaseProduct('trial')).toBe('purchased');
    expect(app.store.getState().entitlement).toEqual({
      premium: true,
      source: 'trial',
      expiresAt: '2027-01-19T11:00:00.000Z',
      trialUsed: true,
    });
  });

  it('refuses a second trial after the first has ended', async () => {
    await app.entitlementController.purchaseProduct('trial');

    app.setNow('2027-01-19T20:00:00+09:00');

    expect(await app.entitlementController.purchaseProduct('trial')).toBe('trialUsed');
  });

  it('completes a trial whose first response was lost', async () => {
    await server.sendRequest('POST', '/entitlement/trial', { token: app.tokenStore.token });

    expect(await app.entitlementController.purchaseProduct('trial')).toBe('purchased');
  });

  it('refuses a second trial after the account is deleted and created again', async () => {
    await app.entitlementController.purchaseProduct('trial');
    await app.accountController.deleteAccount();

    await app.signIn();

    expect(await app.entitlementController.purchaseProduct('trial')).toBe('trialUsed');
  });

  it.each(['monthly', 'yearly'])('has no store for the %s plan', async (productId) => {
    expect(await app.entitlementController.purchaseProduct(productId)).toBe('storeUnavailable');
  });

  it('restores a trial that another phone has started', async () => {
    const token = await server.signIn('user@example.com');
    await server.sendRequest('POST', '/entitlement/trial', { token });

    expect(await app.entitlementController.restorePurchases()).toBe(true);
  });
});
