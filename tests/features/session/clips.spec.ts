import { WaveFile } from 'wavefile';
import {
  createSleepingRuntime,
  finishSession,
  getSession,
  openLatestReport,
  relaunchAt,
  setClock,
} from '@tests/support/nightFixtures';

function createClipRuntime() {
  return createSleepingRuntime({ now: '2027-01-13T03:00', settings: { keepClips: true } });
}

function listClipDurationsSec(app) {
  return [...app.clipStore.bytesByFileName.values()].map((bytes) => {
    const { data, fmt } = new WaveFile(bytes);
    return data.chunkSize / fmt.byteRate;
  });
}

/** Relaunches the app with a stored recording that already has `clipCount` clips. */
function relaunchWithClips(app, clipCount) {
  const { id: sessionId, startedAt } = getSession(app);
  const events = Array.from({ length: clipCount }, (_, index) => ({
    id: `noise-${index}`,
    at: startedAt,
    kind: 'noise',
    durationSec: 1,
    peakDb: 60,
    clipPath: `${index}.wav`,
  }));
  app.nightRepository.saveRecording({ sessionId, startedAt, samples: [], events });
  return app.relaunchApp();
}

it('keeps no clip by default', async () => {
  const app = await createSleepingRuntime();

  await app.playScene('talking', 40);

  expect(app.clipStore.listClips()).toEqual([]);
});

it('links an event to its clip', async () => {
  const app = await createClipRuntime();

  await app.playScene('talking', 40);
  await finishSession(app);

  expect(app.clipStore.listClips()).toEqual([openLatestReport(app).events[0].clipPath]);
});

it('limits the clip of a long sound to 10 s', async () => {
  const app = await createClipRuntime();
  await app.playScene('quiet', 15);

  await app.playScene('snoring');

  const [durationSec] = listClipDurationsSec(app);
  expect(durationSec).toBeGreaterThan(1);
  expect(durationSec).toBeLessThanOrEqual(10);
});

it.each([
  [49, 1],
  [50, 0],
])('after %i clips in a night adds %i more', async (clipCount, expectedCount) => {
  const app = await relaunchWithClips(await createClipRuntime(), clipCount);

  await app.playScene('talking', 40);

  expect(app.clipStore.listClips()).toHaveLength(expectedCount);
});

it('keeps one movement clip an hour, so that the limit lasts the night', async () => {
  const app = await createClipRuntime();
  await app.playScene('restless', 40);

  await setClock(app, '2027-01-13T04:00');
  await app.playScene('restless', 40);

  expect(app.clipStore.listClips()).toHaveLength(2);
});

it.each([
  ['2027-02-12T03:00', 1],
  ['2027-02-12T03:01', 0],
])('on the 30th day, at a launch at %s, leaves %i clips', async (launchTime, expectedCount) => {
  const app = await createClipRuntime();
  await app.playScene('talking', 40);
  await finishSession(app);

  await relaunchAt(app, launchTime);

  expect(app.clipStore.listClips()).toHaveLength(expectedCount);
});

it('keeps the event when its clip cannot be written', async () => {
  const app = await createClipRuntime();
  app.clipStore.isFull = true;

  await app.playScene('talking', 40);
  await finishSession(app);

  expect(openLatestReport(app).events).toMatchObject([{ kind: 'talk', clipPath: null }]);
});
