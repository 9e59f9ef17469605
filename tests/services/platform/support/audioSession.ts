import { createBackgroundAudio } from '~/services/platform/backgroundAudio';
import { clearNativeCalls, players, resetAudioMock, streams } from './expoAudioMock';
import { setPlatform } from './platform';

/** Creates the adapter with fake timers and an empty call log. */
export async function createAudio(os: 'ios' | 'android') {
  jest.useFakeTimers();
  jest.clearAllTimers();
  resetAudioMock();
  setPlatform(os);
  const logError = jest.fn();
  const audio = createBackgroundAudio(logError);
  await jest.advanceTimersByTimeAsync(0);
  clearNativeCalls();
  return { audio, logError, options: { onInput: jest.fn(), onHeartbeat: jest.fn() } };
}

export async function startCaptureSession(os: 'ios' | 'android') {
  const context = await createAudio(os);
  await context.audio.startSession(context.options);
  clearNativeCalls();
  return context;
}

export async function emitHeartbeat() {
  players[0].emitEvent({ playing: true });
  await jest.advanceTimersByTimeAsync(0);
}

export function emitBuffer(samples: number[], sampleRate = 16_000) {
  streams.at(-1)?.emitEvent({ data: Int16Array.from(samples).buffer, sampleRate });
}

/** Moves the clock and runs no timer, as on a locked Android phone. */
export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}
