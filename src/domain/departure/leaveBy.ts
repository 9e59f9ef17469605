import { subMinutes } from 'date-fns/subMinutes';
import type { WeatherCode } from '@contracts/weather';

const WEATHER_DELAY_MIN: Record<WeatherCode, number> = {
  clear: 0,
  cloud: 0,
  rain: 5,
  snow: 15,
  storm: 10,
};

export interface DepartureInput {
  startAt: number;
  travelMin: number;
  bufferMin: number;
  /** Null without a forecast. */
  weatherCode: WeatherCode | null;
}

export function getWeatherDelayMin(weatherCode: WeatherCode | null): number {
  return weatherCode === null ? 0 : WEATHER_DELAY_MIN[weatherCode];
}

/** Returns the weather with the larger delay, and the destination's on a tie. */
export function selectTripWeather(
  origin: WeatherCode | null,
  destination: WeatherCode | null,
): WeatherCode | null {
  return getWeatherDelayMin(origin) > getWeatherDelayMin(destination)
    ? origin
    : (destination ?? origin);
}

export function calculateLeaveBy({
  startAt,
  travelMin,
  bufferMin,
  weatherCode,
}: DepartureInput): number {
  return subMinutes(startAt, travelMin + bufferMin + getWeatherDelayMin(weatherCode)).getTime();
}
