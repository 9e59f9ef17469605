import { travelRequestSchema, travelResponseSchema } from '@contracts/travel';
import type { ApiServer, RouteContext } from '@server/http/types';
import { TravelService } from './TravelService';

export function registerTravelRoutes(app: ApiServer, { database }: RouteContext): void {
  const travelService = new TravelService(database);
  app.post(
    '/travel',
    { schema: { body: travelRequestSchema, response: { 200: travelResponseSchema } } },
    async ({ body: { arrivalTime, ...route } }) =>
      travelService.lookUpTravel({ ...route, arrivalAt: Date.parse(arrivalTime) }),
  );
}
