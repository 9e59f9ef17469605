import {
  advanceClock,
  createAudio,
  emitBuffer,
  emitHeartbeat,
  startCaptureSession,
} from './support/audioSession';
import { failingCalls, nativeCalls, recorders, streams } from './support/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

describe('on iOS', () => {
  it('reconfigures the audio session after the stream starts', async () => {
    const { audio, options } = await createAudio('ios');

    await audio.startSession(options);

    expect(nativeCalls).toEqual([
      'mode.capture',
      'stream.start',
      'mode.capture',
      'recorder.prepare',
      'recorder.record',
      'player.play',
    ]);
  });

  it('releases the recorder once the stream has a signal', async () => {
    await startCaptureSession('ios');
    advanceClock(2000);
    emitBuffer([9]);

    await emitHeartbeat();

    expect(nativeCalls).toEqual(['recorder.release']);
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
      'recorder.release',
      'mode.capture',
      'stream.start',
      'mode.capture',
      'recorder.prepare',
      'recorder.record',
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
      'recorder.release',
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
