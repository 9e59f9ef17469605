import { z } from 'zod';
import { coordinateQuerySchema, dateTimeSchema } from './common';

export const weatherCodeSchema = z.enum(['clear', 'cloud', 'rain', 'snow', 'storm']);
export type WeatherCode = z.infer<typeof weatherCodeSchema>;

export const weatherQuerySchema = coordinateQuerySchema.extend({ at: dateTimeSchema.optional() });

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
