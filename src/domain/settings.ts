import { z } from 'zod';
import { endpointSchema } from '~/domain/departure/places';
import { AMBIENT_SOUND_IDS } from '~/domain/sound/catalog';

export interface MinuteRange {
  min: number;
  max: number;
  step: number;
}

export const SLEEP_GOAL_RANGE: MinuteRange = { min: 240, max: 720, step: 15 };
export const BUFFER_RANGE: MinuteRange = { min: 0, max: 120, step: 5 };
export const PREPARATION_RANGE: MinuteRange = { min: 10, max: 180, step: 5 };
export const AMBIENT_TIMERS_MIN = [15, 30, 60] as const;

function buildRangeSchema({ min, max }: MinuteRange): z.ZodInt {
  return z.int().min(min).max(max);
}

export const settingsSchema = z.object({
  disclaimerAcceptedAt: z.number().nullable(),
  isOnboardingComplete: z.boolean(),
  home: endpointSchema.nullable(),
  sleepGoalMin: buildRangeSchema(SLEEP_GOAL_RANGE),
  keepClips: z.boolean(),
  defaultBufferMin: buildRangeSchema(BUFFER_RANGE),
  preparationMin: buildRangeSchema(PREPARATION_RANGE),
  departureReminder: z.boolean(),
  ambientSoundId: z.enum(AMBIENT_SOUND_IDS).nullable().catch(null),
  ambientVolume: z.number().min(0).max(1),
  ambientTimerMin: z.literal(AMBIENT_TIMERS_MIN).nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAcceptedAt: null,
  isOnboardingComplete: false,
  home: null,
  sleepGoalMin: 480,
  keepClips: false,
  defaultBufferMin: 10,
  preparationMin: 60,
  departureReminder: true,
  ambientSoundId: null,
  ambientVolume: 0.5,
  ambientTimerMin: 30,
};
