import { buildErrorResponse } from '@dev/backend.fake';
import {
  createRuntimeWithMeeting,
  createSignedInRuntime,
  listPlans,
  startRefresh,
} from '@tests/support/scheduleFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';

describe('deleteAccount', () => {
  it.each([
    ['internal_error', () => buildErrorResponse('internal_error')],
    ['unreachable', () => Promise.reject(new Error('timeout exceeded'))],
    ['invalid_response', () => ({ status: 200, data: '<html>Maintenance</html>' })],
  ])('rejects with %s and keeps the session', async (code, sendFailure) => {
    const app = await createSignedInRuntime();
    app.backend.handlers['DELETE /account'] = sendFailure;

    await expect(app.accountController.deleteAccount()).rejects.toMatchObject({ code });
    expect(app.store.getState().account.isSignedIn).toBe(true);
  });
});

describe('deleteLocalData', () => {
  async function createRuntimeWithData() {
    const app = await createRuntimeWithMeeting();
    await app.addAlarm();
    app.placeController.savePlace(null, { name: '本社', endpoint: null, ownTravelMin: 35 });
    app.sessionController.startSession();
    await app.advanceTo('2027-01-12T20:05');
    app.sessionController.finishSession();
    app.storage.setString('quarantine/1/alarm/id-0', '{');
    await flushPromises();
    return app;
  }

  it('leaves the storage of a fresh install, although the calendar stays readable', async () => {
    const freshApp = await createTestRuntime({ isFreshInstall: true });
    await freshApp.runBackgroundTask();
    const app = await createRuntimeWithData();

    await app.accountController.deleteLocalData();
    await app.runBackgroundTask();

    expect(app.storage.valuesByKey).toEqual(
      new Map(freshApp.storage.valuesByKey).set('scheduledNotifications', '{}'),
    );
  });

  it('cancels every notification', async () => {
    const app = await createRuntimeWithData();

    await app.accountController.deleteLocalData();

    expect(app.notifier.listPendingNotifications()).toEqual([]);
  });

  it('deletes the token', async () => {
    const app = await createRuntimeWithData();

    await app.accountController.deleteLocalData();

    expect(app.tokenStore.token).toBeNull();
  });

  it('deletes the clips', async () => {
    const app = await createTestRuntime();
    app.settingsController.updateSettings({ keepClips: true });
    app.sessionController.startSession();
    await flushPromises();
    await app.playScene('talking', 40);
    app.sessionController.finishSession();
    expect(app.clipStore.listClips()).not.toEqual([]);

    await app.accountController.deleteLocalData();

    expect(app.clipStore.listClips()).toEqual([]);
  });

  it('stores nothing from a calendar read that was in flight', async () => {
    const app = await createRuntimeWithMeeting();
    let finishRead;
    app.calendar.listEvents = () => new Promise((resolve) => (finishRead = resolve));
    await startRefresh(app);
    await app.accountController.deleteLocalData();

    finishRead(app.calendar.events);
    await flushPromises();

    expect(listPlans(app)).toEqual([]);
  });
});
