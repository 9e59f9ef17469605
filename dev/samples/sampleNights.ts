import { createRandomSource } from '@dev/audio/synthesis';
import { SOUND_KINDS, type SoundKind } from '~/domain/audio/types';
import { createSleepSession, reduceSleepSession } from '~/domain/session/sleepSession';
import { summarizeNight } from '~/domain/sleep/night';
import type { Recording } from '~/domain/sleep/recording';
import { addLocalDays } from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import { getTimestamp, getToday } from '~/domain/time/zonedTime';
import type { AppRuntime } from '~/runtime';
import { getCurrentTime } from '~/services/clock';

const UNTRACKED_NIGHT_INTERVAL = 11;

type GetRandom = ReturnType<typeof createRandomSource>;

function selectSoundKind(minuteIndex: number, getRandom: GetRandom): SoundKind | null {
  const isLightSleep = minuteIndex < 12 || minuteIndex % 90 > 45;
  const probabilities: Record<SoundKind, number> = {
    movement: isLightSleep ? 0.2 : 0,
    snore: isLightSleep ? 0 : 0.12,
    talk: 0.005,
    noise: 0.007,
  };
  return SOUND_KINDS.find((kind) => getRandom(0, 1) < probabilities[kind]) ?? null;
}

function buildSampleRecording(
  sessionId: string,
  startedAt: number,
  durationMin: number,
  getRandom: GetRandom,
): Recording {
  const recording: Recording = { sessionId, startedAt, samples: [], events: [] };
  for (let minuteIndex = 0; minuteIndex < durationMin; minuteIndex++) {
    const kind = selectSoundKind(minuteIndex, getRandom);
    const riseDb = kind ? getRandom(2, kind === 'noise' ? 34 : 13) : getRandom(0, 0.8);
    const avgDb = Number((33 + 1.5 * Math.sin(minuteIndex / 70) + riseDb).toFixed(1));
    const at = startedAt + minuteIndex * MINUTE_MS;
    recording.samples.push({ minuteIndex, avgDb });
    if (!kind) continue;
    recording.events.push({
      id: `${kind}-${at}`,
      at,
      kind,
      durationSec: kind === 'snore' ? 55 : 2,
      peakDb: Math.round(avgDb) + 12,
      clipPath: null,
    });
  }
  return recording;
}

/** Stores seeded nights up to this morning, summarised by the app's own rules. Some dates have none. */
export function saveSampleNights(
  { services, nightRepository, store }: AppRuntime,
  nightCount: number,
  maxRecordingCount = nightCount,
): void {
  const time = getCurrentTime(services.clock);
  const getRandom = createRandomSource(nightCount);
  for (let index = 0; index < nightCount; index++) {
    const eveningDate = addLocalDays(
      getToday(time),
      -1 - index - Math.floor(index / UNTRACKED_NIGHT_INTERVAL),
    );
    const startedAt =
      getTimestamp(eveningDate, '22:45', time.timeZone) + Math.round(getRandom(0, 110)) * MINUTE_MS;
    const durationMin = Math.round(getRandom(350, 500));
    const recording = buildSampleRecording(
      `sample-${eveningDate}`,
      startedAt,
      durationMin,
      getRandom,
    );
    const session = reduceSleepSession(createSleepSession(recording.sessionId, startedAt, true), {
      type: 'finish',
      at: startedAt + durationMin * MINUTE_MS,
    });
    if (index < maxRecordingCount) nightRepository.saveRecording(recording);
    nightRepository.saveNight(
      summarizeNight({
        session,
        recording,
        goalMin: store.getState().settings.sleepGoalMin,
        timeZone: time.timeZone,
      }),
    );
  }
}
