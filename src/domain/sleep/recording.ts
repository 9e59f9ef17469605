import { z } from 'zod';
import { SOUND_KINDS } from '~/domain/audio/types';
import { MINUTE_MS } from '~/domain/time/units';

const soundEventSchema = z.object({
  id: z.string(),
  at: z.number(),
  kind: z.enum(SOUND_KINDS),
  durationSec: z.int(),
  peakDb: z.number(),
  /** A file name in the clip store. */
  clipPath: z.string().nullable(),
});
export type SoundEvent = z.infer<typeof soundEventSchema>;

const levelSampleSchema = z.object({
  minuteIndex: z.int().nonnegative(),
  avgDb: z.number(),
});
export type LevelSample = z.infer<typeof levelSampleSchema>;

/** What the microphone heard in one session. A minute without input has no sample. */
export const recordingSchema = z.object({
  sessionId: z.string(),
  startedAt: z.number(),
  samples: z.array(levelSampleSchema),
  events: z.array(soundEventSchema),
});
export type Recording = z.infer<typeof recordingSchema>;

export function getMinuteIndex(recording: Pick<Recording, 'startedAt'>, at: number): number {
  return Math.floor((at - recording.startedAt) / MINUTE_MS);
}

/** Returns the end of the last sampled minute, or the start when there is no sample. */
export function getLastSampleAt({ startedAt, samples }: Recording): number {
  const lastSample = samples.at(-1);
  return lastSample ? startedAt + (lastSample.minuteIndex + 1) * MINUTE_MS : startedAt;
}
