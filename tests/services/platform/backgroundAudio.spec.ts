import {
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
  setAudioModeAsync,
  streams,
} from './support/expoAudioMock';
import { files } from './support/expoFileSystemMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

describe('on iOS', () => {
  it('enables playback in silent mode at launch', async () => {
    await createAudio('ios');

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
    );
  });

  it('reconfigures the audio session after the stream starts', async () => {
    const { audio, options } = await createAudio('ios');

    await audio.startSession(options);

    expect(nativeCalls).toEqual([
      'mode.capture',
      'stream.start',
      'mode.capture',
      'recorder.prepare',
      'recorder.release',
      'player.play',
    ]);
  });

  it('requests mono 16-bit PCM at 48 kHz', async () => {
    await startCaptureSession('ios');

    expect(streams[0].options).toEqual({ sampleRate: 48_000, channels: 1, encoding: 'int16' });
  });

  it('repeats the whole sequence when capture restarts', async () => {
    const { audio } = await startCaptureSession('ios');

    await audio.restartCapture();

    expect(nativeCalls).toEqual([
      'stream.stop',
      'stream.release',
      'mode.capture',
      'stream.start',
      'mode.capture',
      'recorder.prepare',
      'recorder.release',
      'player.pause',
      'player.play',
    ]);
  });

  it('restarts the loop in playback mode when capture stops', async () => {
    const { audio } = await startCaptureSession('ios');

    await audio.stopCapture();

    expect(nativeCalls).toEqual([
      'stream.stop',
      'stream.release',
      'mode.playback',
      'player.pause',
      'player.play',
    ]);
  });

  it('stops the stream when the quiet measurement mode cannot be reset', async () => {
    const { audio, options } = await createAudio('ios');
    failingCalls.add('recorder.prepare');

    await expect(audio.startSession(options)).rejects.toThrow('recorder.prepare failed');

    expect(nativeCalls.slice(-4)).toEqual([
      'stream.stop',
      'stream.release',
      'mode.playback',
      'player.play',
    ]);
  });
});

describe('on Android', () => {
  it('starts the microphone service before the stream', async () => {
    const { audio, options } = await createAudio('android');

    await audio.startSession(options);

    expect(nativeCalls).toEqual([
      'mode.capture',
      'recorder.prepare',
      'recorder.record',
      'recorder.pause',
      'stream.start',
      'player.play',
      'player.setActiveForLockScreen',
    ]);
  });

  it('requests mono 16-bit PCM at 16 kHz', async () => {
    await startCaptureSession('android');

    expect(streams[0].options).toEqual({ sampleRate: 16_000, channels: 1, encoding: 'int16' });
  });

  it('passes the recorder its platform options at the top level', async () => {
    await startCaptureSession('android');

    expect(recorders[0].options).toMatchObject({ outputFormat: 'mpeg4', audioEncoder: 'aac' });
  });

  it('captures without the microphone service when notifications are denied', async () => {
    const { audio, options } = await createAudio('android');
    failingCalls.add('recorder.prepare');
    await audio.startSession(options);

    emitBuffer([1]);

    expect(options.onInput).toHaveBeenCalledTimes(1);
  });

  it('plays the loop when the playback service is refused', async () => {
    const { audio, options } = await createAudio('android');
    failingCalls.add('player.setActiveForLockScreen');

    await audio.startSession(options);

    expect(players[0].playing).toBe(true);
  });

  it('releases the recorder while the mode still allows it to stop its service', async () => {
    const { audio } = await startCaptureSession('android');

    await audio.stopSession();

    expect(nativeCalls).toEqual([
      'player.pause',
      'player.remove',
      'player.release',
      'stream.stop',
      'stream.release',
      'recorder.release',
      'mode.playback',
    ]);
  });

  it('stops the stream when the user presses Stop in the recording notification', async () => {
    await startCaptureSession('android');

    recorders[0].status.canRecord = false;
    recorders[0].emitEvent({ isFinished: true });

    expect(nativeCalls).toEqual(['stream.stop', 'stream.release', 'recorder.release']);
  });

  it('keeps the stream after an error of the paused recorder', async () => {
    await startCaptureSession('android');

    recorders[0].emitEvent({ isFinished: true, hasError: true });

    expect(nativeCalls).toEqual([]);
  });
});

