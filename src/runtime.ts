import { type Controllers, createControllers } from '~/features/controllers';
import { connectSystemEvents, type SystemEventHandler } from '~/features/systemEvents';
import type { Services } from '~/services/services';
import { createTicker } from '~/services/ticker';
import { type AppStore, createAppStore } from '~/state/appStore';
import { createNightRepository, type NightRepository } from '~/state/nightRepository';
import { createRecordStore } from '~/state/recordStore';
import { hasNewerSchema } from '~/state/schemaVersion';

export interface AppRuntime extends Controllers, SystemEventHandler {
  services: Services;
  store: AppStore;
  nightRepository: NightRepository;
}

/**
 * Builds and starts the app outside React, so that a background launch needs no screen. Returns
 * null, without touching the storage, when a newer release has written it.
 */
export function createAppRuntime(services: Services): AppRuntime | null {
  if (hasNewerSchema(services.storage)) return null;

  const records = createRecordStore(services);
  const store = createAppStore(records);
  store.updateState({
    displayedAt: services.clock.getNow(),
    timeZone: services.clock.getTimeZone(),
  });
  const nightRepository = createNightRepository(records, store);
  nightRepository.loadNextPage();
  const ticker = createTicker(services);
  ticker.subscribeToMinutes(records.flushQueue);
  services.lifecycle.subscribeToState(records.flushQueue);

  const context = { services, store, nightRepository, ticker };
  const controllers = createControllers(context);
  return {
    services,
    store,
    nightRepository,
    ...controllers,
    ...connectSystemEvents(context, controllers),
  };
}
