import { getStatement } from '@server/database/getStatement';
import type { Database } from '@server/database/openDatabase';
import type { Bulletin, BulletinHeader, ForecastValues } from './bulletin';

interface StoredForecast extends ForecastValues {
  issuedAt: number;
}

interface ForecastCoverage {
  newestIssuedAt: number | null;
  /** The number of areas that have a forecast for the current time. */
  areaCount: number;
}

// A bulletin omits the day's minimum and maximum once their time has passed, so the stored ones stay.
const UPSERT_PERIOD_SQL = `
  INSERT INTO forecast_periods (
    area_code, start_at, end_at, weather_code, precipitation_percent,
    temperature_c, min_temperature_c, max_temperature_c, bulletin_title, issued_at, sent_at
  ) VALUES (
    @areaCode, @startAt, @endAt, @weatherCode, @precipitationPercent,
    @temperatureC, @minTemperatureC, @maxTemperatureC, @title, @issuedAt, @sentAt
  ) ON CONFLICT DO UPDATE SET
    weather_code = excluded.weather_code,
    precipitation_percent = excluded.precipitation_percent,
    temperature_c = excluded.temperature_c,
    min_temperature_c = coalesce(excluded.min_temperature_c, min_temperature_c),
    max_temperature_c = coalesce(excluded.max_temperature_c, max_temperature_c),
    bulletin_title = excluded.bulletin_title,
    issued_at = excluded.issued_at,
    sent_at = excluded.sent_at
  WHERE (excluded.issued_at, excluded.sent_at) >= (issued_at, sent_at)`;

/** Returns the number of stored periods, which excludes superseded and cancelled ones. */
export function saveBulletin(database: Database, { periods, ...header }: Bulletin): number {
  if (isCancelled(database, header)) return 0;
  const upsertPeriod = database.prepare(UPSERT_PERIOD_SQL);
  let storedCount = 0;
  for (const period of periods) storedCount += upsertPeriod.run({ ...period, ...header }).changes;
  return storedCount;
}

/** Withdraws every bulletin that the office sent before `cancellation`. */
export function saveCancellation(database: Database, cancellation: BulletinHeader): void {
  const { title, sentAt } = cancellation;
  database
    .prepare(
      `INSERT INTO forecast_cancellations (bulletin_title, sent_at) VALUES (?, ?)
       ON CONFLICT DO UPDATE SET sent_at = max(sent_at, excluded.sent_at)`,
    )
    .run(title, sentAt);
  database
    .prepare('DELETE FROM forecast_periods WHERE bulletin_title = ? AND sent_at <= ?')
    .run(title, sentAt);
}

export function deleteEndedPeriods(database: Database, endedBy: number): void {
  database.prepare('DELETE FROM forecast_periods WHERE end_at <= ?').run(endedBy);
}

/** Returns the period that contains `at`, unless that period has ended by `now`. */
export function readForecast(
  database: Database,
  query: { areaCode: string; at: number; now: number },
): StoredForecast | undefined {
  return getStatement<[typeof query], StoredForecast>(
    database,
    `SELECT weather_code AS weatherCode, precipitation_percent AS precipitationPercent,
            temperature_c AS temperatureC, min_temperature_c AS minTemperatureC,
            max_temperature_c AS maxTemperatureC, issued_at AS issuedAt
     FROM forecast_periods
     WHERE area_code = @areaCode AND start_at <= @at AND end_at > max(@at, @now)
     ORDER BY issued_at DESC`,
  ).get(query);
}

export function readForecastCoverage(database: Database, now: number): ForecastCoverage {
  const [coverage] = database
    .prepare<{ now: number }, ForecastCoverage>(
      `SELECT max(issued_at) AS newestIssuedAt,
              count(DISTINCT area_code) FILTER (WHERE start_at <= @now AND end_at > @now) AS areaCount
       FROM forecast_periods`,
    )
    .all({ now });
  return coverage;
}

function isCancelled(database: Database, { title, sentAt }: BulletinHeader): boolean {
  const cancellation = database
    .prepare('SELECT 1 FROM forecast_cancellations WHERE bulletin_title = ? AND sent_at >= ?')
    .get(title, sentAt);
  return cancellation !== undefined;
}
