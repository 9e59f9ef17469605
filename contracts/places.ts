import { z } from 'zod';
import { coordinateQuerySchema, coordinateSchema } from './common';

export const MAX_PLACE_QUERY_LENGTH = 300;

export const placeSchema = coordinateSchema.extend({
  name: z.string(),
  address: z.string(),
  precision: z.enum(['station', 'facility', 'town', 'municipality', 'prefecture']),
});
export type Place = z.infer<typeof placeSchema>;

/** `lat` and `lon` give the origin, which ranks places that share a name. */
export const placesQuerySchema = coordinateQuerySchema
  .partial()
  .extend({ q: z.string().trim().min(1).max(MAX_PLACE_QUERY_LENGTH) });

export const placesResponseSchema = z.object({
  places: z.array(placeSchema),
  /** True when `places[0]` may be used without asking the user to choose. */
  isConfident: z.boolean(),
});
export type PlacesResponse = z.infer<typeof placesResponseSchema>;

/** Response of `GET /stations?lat&lon`, nearest first. */
export const stationsResponseSchema = z.object({ places: z.array(placeSchema) });
