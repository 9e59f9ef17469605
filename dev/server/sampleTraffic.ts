import { millisecondsInWeek } from 'date-fns/constants';
import type { Database } from '@server/database/openDatabase';
import { importTraffic } from '@server/travel/traffic/importTraffic';
import type { TrafficReport } from '@server/travel/traffic/trafficReport';

const TRAVEL_TIME_FACTOR = 2;
const LINE_DELAY_MIN = 15;

/** Slows every road and rail line in the weeks around `now`, or clears that report. */
export function writeSampleTraffic(database: Database, isCongested: boolean, now: number): void {
  const period = {
    startTime: new Date(now - millisecondsInWeek).toISOString(),
    endTime: new Date(now + millisecondsInWeek).toISOString(),
  };
  const report: TrafficReport = {
    source: 'sample',
    congestion: isCongested ? [{ ...period, travelTimeFactor: TRAVEL_TIME_FACTOR }] : [],
    lineDelays: isCongested ? [{ ...period, delayMin: LINE_DELAY_MIN }] : [],
  };
  importTraffic(database, Buffer.from(JSON.stringify(report)));
}
