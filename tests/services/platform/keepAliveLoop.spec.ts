import { createAudio, emitHeartbeat, startCaptureSession } from './support/audioSession';
import { failingCalls, nativeCalls, players } from './support/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));
jest.mock('expo-file-system', () => jest.requireActual('./support/expoFileSystemMock'));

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

it('plays the loop when Android refuses the playback service', async () => {
  const { audio, options } = await createAudio('android');
  failingCalls.add('player.setActiveForLockScreen');

  await audio.startSession(options);

  expect(players[0].playing).toBe(true);
});

it('loads the silence again after a media Stop command on Android', async () => {
  await startCaptureSession('android');
  await emitHeartbeat();

  players[0].currentStatus = { playbackState: 'idle' };
  players[0].emitEvent({ playing: false });

  expect(nativeCalls).toEqual(['player.replace', 'player.play']);
});
