import {
  advanceSeconds,
  createSleepingRuntime,
  isAlarmPlaying,
  setLifecycleState,
  startSession,
} from '@tests/support/nightFixtures';
import { createTestRuntime, flushPromises } from '@tests/support/testRuntime';
import { DEFAULT_ALARM_SETTINGS } from '~/domain/alarm/alarm';

describe('a preview', () => {
  it('replaces the previous one', async () => {
    const app = await createTestRuntime();
    app.previewController.playSound('rain');

    app.previewController.playClip('talk.wav');

    expect(app.previewPlayer.playback.source).toEqual({ uri: 'file:///clips/talk.wav' });
    expect(app.store.getState().previewId).toBe('talk.wav');
  });

  it('is no longer shown as playing when the sound finishes', async () => {
    const app = await createTestRuntime();
    app.previewController.playSound('rain');

    app.previewPlayer.playback.onFinish();

    expect(app.store.getState().previewId).toBeNull();
  });

  it.each([
    ['the app leaves the foreground', (app) => setLifecycleState(app, 'background')],
    ['a session starts', startSession],
  ])('stops when %s', async (_title, interruptPreview) => {
    const app = await createTestRuntime();
    app.previewController.playSound('rain');

    await interruptPreview(app);

    expect([app.previewPlayer.playback, app.store.getState().previewId]).toEqual([null, null]);
  });
});

describe('a test ring', () => {
  it('plays at the volume of the alarm without a fade-in', async () => {
    const app = await createTestRuntime();

    app.previewController.playTestRing(DEFAULT_ALARM_SETTINGS);
    await flushPromises();

    expect([app.alarmPlayer.playback.volume, app.systemVolume.volume]).toEqual([1, 0.8]);
  });

  it('ends after 6 s and restores the volume', async () => {
    const app = await createTestRuntime();
    app.previewController.playTestRing(DEFAULT_ALARM_SETTINGS);

    await advanceSeconds(app, 6);

    expect([isAlarmPlaying(app), app.systemVolume.volume]).toEqual([false, 0.5]);
  });

  it.each(['06:59:58', '07:00:02'])(
    'at %s does not silence the ring at 07:00',
    async (startTime) => {
      const app = await createSleepingRuntime();
      await app.advanceTo(`2027-01-13T${startTime}`);

      app.previewController.playTestRing(DEFAULT_ALARM_SETTINGS);
      await advanceSeconds(app, 10);

      expect(isAlarmPlaying(app)).toBe(true);
    },
  );

  it('leaves the microphone running when it stalls during a session', async () => {
    const app = await createSleepingRuntime();
    app.alarmPlayer.failsToStart = true;

    app.previewController.playTestRing(DEFAULT_ALARM_SETTINGS);
    await advanceSeconds(app, 4);

    expect(app.backgroundAudio.isCapturing).toBe(true);
  });
});