describe.each(['ios', 'android'] as const)('session on %s', (os) => {
  it('passes every field of the capture mode', async () => {
    await startCaptureSession(os);

    expect(setAudioModeAsync).toHaveBeenLastCalledWith({
      allowsRecording: true,
      allowsBackgroundRecording: true,
      interruptionMode: 'mixWithOthers',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      shouldRouteThroughEarpiece: false,
    });
  });

  it('delivers samples with the rate of their buffer', async () => {
    const { options } = await startCaptureSession(os);

    emitBuffer([5, -7], 44_100);

    expect(options.onInput).toHaveBeenCalledWith({
      samples: Int16Array.of(5, -7),
      sampleRate: 44_100,
    });
  });

  it('keeps no recording on disk', async () => {
    await startCaptureSession(os);

    expect([...files.keys()]).toEqual([]);
  });

  it('uses no microphone when onInput is null', async () => {
    const { audio, options } = await createAudio(os);

    await audio.startSession({ ...options, onInput: null });

    expect(nativeCalls.slice(0, 2)).toEqual(['mode.playback', 'player.play']);
  });

  it('keeps the loop playing when capture fails', async () => {
    const { audio, options } = await createAudio(os);
    failingCalls.add('stream.start').add('recorder.record');

    await expect(audio.startSession(options)).rejects.toThrow('recorder.record failed');

    expect(players[0]).toMatchObject({ playing: true, loop: true });
  });

  it('can restart capture after a failed start', async () => {
    const { audio, options } = await createAudio(os);
    failingCalls.add('mode.capture');
    await expect(audio.startSession(options)).rejects.toThrow();
    failingCalls.clear();

    await audio.restartCapture();
    emitBuffer([1]);

    expect(options.onInput).toHaveBeenCalledTimes(1);
  });

  it('stops a session whose start is still in flight', async () => {
    const { audio, options } = await createAudio(os);

    await Promise.all([audio.startSession(options), audio.stopSession()]);
    emitBuffer([1]);

    expect(options.onInput).not.toHaveBeenCalled();
    expect(players[0].playing).toBe(false);
  });

  it('replaces a running session', async () => {
    const { audio, options } = await startCaptureSession(os);

    await audio.startSession(options);

    expect(players.map((player) => player.playing)).toEqual([false, true]);
  });

  it.each(['restartCapture', 'stopCapture', 'stopSession'] as const)(
    'ignores %s after the session has stopped',
    async (method) => {
      const { audio } = await startCaptureSession(os);
      await audio.stopSession();
      clearNativeCalls();

      await audio[method]();

      expect(nativeCalls).toEqual([]);
    },
  );

  it('leaves no timer after the session has stopped', async () => {
    const { audio } = await startCaptureSession(os);

    await audio.stopSession();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe.each(['ios', 'android'] as const)('heartbeat on %s', (os) => {
  it('follows native playback events', async () => {
    const { options } = await startCaptureSession(os);

    await emitHeartbeat();

    expect(options.onHeartbeat).toHaveBeenCalledTimes(1);
  });

  it('resumes a paused loop once, without a timer', async () => {
    await startCaptureSession(os);
    await emitHeartbeat();

    players[0].emitEvent({ playing: false });
    players[0].emitEvent({ playing: false });

    expect(nativeCalls).toEqual(['player.play']);
  });

  it('resumes the loop after an interruption ends', async () => {
    await startCaptureSession(os);
    failingCalls.add('player.play');
    players[0].pause();
    jest.advanceTimersByTime(60_000);

    failingCalls.clear();
    jest.advanceTimersByTime(2000);

    expect(players[0].playing).toBe(true);
  });
});
