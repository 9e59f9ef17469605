import type { Database } from '@server/database/openDatabase';
import type { TrafficReport } from './trafficReport';

export interface TrafficStore {
  /** Changes with every import, also one by another process. 0 before the first. */
  getRevision(): number;
  listReports(): TrafficReport[];
  /** Replaces the report of the same `source`. */
  saveReport(report: TrafficReport): void;
}

export function createTrafficStore(database: Database): TrafficStore {
  const selectRevision = database
    .prepare<[], number | null>('SELECT max(revision) FROM traffic_reports')
    .pluck();
  const selectReports = database.prepare<[], string>('SELECT report FROM traffic_reports').pluck();
  const replaceReport = database.prepare(
    'INSERT OR REPLACE INTO traffic_reports (source, report) VALUES (?, ?)',
  );
  return {
    getRevision: () => selectRevision.get() ?? 0,
    listReports: () => selectReports.all().map((report) => JSON.parse(report)),
    saveReport(report) {
      replaceReport.run(report.source, JSON.stringify(report));
    },
  };
}
