import type { Database } from '@server/database/openDatabase';
import type { ForecastPeriod } from './bulletin';
import { collectBulletinSeries } from './bulletinSeries';
import { parseReport, readTimeSeries } from './bulletinXml';
import { loadForecastAreas } from './forecastAreas';
import { buildForecastPeriods } from './forecastPeriods';
import { deleteEndedPeriods, saveBulletin, saveCancellation } from './forecastStore';

const OPERATIONAL_STATUS = '通常';
const CANCELLATION_INFO_TYPE = '取消';

/** Stores one VPFD51 bulletin and returns a summary. The caller provides the transaction. */
export function importForecast(database: Database, bytes: Uint8Array, now: number): string {
  const report = parseReport(bytes);
  const { Control, Head } = report;
  const header = { title: Head.Title, issuedAt: Head.ReportDateTime, sentAt: Control.DateTime };

  if (Control.Status !== OPERATIONAL_STATUS) {
    return `skipped a test or drill bulletin (Status ${Control.Status})`;
  }
  if (Head.InfoType === CANCELLATION_INFO_TYPE) {
    saveCancellation(database, header);
    return `cancelled ${header.title}`;
  }

  const periods = buildForecastPeriods(collectBulletinSeries(readTimeSeries(report)));
  assertKnownAreas(periods);
  // Bounded by `sentAt`, so that an old file cannot erase the record of a newer, expired one.
  deleteEndedPeriods(database, Math.min(now, header.sentAt));
  const storedCount = saveBulletin(database, { ...header, periods });
  const expiryNote = periods.every(({ endAt }) => endAt <= now) ? ' (expired, not served)' : '';
  return `stored ${storedCount} of ${periods.length} periods of ${header.title}${expiryNote}`;
}

function assertKnownAreas(periods: ForecastPeriod[]): void {
  const areaCodes = new Set(loadForecastAreas().map(({ code }) => code));
  const period = periods.find(({ areaCode }) => !areaCodes.has(areaCode));
  if (period) throw new Error(`Unknown forecast area code "${period.areaCode}"`);
}
