import { createServerRuntime, SERVER_RUNTIME_NOW } from '@tests/support/serverRuntime';
import { startTestServer } from '@tests/support/testServer';

let server;
let app;

beforeEach(async () => {
  server = await startTestServer({ now: SERVER_RUNTIME_NOW });
  app = createServerRuntime(server);
});

afterEach(() => server.close());

async function getSessionStatus(token) {
  return (await server.sendRequest('GET', '/entitlement', { token })).status;
}

describe('sign-in', () => {
  it('stores a token that the server accepts', async () => {
    await app.signIn();

    expect(await getSessionStatus(app.tokenStore.token)).toBe(200);
  });

  it('accepts an address and a code in full-width characters', async () => {
    const typedEmail = ' Ｕｓｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ　';
    await app.accountController.requestCode(typedEmail);
    const typedCode = server.mails[0].code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);

    await app.accountController.signIn(typedEmail, typedCode);

    expect(app.store.getState().account).toEqual({ email: 'user@example.com', isSignedIn: true });
  });

  it('refuses a wrong code without treating the 401 as an expired session', async () => {
    const result = app.accountController.signIn('user@example.com', '000000');

    await expect(result).rejects.toMatchObject({ code: 'invalid_code' });
    expect(app.store.getState()).toMatchObject({ account: null, routeRequests: [] });
  });

  it('keeps the token out of the unencrypted storage', async () => {
    await app.signIn();

    expect([...app.storage.valuesByKey.values()].join()).not.toContain(app.tokenStore.token);
  });
});

describe('sign-out', () => {
  it('revokes the session on the server', async () => {
    await app.signIn();
    const { token } = app.tokenStore;

    await app.accountController.signOut();

    expect(await getSessionStatus(token)).toBe(401);
  });

  it('removes premium and the butler plan from the phone', async () => {
    await app.signIn();
    await app.entitlementController.purchaseProduct('trial');
    await app.butlerController.generatePlan({ isRegeneration: false });

    await app.accountController.signOut();

    expect(app.store.getState()).toMatchObject({
      account: null,
      entitlement: { premium: false },
      expiryNotice: null,
      butlerPlan: null,
    });
  });
});

describe('account deletion', () => {
  it('removes the account from the server', async () => {
    await app.signIn();

    await app.accountController.deleteAccount();

    expect(server.database.prepare('SELECT * FROM accounts').all()).toEqual([]);
  });

  it('signs out without asking for a new sign-in', async () => {
    await app.signIn();

    await app.accountController.deleteAccount();

    expect(app.tokenStore.token).toBeNull();
    expect(app.store.getState()).toMatchObject({ account: null, routeRequests: [] });
  });

  it("keeps the phone's own records", async () => {
    await app.signIn();
    app.placeController.savePlace(null, { name: '本社', endpoint: null, ownTravelMin: 35 });

    await app.accountController.deleteAccount();

    expect(app.store.getState().savedPlaces).toHaveLength(1);
  });
});
