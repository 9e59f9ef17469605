import { z } from 'zod';
import { coordinateSchema, dateTimeSchema } from '@contracts/common';

const MAX_TRAVEL_TIME_FACTOR = 10;
const MAX_DELAY_MIN = 600;

const areaSchema = z.strictObject({ ...coordinateSchema.shape, radiusKm: z.number().positive() });

/** An entry without `area` applies nationwide. */
const scopeSchema = z
  .strictObject({ area: areaSchema.optional(), startTime: dateTimeSchema, endTime: dateTimeSchema })
  .refine(({ startTime, endTime }) => Date.parse(startTime) < Date.parse(endTime), {
    path: ['endTime'],
    message: 'endTime must be later than startTime',
  });

export const trafficReportSchema = z.strictObject({
  source: z.string().trim().min(1),
  congestion: z
    .array(
      scopeSchema.safeExtend({ travelTimeFactor: z.number().min(1).max(MAX_TRAVEL_TIME_FACTOR) }),
    )
    .default([]),
  lineDelays: z
    .array(
      scopeSchema.safeExtend({
        /** An entry without `lineName` applies to every line. */
        lineName: z.string().optional(),
        delayMin: z.int().min(0).max(MAX_DELAY_MIN),
      }),
    )
    .default([]),
});
export type TrafficReport = z.infer<typeof trafficReportSchema>;
