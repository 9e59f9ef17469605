import { createSoundPlayer } from '~/services/platform/soundPlayer';
import { SOUND_ASSETS } from '~/services/soundAssets';
import {
  clearNativeCalls,
  failingCalls,
  nativeCalls,
  players,
  resetAudioMock,
} from './support/expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./support/expoAudioMock'));

const LOOP_OPTIONS = { volume: 0.4, isLooping: true };

function startLoop() {
  const soundPlayer = createSoundPlayer();
  soundPlayer.startPlayback({ soundId: 'marimba' }, LOOP_OPTIONS);
  clearNativeCalls();
  return soundPlayer;
}

function startClip() {
  const soundPlayer = createSoundPlayer();
  const onFinish = jest.fn();
  soundPlayer.startPlayback({ uri: 'file:///clip.wav' }, { volume: 1, isLooping: false, onFinish });
  return { soundPlayer, onFinish };
}

beforeEach(resetAudioMock);

it('loops a bundled sound at the given volume', () => {
  startLoop();

  expect(players[0]).toMatchObject({
    source: SOUND_ASSETS.marimba,
    playing: true,
    loop: true,
    volume: 0.4,
  });
});

it('plays a clip once from its URI', () => {
  startClip();

  expect(players[0]).toMatchObject({ source: { uri: 'file:///clip.wav' }, loop: false });
});

it('keeps the audio session active', () => {
  startLoop();

  expect(players[0].options).toMatchObject({ keepAudioSessionActive: true });
});

it('releases the previous sound before it plays the next', () => {
  startLoop().startPlayback({ soundId: 'rain' }, LOOP_OPTIONS);

  expect(nativeCalls).toEqual(['player.pause', 'player.remove', 'player.release', 'player.play']);
});

it('changes the volume of the current sound', () => {
  startLoop().setVolume(0.9);

  expect(players[0].volume).toBe(0.9);
});

it('returns the native position', () => {
  const soundPlayer = startLoop();
  players[0].currentTime = 2.5;

  expect(soundPlayer.getPositionSec()).toBe(2.5);
});

it('makes no native call after playback has stopped', () => {
  const soundPlayer = startLoop();
  soundPlayer.stopPlayback();
  clearNativeCalls();

  soundPlayer.stopPlayback();

  expect(nativeCalls).toEqual([]);
});

it('plays on a retry after the platform has refused', () => {
  const soundPlayer = createSoundPlayer();
  failingCalls.add('player.play');
  expect(() => soundPlayer.startPlayback({ soundId: 'marimba' }, LOOP_OPTIONS)).toThrow();
  failingCalls.clear();

  soundPlayer.startPlayback({ soundId: 'marimba' }, LOOP_OPTIONS);

  expect(players.map((player) => player.playing)).toEqual([false, true]);
});

it.each([
  ['the end of the sound', { didJustFinish: true }],
  ['an unreadable file', { didJustFinish: false, error: 'Source error' }],
])('calls onFinish once for %s', (_description, status) => {
  const { onFinish } = startClip();

  players[0].emitEvent(status);
  players[0].emitEvent(status);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

it('keeps playing through a progress event', () => {
  startClip();

  players[0].emitEvent({ didJustFinish: false, error: null });

  expect(players[0].playing).toBe(true);
});

it('ignores a late finish event of a replaced sound', () => {
  startClip().soundPlayer.startPlayback({ soundId: 'rain' }, LOOP_OPTIONS);

  players[0].emitEvent({ didJustFinish: true });

  expect(players[1].playing).toBe(true);
});
