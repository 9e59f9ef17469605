import {
  advanceClock,
  createAudio,
  emitBuffer,
  emitHeartbeat,
  startCaptureSession,
} from './support/audioSession';
import {
  clearNativeCalls,
  failingCalls,
  nativeCalls,
  players,
  recorders,
} from './support/expoAudioMock';
import { files } from './support/expoFileSystemMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

const METER_READING = { levelDbfs: expect.any(Number), durationSec: 1 };

async function reachStartupTimeout() {
  advanceClock(3000);
  await emitHeartbeat();
}

async function startMeteringSession(os: 'ios' | 'android') {
  const context = await startCaptureSession(os);
  await reachStartupTimeout();
  return context;
}

function setRecorderStatus(status: { metering: number; durationMillis: number }) {
  Object.assign(recorders[recorders.length - 1].status, status);
}

async function emitRecorderLevel() {
  setRecorderStatus({ metering: -40, durationMillis: 1000 });
  await emitHeartbeat();
}

describe('on iOS', () => {
  it('neither stops nor starts a recording, because the phone may be locked', async () => {
    await startMeteringSession('ios');

    expect(nativeCalls).toEqual(['player.pause', 'player.play']);
  });

  it('ignores late buffers of the replaced stream', async () => {
    const { options } = await startMeteringSession('ios');

    emitBuffer([9]);

    expect(options.onInput).not.toHaveBeenCalled();
  });

  it('keeps the recorder after a late signal of the replaced stream', async () => {
    const { options } = await startMeteringSession('ios');
    emitBuffer([9]);
    await emitHeartbeat();

    await emitRecorderLevel();

    expect(options.onInput).toHaveBeenLastCalledWith(METER_READING);
  });

  it('reports the average level between heartbeats', async () => {
    const { options } = await startMeteringSession('ios');
    setRecorderStatus({ metering: -50, durationMillis: 200 });

    jest.advanceTimersByTime(200);

    expect(options.onInput.mock.calls).toEqual([[{ levelDbfs: -50, durationSec: 0.2 }]]);
  });
});

describe('on Android', () => {
  it('stops the stream before it resumes the paused recorder', async () => {
    await startMeteringSession('android');

    expect(nativeCalls.slice(0, 3)).toEqual(['stream.stop', 'stream.release', 'recorder.record']);
  });

  it('reports 10 dB below the peak on a heartbeat while timers are stopped', async () => {
    const { options } = await startMeteringSession('android');
    setRecorderStatus({ metering: -40, durationMillis: 1000 });

    await emitHeartbeat();

    expect(options.onInput.mock.calls).toEqual([[{ levelDbfs: -50, durationSec: 1 }]]);
  });

  it('starts once when two heartbeats pass the timeout', async () => {
    await startCaptureSession('android');
    advanceClock(3000);

    await Promise.all([emitHeartbeat(), emitHeartbeat()]);

    expect(nativeCalls.filter((call) => call === 'recorder.record')).toHaveLength(1);
  });

  it('keeps the loop playing when the recorder fails too', async () => {
    await startCaptureSession('android');
    failingCalls.add('recorder.record');

    await reachStartupTimeout();

    expect(nativeCalls).toContain('mode.playback');
    expect(players[0].playing).toBe(true);
  });

  it('keeps the stream when no recorder is available', async () => {
    const { audio, options } = await createAudio('android');
    failingCalls.add('recorder.prepare');
    await audio.startSession(options);
    clearNativeCalls();

    await reachStartupTimeout();

    expect(nativeCalls).toEqual([]);
  });
});

describe.each(['ios', 'android'] as const)('fallback on %s', (os) => {
  it('starts at once when the stream fails to start', async () => {
    const { audio, options } = await createAudio(os);
    failingCalls.add('stream.start');
    await audio.startSession(options);

    await emitRecorderLevel();

    expect(options.onInput).toHaveBeenCalledTimes(1);
  });

  it('starts when buffers stop during the warm-up', async () => {
    const { options } = await startCaptureSession(os);
    emitBuffer([9]);

    await reachStartupTimeout();
    await emitRecorderLevel();

    expect(options.onInput).toHaveBeenLastCalledWith(METER_READING);
  });

  it('starts when every sample is zero', async () => {
    const { options } = await startCaptureSession(os);
    advanceClock(2000);
    emitBuffer([0, 0]);

    await reachStartupTimeout();
    await emitRecorderLevel();

    expect(options.onInput).toHaveBeenLastCalledWith(METER_READING);
  });

  it('never replaces a stream that has delivered a signal', async () => {
    const { options } = await startCaptureSession(os);
    advanceClock(2000);
    emitBuffer([0, 9]);

    await reachStartupTimeout();
    await emitRecorderLevel();

    expect(options.onInput).not.toHaveBeenCalledWith(METER_READING);
  });

  it.each([
    ['a level without signal', { metering: -160, durationMillis: 1000 }],
    ['a paused recorder', { metering: -40, durationMillis: 0 }],
  ])('reports nothing for %s', async (_description, status) => {
    const { options } = await startMeteringSession(os);
    setRecorderStatus(status);

    await emitHeartbeat();

    expect(options.onInput).not.toHaveBeenCalled();
  });

  it('keeps no recording on disk', async () => {
    await startMeteringSession(os);

    expect([...files.keys()]).toEqual([]);
  });

  it('tries the stream again when capture restarts', async () => {
    const { audio, options } = await startMeteringSession(os);

    await audio.restartCapture();
    emitBuffer([9]);

    expect(options.onInput).toHaveBeenCalledWith({ samples: Int16Array.of(9), sampleRate: 16_000 });
  });

  it('stops polling with the session', async () => {
    const { audio } = await startMeteringSession(os);

    await audio.stopSession();

    expect(jest.getTimerCount()).toBe(0);
  });
});
