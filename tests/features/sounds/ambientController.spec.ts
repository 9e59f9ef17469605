import {
  advanceSeconds,
  createSleepingRuntime,
  finishSession,
  setClock,
} from '@tests/support/nightFixtures';
import { createTestRuntime } from '@tests/support/testRuntime';

const TRIAL_UNTIL_0610 = {
  premium: true,
  source: 'trial',
  expiresAt: '2027-01-13T06:10:00+09:00',
  trialUsed: true,
};

function createAmbientRuntime(settings = {}, options = {}) {
  return createSleepingRuntime({
    now: '2027-01-13T05:30',
    settings: { ambientSoundId: 'rain', ...settings },
    ...options,
  });
}

function selectSound(app, ambientSoundId) {
  app.settingsController.updateSettings({ ambientSoundId });
  app.ambientController.restartAmbientSound();
}

it('loops the selected sound from the start of the session', async () => {
  const app = await createAmbientRuntime();

  expect(app.ambientPlayer.playback).toMatchObject({
    source: { soundId: 'rain' },
    volume: 0.5,
    isLooping: true,
  });
});

it('plays nothing outside a session', async () => {
  const app = await createTestRuntime();

  selectSound(app, 'rain');

  expect(app.ambientPlayer.playback).toBeNull();
});

it.each([
  [15, '05:44'],
  [30, '05:59'],
  [60, '06:29'],
  [null, '06:19'],
])('with ambientTimerMin %s fades out at the end of %s', async (ambientTimerMin, wallTime) => {
  const app = await createAmbientRuntime({ ambientTimerMin });

  await setClock(app, `2027-01-13T${wallTime}:45`);
  expect(app.ambientPlayer.playback.volume).toBe(0.25);

  await advanceSeconds(app, 15);
  expect(app.ambientPlayer.playback).toBeNull();
});

it('keeps playing without a timer or an alarm', async () => {
  const app = await createAmbientRuntime({ ambientTimerMin: null }, { alarm: null });

  await setClock(app, '2027-01-13T12:00');

  expect(app.ambientPlayer.playback.volume).toBe(0.5);
});

it('restarts the timer for a new sound', async () => {
  const app = await createAmbientRuntime({ ambientTimerMin: 15 });
  await app.advanceTo('2027-01-13T05:40');

  selectSound(app, 'waves');
  await app.advanceTo('2027-01-13T05:54');

  expect(app.ambientPlayer.playback.source).toEqual({ soundId: 'waves' });
});

it('applies a change of volume at once', async () => {
  const app = await createAmbientRuntime();

  app.settingsController.updateSettings({ ambientVolume: 0.2 });

  expect(app.ambientPlayer.playback.volume).toBe(0.2);
});

it('stops when the alarm rings', async () => {
  const app = await createAmbientRuntime({}, { now: '2027-01-13T06:50' });

  await app.advanceTo('2027-01-13T07:01');

  expect(app.ambientPlayer.playback).toBeNull();
});

it('stays silent when the session ends before its audio has started', async () => {
  const app = await createTestRuntime();
  selectSound(app, 'rain');

  app.sessionController.startSession();
  await finishSession(app);

  expect(app.ambientPlayer.playback).toBeNull();
});

it('shows no sound as playing when playback fails', async () => {
  const app = await createAmbientRuntime();
  app.ambientPlayer.failsToStart = true;

  selectSound(app, 'waves');

  expect(app.store.getState().playingAmbientId).toBeNull();
});

it('does not play a locked sound for a free user', async () => {
  const app = await createAmbientRuntime({ ambientSoundId: 'campfire' });

  expect(app.ambientPlayer.playback).toBeNull();
});

it('stops a locked sound only at its next start after premium expires', async () => {
  const app = await createAmbientRuntime({ ambientTimerMin: 60 });
  app.store.updateState({ entitlement: TRIAL_UNTIL_0610 });
  selectSound(app, 'campfire');

  await app.advanceTo('2027-01-13T06:15');
  expect(app.ambientPlayer.playback.source).toEqual({ soundId: 'campfire' });

  app.ambientController.restartAmbientSound();
  expect(app.ambientPlayer.playback).toBeNull();
});
