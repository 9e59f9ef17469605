import type { Services } from '~/services/services';
import type { Ticker } from '~/services/ticker';
import type { AppStore } from '~/state/appStore';
import type { NightRepository } from '~/state/nightRepository';

export interface ControllerContext {
  services: Services;
  store: AppStore;
  nightRepository: NightRepository;
  ticker: Ticker;
}
