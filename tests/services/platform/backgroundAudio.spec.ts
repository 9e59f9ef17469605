import { createAudio, emitBuffer, startCaptureSession } from './support/audioSession';
import {
  clearNativeCalls,
  failingCalls,
  nativeCalls,
  players,
  setAudioModeAsync,
} from './support/expoAudioMock';
import { files } from './support/expoFileSystemMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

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

it('enables playback in silent mode at launch on iOS', async () => {
  await createAudio('ios');

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});
