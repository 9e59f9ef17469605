import { z } from 'zod';
import type { Database } from '@server/database/openDatabase';
import { trafficReportSchema } from './trafficReport';

/** Replaces the stored report of the same `source` and returns the number of imported entries. */
export function importTraffic(database: Database, bytes: Uint8Array): number {
  const result = trafficReportSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  const report = result.data;
  database
    .prepare('INSERT OR REPLACE INTO traffic_reports (source, report) VALUES (?, ?)')
    .run(report.source, JSON.stringify(report));
  return report.congestion.length + report.lineDelays.length;
}
