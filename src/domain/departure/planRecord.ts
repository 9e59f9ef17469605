import { z } from 'zod';
import { travelResponseSchema } from '@contracts/travel';
import { weatherCodeSchema } from '@contracts/weather';
import { EVENT_KINDS } from './calendarEvent';
import { endpointSchema } from './places';

const plannedEventSchema = z.object({
  calendarId: z.string(),
  eventId: z.string(),
  kind: z.enum(EVENT_KINDS),
  title: z.string(),
  startAt: z.number(),
  endAt: z.number(),
  locationText: z.string(),
});
export type PlannedEvent = z.infer<typeof plannedEventSchema>;

/** The server's reading of `locationText`. `endpoint` is null when it has no confident match. */
const geocodeSchema = z.object({
  locationText: z.string(),
  originKey: z.string(),
  endpoint: endpointSchema.nullable(),
  hasCandidates: z.boolean(),
});
export type Geocode = z.infer<typeof geocodeSchema>;

/** The server's answer for the route that `routeKey` identifies. */
const estimateSchema = z.object({
  routeKey: z.string(),
  /** Null when the user's own minutes apply. */
  travel: z.union([travelResponseSchema, z.enum(['no_route', 'no_service'])]).nullable(),
  weatherCode: weatherCodeSchema.nullable(),
  checkedAt: z.number(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** The departure time that the user was last told, for one route and buffer. */
const announcementSchema = z.object({
  routeKey: z.string(),
  bufferMin: z.int(),
  leaveBy: z.number(),
  alert: z.object({ at: z.number(), earlierMin: z.int() }).nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;

/**
 * What is stored for one event. The calendar, the user and the server each write their own fields,
 * so a late response cannot undo an edit. `buildEventPlans` derives the departure from them.
 */
export const planRecordSchema = z.object({
  id: z.string(),
  event: plannedEventSchema,
  chosenOrigin: endpointSchema.nullable(),
  chosenBufferMin: z.int().nonnegative().nullable(),
  monitor: z.boolean(),
  geocode: geocodeSchema.nullable(),
  estimate: estimateSchema.nullable(),
  lastLookup: z.object({ at: z.number(), hasFailed: z.boolean() }).nullable(),
  announcement: announcementSchema.nullable(),
});
export type PlanRecord = z.infer<typeof planRecordSchema>;

export function createPlanRecord(id: string, event: PlannedEvent): PlanRecord {
  return {
    id,
    event,
    chosenOrigin: null,
    chosenBufferMin: null,
    monitor: false,
    geocode: null,
    estimate: null,
    lastLookup: null,
    announcement: null,
  };
}
