import {
  advanceSeconds,
  createSleepingRuntime,
  finishSession,
  getLatestNight,
  getSession,
  isAlarmPlaying,
  openLatestReport,
  setClock,
  setLifecycleState,
} from '@tests/support/nightFixtures';
import { flushPromises, formatTime } from '@tests/support/testRuntime';
import { SECOND_MS } from '~/domain/time/units';

async function deliverZeros(app, durationSec) {
  for (let index = 0; index < durationSec; index++) {
    app.clock.setNow(app.clock.getNow() + SECOND_MS);
    app.backgroundAudio.emitInput({ samples: new Int16Array(1600), sampleRate: 16_000 });
  }
  await flushPromises();
}

it('stores the level of each minute as it ends', async () => {
  const app = await createSleepingRuntime();

  await app.advanceTo('2027-01-13T06:52');

  expect(JSON.parse(app.storage.getString(`recording/${getSession(app).id}`)).samples).toEqual([
    { minuteIndex: 0, avgDb: 30 },
    { minuteIndex: 1, avgDb: 30 },
  ]);
});

it.each([
  ['talking', 'talk'],
  ['turning', 'movement'],
  ['knock', 'noise'],
  ['snoring', 'snore'],
])('reports a minute of %s as one %s event', async (scene, kind) => {
  const app = await createSleepingRuntime({ now: '2027-01-13T02:59:45' });
  await app.playScene('quiet', 15);

  await app.playScene(scene);
  await finishSession(app);

  const { events } = openLatestReport(app);
  expect(events.map((event) => [event.kind, formatTime(event.at)])).toEqual([
    [kind, '2027-01-13T03:00'],
  ]);
});

it('stores the running minute when the app leaves the foreground', async () => {
  const app = await createSleepingRuntime();
  await advanceSeconds(app, 30);

  await setLifecycleState(app, 'background');

  expect(app.nightRepository.readRecording(getSession(app).id).samples).toHaveLength(1);
});

it('keeps the events from before a relaunch', async () => {
  const app = await createSleepingRuntime();
  await app.playScene('turning');

  const relaunchedApp = await app.relaunchApp();
  await relaunchedApp.playScene('turning');
  await finishSession(relaunchedApp);

  expect(openLatestReport(relaunchedApp).events).toHaveLength(2);
});

it('records all-zero input as a gap', async () => {
  const app = await createSleepingRuntime();

  await deliverZeros(app, 120);
  await app.advanceTo('2027-01-13T07:00');

  expect(getLatestNight(app)).toMatchObject({ durationMin: 10, recordedMin: 8 });
});

it('gives no score when less than half of the night was recorded', async () => {
  const app = await createSleepingRuntime({ now: '2027-01-13T05:00' });
  await app.advanceTo('2027-01-13T05:59');

  app.backgroundAudio.isInterrupted = true;
  await app.advanceTo('2027-01-13T07:00');

  expect(getLatestNight(app)).toMatchObject({ durationMin: 120, score: null });
});

it('records every elapsed minute when the clock is set back', async () => {
  const app = await createSleepingRuntime();
  await app.advanceTo('2027-01-13T06:55');

  await setClock(app, '2027-01-13T06:39:30');
  await app.advanceTo('2027-01-13T07:00');

  expect(getLatestNight(app)).toMatchObject({ durationMin: 25, recordedMin: 25 });
});

describe('a stalled microphone', () => {
  it('is reported after 10 s of zeros', async () => {
    const app = await createSleepingRuntime();

    await deliverZeros(app, 11);

    expect(app.store.getState().isMicrophoneStalled).toBe(true);
  });

  it('is restarted in the foreground, which clears the report', async () => {
    const app = await createSleepingRuntime();
    app.backgroundAudio.isCapturing = false;

    await advanceSeconds(app, 12);

    expect(app.backgroundAudio.isCapturing).toBe(true);
    expect(app.store.getState().isMicrophoneStalled).toBe(false);
  });

  it('is restarted only once the app returns from the background', async () => {
    const app = await createSleepingRuntime();
    await setLifecycleState(app, 'background');
    app.backgroundAudio.isCapturing = false;

    await app.advanceTo('2027-01-13T06:53');
    expect(app.backgroundAudio.isCapturing).toBe(false);

    await setLifecycleState(app, 'active');
    expect(app.backgroundAudio.isCapturing).toBe(true);
  });

  it('does not silence a ring that starts during a failing restart', async () => {
    const app = await createSleepingRuntime();
    app.backgroundAudio.isCapturing = false;
    app.backgroundAudio.failsToCapture = true;

    await app.advanceTo('2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });
});
