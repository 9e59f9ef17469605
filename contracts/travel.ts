import { z } from 'zod';
import { coordinateSchema, dateTimeSchema } from './common';

export const travelModeSchema = z.enum(['transit', 'car', 'walk']);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const travelRequestSchema = z.object({
  origin: coordinateSchema,
  destination: coordinateSchema,
  mode: travelModeSchema,
  arrivalTime: dateTimeSchema,
});
export type TravelRequest = z.infer<typeof travelRequestSchema>;

const travelLegSchema = z.object({
  kind: z.enum(['walk', 'wait', 'ride', 'transfer', 'drive']),
  /** Japanese text that the app shows unchanged. */
  label: z.string(),
  minutes: z.int().nonnegative(),
  /** Estimated road distance; only on the legs of a car trip. */
  distanceKm: z.number().nonnegative().optional(),
});
export type TravelLeg = z.infer<typeof travelLegSchema>;

export const travelResponseSchema = z.object({
  /** Door to door; equals the sum of `legs[].minutes`. */
  minutes: z.int().nonnegative(),
  /** The part of `minutes` that imported congestion or line delays add. */
  trafficDelayMin: z.int().nonnegative(),
  legs: z.array(travelLegSchema),
});
export type TravelResponse = z.infer<typeof travelResponseSchema>;
