import {
  advanceSeconds,
  createRingingRuntime,
  createSleepingRuntime,
  isAlarmPlaying,
  snoozeAlarm,
} from '@tests/support/nightFixtures';

function listStallNotifications(app) {
  return app.notifier.deliveries.filter(({ id }) => id.startsWith('alarm/stall/'));
}

describe('a ring', () => {
  it('loops the sound of the alarm', async () => {
    const app = await createRingingRuntime({ soundId: 'marimba' });

    expect(app.alarmPlayer.playback).toMatchObject({
      source: { soundId: 'marimba' },
      isLooping: true,
    });
  });

  it.each([
    [0, 0.25],
    [10, 0.625],
    [20, 1],
  ])('after %i s has faded in to the gain %f', async (elapsedSec, expectedGain) => {
    const app = await createRingingRuntime();

    await advanceSeconds(app, elapsedSec);

    expect(app.alarmPlayer.playback.volume).toBe(expectedGain);
  });

  it.each([
    [true, 4],
    [false, 0],
  ])('with vibrates %s vibrates %i times in 6 s', async (vibrates, expectedCount) => {
    const app = await createRingingRuntime({ vibrates });

    await advanceSeconds(app, 6);

    expect(app.haptics.playCounts.alarmPulse).toBe(expectedCount);
  });

  it('takes the sound and volume of a second alarm that becomes due', async () => {
    const app = await createRingingRuntime({ volume: 0.3 });
    await app.addAlarm({ targetTime: '07:05', soundId: 'bright_bell', volume: 1 });

    await app.advanceTo('2027-01-13T07:05');

    expect([app.alarmPlayer.playback.source.soundId, app.systemVolume.volume]).toEqual([
      'bright_bell',
      1,
    ]);
  });

  it('plays when the system volume cannot be set', async () => {
    const app = await createSleepingRuntime();
    app.systemVolume.setVolume = () => Promise.reject(new Error('setVolume failed'));

    await app.advanceTo('2027-01-13T07:00');

    expect(isAlarmPlaying(app)).toBe(true);
  });
});

describe('capture, which mutes vibration and notifications on iOS,', () => {
  it.each([
    [19, true],
    [20, false],
  ])('after %i s of ringing has isCapturing %s', async (elapsedSec, expectedIsCapturing) => {
    const app = await createRingingRuntime();

    await advanceSeconds(app, elapsedSec);

    expect(app.backgroundAudio.isCapturing).toBe(expectedIsCapturing);
  });

  it('stops at Snooze, while the audio session keeps the process running', async () => {
    const app = await createRingingRuntime();

    await snoozeAlarm(app);

    expect(app.backgroundAudio.isCapturing).toBe(false);
    expect(app.backgroundAudio.session).not.toBeNull();
  });

  it('has stopped when the notification of a stall is delivered', async () => {
    const app = await createRingingRuntime();
    const captureStates = [];
    app.notifier.subscribeToDeliveries(() => captureStates.push(app.backgroundAudio.isCapturing));

    app.alarmPlayer.stopPlayback();
    await advanceSeconds(app, 3);

    expect(captureStates).toEqual([false]);
  });
});

describe('a stall', () => {
  it('restarts the player after three seconds', async () => {
    const app = await createRingingRuntime();

    app.alarmPlayer.stopPlayback();
    await advanceSeconds(app, 3);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('is retried until playback can start', async () => {
    const app = await createSleepingRuntime();
    app.alarmPlayer.failsToStart = true;
    await app.advanceTo('2027-01-13T07:02');

    app.alarmPlayer.failsToStart = false;
    await advanceSeconds(app, 3);

    expect(isAlarmPlaying(app)).toBe(true);
  });

  it('posts one notification however long it lasts', async () => {
    const app = await createSleepingRuntime();
    app.alarmPlayer.failsToStart = true;
    await app.advanceTo('2027-01-13T07:00');

    await advanceSeconds(app, 30);

    expect(listStallNotifications(app)).toMatchObject([
      { at: new Date('2027-01-13T07:00:03+09:00') },
    ]);
  });

  it('is reported when the volume of a muted phone cannot be raised', async () => {
    const app = await createSleepingRuntime();
    app.systemVolume.volume = 0;
    app.systemVolume.ignoresWrites = true;

    await app.advanceTo('2027-01-13T07:00:03');

    expect(listStallNotifications(app)).toHaveLength(1);
  });

  it('is not reported while playback progresses', async () => {
    const app = await createRingingRuntime();

    await advanceSeconds(app, 30);

    expect(listStallNotifications(app)).toEqual([]);
  });
});
