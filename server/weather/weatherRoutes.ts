import { forecastSchema, weatherQuerySchema } from '@contracts/weather';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';
import { createAreaLocator } from './areaLocator';
import { readForecast } from './forecastStore';

export function registerWeatherRoutes(app: ApiServer, { database, getNow }: RouteContext): void {
  const locateArea = createAreaLocator();

  app.get(
    '/weather',
    { schema: { querystring: weatherQuerySchema, response: { 200: forecastSchema } } },
    async ({ query }) => {
      const area = locateArea(query);
      if (!area) throw new HttpError('no_forecast', 'lat and lon are in no forecast area of Japan');

      const now = getNow();
      const at = query.at === undefined ? now : Date.parse(query.at);
      const forecast = readForecast(database, { areaCode: area.code, at, now });
      if (!forecast) {
        throw new HttpError('no_forecast', `Area ${area.code} has no forecast for that time`);
      }
      const issuedAt = new Date(forecast.issuedAt).toISOString();
      return { ...forecast, areaName: area.name, issuedAt };
    },
  );
}
