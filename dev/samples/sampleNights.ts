import { createRandomSource, type RandomSource } from '@dev/audio/synthesis';
import { SOUND_KINDS, type SoundKind } from '~/domain/audio/types';
import { createSleepSession, reduceSleepSession } from '~/domain/session/sleepSession';
import { summarizeNight } from '~/domain/sleep/night';
import type { Recording } from '~/domain/sleep/recording';
import { addLocalDays } from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import { type CurrentTime, getLocalDate, getTimestamp, getToday } from '~/domain/time/zonedTime';
import type { AppRuntime } from '~/runtime';
import { getCurrentTime } from '~/services/clock';

const UNTRACKED_NIGHT_INTERVAL = 11;
const NOISY_NIGHT = { durationMin: 480, eventCount: 500, gapStartMin: 200, gapEndMin: 260 };

function selectSoundKind(minuteIndex: number, getRandom: RandomSource): SoundKind | null {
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
  getRandom: RandomSource,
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

/** Summarises `recording` with the app's own rules. */
function saveSummary(
  { services, nightRepository, store }: AppRuntime,
  recording: Recording,
  durationMin: number,
): void {
  const { sessionId, startedAt } = recording;
  const session = reduceSleepSession(createSleepSession(sessionId, startedAt, true), {
    type: 'finish',
    at: startedAt + durationMin * MINUTE_MS,
  });
  nightRepository.saveNight(
    summarizeNight({
      session,
      recording,
      goalMin: store.getState().settings.sleepGoalMin,
      timeZone: services.clock.getTimeZone(),
    }),
  );
}

function getSampleBedtime(time: CurrentTime, daysAgo: number): number {
  return getTimestamp(addLocalDays(getToday(time), -daysAgo), '22:45', time.timeZone);
}

/** Stores seeded nights up to this morning. Some dates have none. */
export function saveSampleNights(
  runtime: AppRuntime,
  nightCount: number,
  maxRecordingCount = nightCount,
): void {
  const time = getCurrentTime(runtime.services.clock);
  const getRandom = createRandomSource(nightCount);

  for (let index = 0; index < nightCount; index++) {
    const bedtimeAt = getSampleBedtime(
      time,
      1 + index + Math.floor(index / UNTRACKED_NIGHT_INTERVAL),
    );
    const startedAt = bedtimeAt + Math.round(getRandom(0, 110)) * MINUTE_MS;
    const durationMin = Math.round(getRandom(350, 500));
    const sessionId = `sample-${getLocalDate(bedtimeAt, time.timeZone)}`;
    const recording = buildSampleRecording(sessionId, startedAt, durationMin, getRandom);
    if (index < maxRecordingCount) runtime.nightRepository.saveRecording(recording);
    saveSummary(runtime, recording, durationMin);
  }
}

/** Stores last night with 500 events and a gap in the microphone's input. */
export function saveNoisyNight(runtime: AppRuntime): void {
  const { durationMin, eventCount, gapStartMin, gapEndMin } = NOISY_NIGHT;
  const getRandom = createRandomSource(eventCount);
  const startedAt = getSampleBedtime(getCurrentTime(runtime.services.clock), 1);
  const recording = buildSampleRecording('sample-noisy', startedAt, durationMin, getRandom);
  recording.samples.splice(gapStartMin, gapEndMin - gapStartMin);
  recording.events = Array.from({ length: eventCount }, (_, index) => {
    const { minuteIndex } = recording.samples[Math.floor(getRandom(0, recording.samples.length))];
    return {
      id: `event-${index}`,
      at: startedAt + minuteIndex * MINUTE_MS,
      kind: SOUND_KINDS[index % SOUND_KINDS.length],
      durationSec: 10,
      peakDb: 55,
      clipPath: null,
    };
  });
  runtime.nightRepository.saveRecording(recording);
  saveSummary(runtime, recording, durationMin);
}
