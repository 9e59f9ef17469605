import { millisecondsInHour } from 'date-fns/constants';
import { getJapanMidnight } from '@server/japanTime';
import { PERIOD_DURATION_MS, type ForecastPeriod } from './bulletin';
import type { BulletinSeries, TimedValue } from './bulletinSeries';
import { classifyWeather } from './weatherClassification';

const PRECIPITATION_INTERVAL_MS = 6 * millisecondsInHour;
const PERCENT_RANGE = { name: 'ProbabilityOfPrecipitation', min: 0, max: 100 };
const TEMPERATURE_RANGE = { name: 'Temperature', min: -60, max: 60 };

type Temperatures = Pick<ForecastPeriod, 'temperatureC' | 'minTemperatureC' | 'maxTemperatureC'>;

/** Joins the series of a bulletin into one record per area and 3-hour period. */
export function buildForecastPeriods(series: BulletinSeries): ForecastPeriod[] {
  if (series.threeHourWeather.size === 0) {
    throw new Error('The bulletin has no 3-hourly weather (３時間内卓越天気); expected VPFD51');
  }
  // Only their order links stations to areas, so unequal counts leave the temperatures unknown.
  const hasStationPerArea = series.threeHourTemperature.size === series.threeHourWeather.size;
  const stationCodes = hasStationPerArea ? [...series.threeHourTemperature.keys()] : [];

  return [...series.threeHourWeather].flatMap(([areaCode, values], areaIndex) =>
    values.map(({ startAt, text }) => ({
      areaCode,
      startAt,
      endAt: startAt + PERIOD_DURATION_MS,
      weatherCode: classifyWeather({
        weatherText: text,
        startHour: (startAt - getJapanMidnight(startAt)) / millisecondsInHour,
        dailySentence: findDailyValue(series.dailySentence.get(areaCode), startAt)?.text,
        dailyCode: findDailyValue(series.dailyCode.get(areaCode), startAt)?.text,
      }),
      precipitationPercent: readPrecipitationPercent(series, areaCode, startAt),
      ...readTemperatures(series, stationCodes[areaIndex], startAt),
    })),
  );
}

function readPrecipitationPercent(
  series: BulletinSeries,
  areaCode: string,
  at: number,
): number | null {
  const value = series.precipitation
    .get(areaCode)
    ?.findLast(({ startAt }) => startAt <= at && at < startAt + PRECIPITATION_INTERVAL_MS);
  return parseNumber(value, PERCENT_RANGE);
}

function readTemperatures(series: BulletinSeries, stationCode: string, at: number): Temperatures {
  const current = series.threeHourTemperature
    .get(stationCode)
    ?.find(({ startAt }) => startAt === at);
  const minimum = findDailyValue(series.minTemperature.get(stationCode), at);
  const maximum = findDailyValue(series.maxTemperature.get(stationCode), at);
  return {
    temperatureC: parseNumber(current, TEMPERATURE_RANGE),
    minTemperatureC: parseNumber(minimum, TEMPERATURE_RANGE),
    maxTemperatureC: parseNumber(maximum, TEMPERATURE_RANGE),
  };
}

function findDailyValue(values: TimedValue[] | undefined, at: number): TimedValue | undefined {
  return values?.find(({ startAt }) => getJapanMidnight(startAt) === getJapanMidnight(at));
}

function parseNumber(value: TimedValue | undefined, range: typeof PERCENT_RANGE): number | null {
  if (!value) return null;
  const number = Number(value.text.normalize('NFKC'));
  if (number >= range.min && number <= range.max) return number;
  throw new RangeError(
    `${range.name} must be a number from ${range.min} to ${range.max}, received "${value.text}"`,
  );
}
