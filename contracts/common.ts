import { z } from 'zod';

export const dateTimeSchema = z.iso.datetime({ offset: true });

/** Milliseconds since the Unix epoch, up to the last year that `dateTimeSchema` accepts. */
export const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

const queryNumberSchema = z.string().trim().min(1).transform(Number);

export const coordinateQuerySchema = z.object({
  lat: queryNumberSchema.pipe(coordinateSchema.shape.lat),
  lon: queryNumberSchema.pipe(coordinateSchema.shape.lon),
});
