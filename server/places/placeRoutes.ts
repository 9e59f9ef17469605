import { coordinateQuerySchema } from '@contracts/common';
import { placesQuerySchema, placesResponseSchema, stationsResponseSchema } from '@contracts/places';
import type { ApiServer, RouteContext } from '@server/http/types';
import { loadGazetteer, type Gazetteer } from './gazetteer';
import { searchPlaces } from './placeSearch';

const NEAREST_STATION_COUNT = 8;

export function registerPlaceRoutes(app: ApiServer, context: RouteContext): void {
  let gazetteer: Gazetteer | undefined;
  // The first request loads the tables, which keeps them out of the server's start time.
  const getGazetteer = (): Gazetteer => (gazetteer ??= loadGazetteer(context.database));

  app.get(
    '/places',
    { schema: { querystring: placesQuerySchema, response: { 200: placesResponseSchema } } },
    ({ query: { q, lat, lon } }) =>
      searchPlaces(
        getGazetteer(),
        q,
        lat === undefined || lon === undefined ? undefined : { lat, lon },
      ),
  );

  app.get(
    '/stations',
    { schema: { querystring: coordinateQuerySchema, response: { 200: stationsResponseSchema } } },
    ({ query }) => {
      const { stations } = getGazetteer();
      const nearestStations = stations.findNearest(query, NEAREST_STATION_COUNT);
      return { places: nearestStations.map((station) => stations.toPlace(station)) };
    },
  );
}
