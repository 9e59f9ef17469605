import { buildErrorResponse, buildTravelResponse, FAKE_SIGN_IN_CODE } from '@dev/backend.fake';
import {
  createRuntimeWithMeeting,
  createSignedInRuntime,
  deferResponses,
  findPlan,
  getLeaveBy,
  getPlanStatus,
  startRefresh,
} from '@tests/support/scheduleFixtures';
import { flushPromises, parseTime } from '@tests/support/testRuntime';

describe('a 401 during a sleep session', () => {
  async function createRuntimeAfterUnauthorized() {
    const app = await createRuntimeWithMeeting({ now: '2027-01-13T06:30' });
    await app.addAlarm();
    app.monitorController.setMonitoring(findPlan(app).id, true);
    app.sessionController.startSession();
    app.backend.handlers['POST /travel'] = () => buildErrorResponse('unauthorized');
    await app.advanceTo('2027-01-13T06:50');
    return app;
  }

  it('queues one request for the sign-in screen', async () => {
    const app = await createRuntimeAfterUnauthorized();

    expect(app.store.getState().routeRequests).toEqual([{ kind: 'signIn' }]);
  });

  it('keeps the address for the sign-in form', async () => {
    const app = await createRuntimeAfterUnauthorized();

    expect(app.store.getState().account).toEqual({ email: 'user@example.com', isSignedIn: false });
  });

  it('lets the alarm ring in the same session', async () => {
    const app = await createRuntimeAfterUnauthorized();

    await app.advanceTo('2027-01-13T07:00');

    expect(app.store.getState().session).toMatchObject({
      state: 'ringing',
      startedAt: parseTime('2027-01-13T06:30'),
    });
  });

  it('renews the plan after the next sign-in', async () => {
    const app = await createRuntimeAfterUnauthorized();
    app.backend.handlers['POST /travel'] = () => buildTravelResponse(42);

    await app.accountController.signIn('user@example.com', FAKE_SIGN_IN_CODE);
    await flushPromises();

    expect([getLeaveBy(app), getPlanStatus(app)]).toEqual(['08:08', 'planned']);
  });
});

describe('a stored account without a token', () => {
  async function relaunchPremiumWithoutToken() {
    const app = await createSignedInRuntime();
    await app.entitlementController.purchaseProduct('trial');
    app.tokenStore.token = null;
    return app.relaunchApp();
  }

  it('leads to sign-in', async () => {
    const app = await relaunchPremiumWithoutToken();

    expect(app.store.getState().routeRequests).toEqual([{ kind: 'signIn' }]);
  });

  it.each([
    ['User@Example.com', true],
    ['other@example.com', false],
  ])('leaves %s with a cached premium of %s', async (email, expectedPremium) => {
    const app = await relaunchPremiumWithoutToken();

    await app.accountController.signIn(email, FAKE_SIGN_IN_CODE);

    expect(app.store.getState().entitlement.premium).toBe(expectedPremium);
  });
});

describe('sign-out', () => {
  it('succeeds offline', async () => {
    const app = await createSignedInRuntime();
    app.network.setOnline(false);

    await app.accountController.signOut();

    expect([app.store.getState().account, app.tokenStore.token]).toEqual([null, null]);
  });

  it('deletes the token before the server answers', async () => {
    const app = await createSignedInRuntime();
    deferResponses(app, 'DELETE /auth/session');

    void app.accountController.signOut();
    await flushPromises();

    expect(app.tokenStore.token).toBeNull();
  });

  it("does not let the old session's late 401 end a new session", async () => {
    const app = await createRuntimeWithMeeting();
    const responders = deferResponses(app, 'POST /travel');
    await startRefresh(app);
    await app.accountController.signOut();
    await app.signInWithHome();

    await responders[0](buildErrorResponse('unauthorized'));

    expect(app.store.getState().account.isSignedIn).toBe(true);
  });
});
