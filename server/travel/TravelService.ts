import type { TravelResponse } from '@contracts/travel';
import type { Database } from '@server/database/openDatabase';
import { estimateTravel } from './estimateTravel';
import { buildTraffic, type Traffic } from './traffic/traffic';
import { createTrafficStore, type TrafficStore } from './traffic/trafficStore';
import { createTravelCache, type TravelCache } from './travelCache';
import { loadTravelNetworks, type TravelNetworks } from './travelNetworks';
import type { Trip } from './trip';

/** Answers lookups from the cache, or from the bundled networks and the imported traffic. */
export class TravelService {
  private readonly cache: TravelCache;
  private readonly trafficStore: TrafficStore;
  private networks?: TravelNetworks;
  private traffic?: Traffic & { revision: number };

  constructor(database: Database) {
    this.cache = createTravelCache(database);
    this.trafficStore = createTrafficStore(database);
  }

  lookUpTravel(trip: Trip): TravelResponse {
    const revision = this.trafficStore.getRevision();
    const cachedResponse = this.cache.getResponse(trip, revision);
    if (cachedResponse) return cachedResponse;

    // The first lookup loads the networks, which keeps them out of the server's start time.
    this.networks ??= loadTravelNetworks();
    if (this.traffic?.revision !== revision) {
      const reports = this.trafficStore.listReports();
      this.traffic = { ...buildTraffic(reports, this.networks.rail.platforms), revision };
    }
    const response = estimateTravel(this.networks, trip, this.traffic);
    this.cache.saveResponse(trip, revision, response);
    return response;
  }
}
