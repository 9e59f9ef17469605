import { z } from 'zod';
import { coordinateSchema } from '@contracts/common';

const MAX_TRAVEL_TIME_FACTOR = 10;
const MAX_DELAY_MIN = 600;
const MAX_ENTRY_COUNT = 1000;

const areaSchema = z.strictObject({ ...coordinateSchema.shape, radiusKm: z.number().positive() });
export type TrafficArea = z.infer<typeof areaSchema>;

/** Also accepts a space for the T and an offset without a colon, as SQL and `date +%z` write them. */
const timeSchema = z
  .string()
  .trim()
  .overwrite((time) => time.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(
    z.iso.datetime({
      offset: true,
      error: 'Expected a time with an offset, such as 2027-06-16T07:00:00+09:00',
    }),
  );

/** An entry without `area` applies nationwide. */
const scopeSchema = z
  .strictObject({ area: areaSchema.optional(), startTime: timeSchema, endTime: timeSchema })
  .refine(({ startTime, endTime }) => Date.parse(startTime) < Date.parse(endTime), {
    path: ['endTime'],
    message: 'endTime must be later than startTime',
  });

const congestionSchema = scopeSchema.safeExtend({
  travelTimeFactor: z.number().min(1).max(MAX_TRAVEL_TIME_FACTOR),
});

/** Bundled line names have half-width letters and digits, and no spaces. */
const lineNameSchema = z
  .string()
  .normalize('NFKC')
  .overwrite((name) => name.replace(/\s/g, ''))
  .min(1);

/** An entry without `lineName` applies to every line. */
const lineDelaySchema = scopeSchema.safeExtend({
  lineName: lineNameSchema.optional(),
  delayMin: z.int().min(0).max(MAX_DELAY_MIN),
});

export const trafficReportSchema = z.strictObject({
  source: z.string().normalize('NFKC').trim().min(1),
  congestion: z.array(congestionSchema).max(MAX_ENTRY_COUNT).default([]),
  lineDelays: z.array(lineDelaySchema).max(MAX_ENTRY_COUNT).default([]),
});
export type TrafficReport = z.infer<typeof trafficReportSchema>;
