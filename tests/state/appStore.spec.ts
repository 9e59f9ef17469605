import {
  createRingingRuntime,
  finishSession,
  getSession,
  relaunchAt,
  setLifecycleState,
  updateFirstAlarm,
} from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';

it('writes only the changed item of a collection', async () => {
  const app = await createTestRuntime();
  await app.addAlarm({ enabled: false });
  await app.addAlarm({ enabled: false });
  const setStringSpy = jest.spyOn(app.storage, 'setString');

  await updateFirstAlarm(app, { label: '出張' });

  expect(setStringSpy.mock.calls.map(([key]) => key)).toEqual(['alarm/id-1']);
});

it('calls a watcher only when its selection changes', async () => {
  const { store } = await createTestRuntime();
  const listener = jest.fn();
  store.watchState(({ previewId }) => ({ previewId }), listener);

  store.updateState({ displayedAt: 1 });
  store.updateState({ previewId: 'rain' });

  expect(listener.mock.calls).toEqual([[{ previewId: 'rain' }]]);
});

it('notifies no subscriber of an update that changes nothing', async () => {
  const { store } = await createTestRuntime();
  const listener = jest.fn();
  store.subscribe(listener);

  store.updateState({ previewId: null });

  expect(listener).not.toHaveBeenCalled();
});

it('removes every record at a reset, quarantined ones included', async () => {
  const app = await createTestRuntime();
  app.storage.setString('commute', '{');
  const { store, storage } = await app.relaunchApp();

  store.resetState();

  expect(storage.listKeys()).toEqual(['schemaVersion']);
});

describe('a Stop on a full disk', () => {
  async function stopOnFullDisk() {
    const app = await createRingingRuntime();
    app.storage.isFull = true;
    await finishSession(app);
    return app;
  }

  it('takes effect and reports unsaved changes', async () => {
    const { store } = await stopOnFullDisk();

    expect(store.getState()).toMatchObject({
      session: null,
      storageStatus: { hasUnsavedChanges: true },
    });
  });

  it.each([
    ['in the next minute', (app) => app.advanceTo('2027-01-13T07:01')],
    ['when the app leaves the foreground', (app) => setLifecycleState(app, 'background')],
  ])('is stored %s once there is space', async (_title, triggerRetry) => {
    const app = await stopOnFullDisk();

    app.storage.isFull = false;
    await triggerRetry(app);

    expect(getSession(await relaunchAt(app, '2027-01-13T07:02'))).toBeNull();
  });
});
