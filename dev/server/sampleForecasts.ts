import { millisecondsInDay } from 'date-fns/constants';
import type { WeatherCode } from '@contracts/weather';
import type { Database } from '@server/database/openDatabase';
import { getJapanMidnight } from '@server/japanTime';
import { PERIOD_DURATION_MS, type ForecastPeriod } from '@server/weather/bulletin';
import { loadForecastAreas } from '@server/weather/forecastAreas';
import { saveBulletin } from '@server/weather/forecastStore';

const SAMPLE_DAY_COUNT = 3;
/** Degrees above the day's minimum, for the periods from 00:00 to 21:00. */
const TEMPERATURE_RISES_C = [2, 1, 0, 3, 7, 8, 5, 3];
const SAMPLE_VALUES: Record<
  WeatherCode,
  { precipitationPercent: number; minTemperatureC: number }
> = {
  clear: { precipitationPercent: 0, minTemperatureC: 8 },
  cloud: { precipitationPercent: 20, minTemperatureC: 7 },
  rain: { precipitationPercent: 80, minTemperatureC: 6 },
  snow: { precipitationPercent: 80, minTemperatureC: -5 },
  storm: { precipitationPercent: 90, minTemperatureC: 12 },
};

/** Replaces every forecast with `weatherCode` in all areas; null leaves no forecast. */
export function writeSampleForecasts(
  database: Database,
  weatherCode: WeatherCode | null,
  now: number,
): void {
  database.transaction(() => {
    database.exec('DELETE FROM forecast_periods');
    if (weatherCode === null) return;
    const periods = loadForecastAreas().flatMap(({ code }) => buildPeriods(code, weatherCode, now));
    saveBulletin(database, { title: 'sample', issuedAt: now, sentAt: now, periods });
  })();
}

function buildPeriods(areaCode: string, weatherCode: WeatherCode, now: number): ForecastPeriod[] {
  const { precipitationPercent, minTemperatureC } = SAMPLE_VALUES[weatherCode];
  const periodCount = (SAMPLE_DAY_COUNT * millisecondsInDay) / PERIOD_DURATION_MS;
  return Array.from({ length: periodCount }, (_, periodIndex) => {
    const startAt = getJapanMidnight(now) + periodIndex * PERIOD_DURATION_MS;
    return {
      areaCode,
      startAt,
      endAt: startAt + PERIOD_DURATION_MS,
      weatherCode,
      precipitationPercent,
      temperatureC: minTemperatureC + TEMPERATURE_RISES_C[periodIndex % TEMPERATURE_RISES_C.length],
      minTemperatureC,
      maxTemperatureC: minTemperatureC + Math.max(...TEMPERATURE_RISES_C),
    };
  });
}
