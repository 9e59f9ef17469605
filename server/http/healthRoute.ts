import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { readForecastCoverage } from '@server/weather/forecastStore';
import type { ApiServer, RouteContext } from './types';

export function registerHealthRoute(app: ApiServer, { database, getNow }: RouteContext): void {
  app.get('/health', async () => {
    const now = getNow();
    const { newestIssuedAt, areaCount } = readForecastCoverage(database, now);
    // A bulletin can arrive before its nominal issue time.
    const forecastAgeMin =
      newestIssuedAt === null ? null : Math.max(0, differenceInMinutes(now, newestIssuedAt));
    return { status: 'ok', forecastAgeMin, forecastAreaCount: areaCount };
  });
}
