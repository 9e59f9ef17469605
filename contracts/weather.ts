import { z } from 'zod';
import { coordinateQuerySchema, dateTimeSchema } from './common';

export const weatherCodeSchema = z.enum(['clear', 'cloud', 'rain', 'snow', 'storm']);
export type WeatherCode = z.infer<typeof weatherCodeSchema>;

/** A query string decodes the unescaped plus sign of an offset such as +09:00 to a space. */
const queryDateTimeSchema = z
  .string()
  .overwrite((text) => text.replace(' ', '+'))
  .pipe(dateTimeSchema);

export const weatherQuerySchema = coordinateQuerySchema.extend({
  at: queryDateTimeSchema.optional(),
});

export const forecastSchema = z.object({
  weatherCode: weatherCodeSchema,
  precipitationPercent: z.int().min(0).max(100).nullable(),
  temperatureC: z.number().nullable(),
  minTemperatureC: z.number().nullable(),
  maxTemperatureC: z.number().nullable(),
  areaName: z.string(),
  issuedAt: dateTimeSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;
