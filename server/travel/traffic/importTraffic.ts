import { z } from 'zod';
import type { Database } from '@server/database/openDatabase';
import { loadLines } from '@server/rail/lines';
import { decodeText } from '@server/text/decodeText';
import { readConnections } from '@server/travel/transit/connections';
import { trafficReportSchema, type TrafficReport } from './trafficReport';
import { createTrafficStore } from './trafficStore';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Replaces the stored report of the same `source` and returns a one-line summary. */
export function importTraffic(database: Database, bytes: Uint8Array): string {
  const report = parseReport(decodeText(bytes));
  validateLineNames(report);
  createTrafficStore(database).saveReport(report);
  return `source "${report.source}", congestion entries: ${report.congestion.length}, line delays: ${report.lineDelays.length}`;
}

function parseReport(text: string): TrafficReport {
  const result = trafficReportSchema.safeParse(JSON.parse(text));
  if (result.success) return result.data;
  throw new Error(
    z.prettifyError({ issues: result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT) }),
  );
}

function validateLineNames({ lineDelays }: TrafficReport): void {
  const knownNames = [...loadLines(), ...readConnections()].map((line) => line.name);
  for (const [index, { lineName }] of lineDelays.entries()) {
    if (lineName === undefined || knownNames.includes(lineName)) continue;
    const similarNames = knownNames.filter((name) => name.includes(lineName));
    const hint = similarNames.length > 0 ? `; similar names: ${similarNames.join(', ')}` : '';
    throw new Error(`lineDelays[${index}].lineName "${lineName}" is not a known line${hint}`);
  }
}
