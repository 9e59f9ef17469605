import { differenceInHours } from 'date-fns/differenceInHours';
import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';
import { dateTimeSchema } from './common';
import { travelModeSchema } from './travel';
import { forecastSchema } from './weather';

export const MAX_BUTLER_EVENT_COUNT = 200;
export const MAX_BUTLER_TITLE_LENGTH = 200;
const MAX_BUTLER_NIGHT_COUNT = 31;
const MIN_BUTLER_SLEEP_GOAL_MIN = 3 * 60;
const MAX_BUTLER_SLEEP_GOAL_MIN = 14 * 60;
const MAX_BUTLER_PREPARATION_MIN = 4 * 60;

const MAX_TRAVEL_HOURS = 1000;
const MAX_TIME_ZONE_LENGTH = 64;

/** Returns the canonical name, because the server caches one formatter for each spelling. */
const timeZoneSchema = z
  .string()
  .max(MAX_TIME_ZONE_LENGTH)
  .transform((timeZone, context) => {
    try {
      return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    } catch {
      context.addIssue(`timeZone must be an IANA time zone, received ${timeZone}`);
      return z.NEVER;
    }
  });

const butlerEventSchema = z
  .object({
    title: z.string().max(MAX_BUTLER_TITLE_LENGTH),
    startAt: dateTimeSchema,
    endAt: dateTimeSchema,
    isAllDay: z.boolean(),
    isOnline: z.boolean(),
    departure: z.object({ leaveBy: dateTimeSchema, mode: travelModeSchema }).nullable(),
  })
  .refine(
    ({ startAt, departure }) =>
      !departure || Math.abs(differenceInHours(startAt, departure.leaveBy)) <= MAX_TRAVEL_HOURS,
    `departure.leaveBy must be within ${MAX_TRAVEL_HOURS} hours of startAt`,
  );
export type ButlerEvent = z.infer<typeof butlerEventSchema>;

const butlerNightSchema = z.object({
  /** The date on which the night ended. Entries that share a date are summed. */
  date: z.iso.date(),
  durationMin: z.int().min(0).max(minutesInDay),
  latencyMin: z.int().min(0).max(minutesInDay),
});
export type ButlerNight = z.infer<typeof butlerNightSchema>;

/** Body of `POST /butler/generate`. */
export const butlerRequestSchema = z.object({
  /** The local date of the morning to plan. */
  date: z.iso.date(),
  timeZone: timeZoneSchema,
  /** The alarm on `date`, or null to have the planner suggest a wake time. */
  wakeAt: dateTimeSchema.nullable(),
  sleepGoalMin: z.int().min(MIN_BUTLER_SLEEP_GOAL_MIN).max(MAX_BUTLER_SLEEP_GOAL_MIN),
  /** The user's usual time from waking to leaving. */
  preparationMin: z.int().min(0).max(MAX_BUTLER_PREPARATION_MIN),
  /** The events of `date`. Tonight's tasks follow any event of the previous evening. */
  events: z.array(butlerEventSchema).max(MAX_BUTLER_EVENT_COUNT),
  forecast: forecastSchema.nullable(),
  recentNights: z.array(butlerNightSchema).max(MAX_BUTLER_NIGHT_COUNT),
  /** True selects the next set of alternative tasks; false keeps the current set. */
  isRegeneration: z.boolean(),
});
export type ButlerRequest = z.infer<typeof butlerRequestSchema>;

const butlerTaskSchema = z.object({
  id: z.string(),
  forDate: z.iso.date(),
  period: z.enum(['tonight', 'morning']),
  /** Plain text. */
  text: z.string(),
  /** One line of markdown that gives the reason for the task. */
  note: z.string(),
  /** When to start the task; null when it does not fit. */
  dueAt: dateTimeSchema.nullable(),
  durationMin: z.int().nonnegative(),
  done: z.boolean(),
  createdAt: dateTimeSchema,
});
export type ButlerTask = z.infer<typeof butlerTaskSchema>;
export type ButlerPeriod = ButlerTask['period'];

export const butlerPlanSchema = z.object({
  date: z.iso.date(),
  /** One line of markdown that introduces the plan and states any shortfall. */
  summary: z.string(),
  bedtimeAt: dateTimeSchema,
  /** The request's `wakeAt`, or the suggested time when there is no alarm. */
  wakeAt: dateTimeSchema,
  leaveBy: dateTimeSchema.nullable(),
  /** How much earlier the user must wake for the morning to fit; 0 when it fits. */
  shortfallMin: z.int().nonnegative(),
  /** Tonight's tasks, then the morning's, each in time order. */
  tasks: z.array(butlerTaskSchema),
});
export type ButlerPlan = z.infer<typeof butlerPlanSchema>;

/** Parameters and body of `PATCH /butler/tasks/:id`. */
export const butlerTaskParamsSchema = butlerTaskSchema.pick({ id: true });
export const butlerTaskUpdateSchema = butlerTaskSchema.pick({ done: true });
