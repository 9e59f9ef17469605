import {
  createSleepingRuntime,
  finishSession,
  getLatestNight,
  openLatestReport,
  setClock,
  startSession,
} from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';

async function recordNightWithClips(app, startTime) {
  await setClock(app, startTime);
  await startSession(app);
  await app.playScene('talking', 30);
  await app.playScene('restless', 20);
  await finishSession(app);
  return getLatestNight(app);
}

/** The report has two clips. */
async function createRuntimeWithReport() {
  const app = await createTestRuntime();
  app.settingsController.updateSettings({ keepClips: true });
  await recordNightWithClips(app, '2027-01-13T03:00');
  return app;
}

function listNightKeys(app) {
  return app.storage.listKeys().filter((key) => /^(night|recording)\//.test(key));
}

/** Kills the app as soon as one call of the method has taken effect. */
function killAfterNextCall(app, service, methodName) {
  const callService = service[methodName].bind(service);
  jest.spyOn(service, methodName).mockImplementationOnce((...parameters) => {
    callService(...parameters);
    app.killApp();
    throw new Error(`The process was killed after ${methodName}`);
  });
}

describe('openReport', () => {
  it('offers no clip whose file is gone', async () => {
    const app = await createRuntimeWithReport();
    const [firstClip, secondClip] = app.clipStore.listClips();

    app.clipStore.deleteClip(firstClip);

    expect(openLatestReport(app).events.flatMap(({ clipPath }) => clipPath ?? [])).toEqual([
      secondClip,
    ]);
  });
});

describe('deleteReport', () => {
  it('removes the summary, the samples, the events and the clips', async () => {
    const app = await createRuntimeWithReport();

    app.reportController.deleteReport(getLatestNight(app));

    expect([
      ...app.store.getState().nights,
      ...listNightKeys(app),
      ...app.clipStore.listClips(),
    ]).toEqual([]);
  });

  it('keeps the clips of other nights', async () => {
    const app = await createRuntimeWithReport();
    const [firstClip, secondClip] = app.clipStore.listClips();

    app.reportController.deleteReport(await recordNightWithClips(app, '2027-01-14T03:00'));

    expect(app.clipStore.listClips()).toEqual([firstClip, secondClip]);
  });
});

describe('an interrupted deletion leaves no clip after the next launch', () => {
  const deleteReport = async (app) => app.reportController.deleteReport(getLatestNight(app));
  const deleteLocalData = (app) => app.accountController.deleteLocalData();

  it.each([
    ['a report', 'storage', 'removeKey', deleteReport],
    ['a report', 'clipStore', 'deleteClip', deleteReport],
    ['all data', 'storage', 'clearAll', deleteLocalData],
    ['all data', 'clipStore', 'deleteClip', deleteLocalData],
  ])('of %s, killed after %s.%s', async (_title, serviceName, methodName, startDeletion) => {
    const app = await createRuntimeWithReport();
    killAfterNextCall(app, app[serviceName], methodName);
    await expect(startDeletion(app)).rejects.toThrow();
    expect(app.clipStore.listClips()).not.toEqual([]);

    await app.relaunchApp();

    expect(app.clipStore.listClips()).toEqual([]);
  });
});

it('keeps the clips of a running session during clean-up', async () => {
  const app = await createSleepingRuntime({ settings: { keepClips: true } });
  await app.playScene('talking', 40);

  await app.runBackgroundTask();

  expect(app.clipStore.listClips()).toHaveLength(1);
});
