import type { AppStore } from './appStore';
import type { RouteRequest } from './slices/appSlice';

export function requestRoute(store: AppStore, request: RouteRequest): void {
  const otherRequests = store.getState().routeRequests.filter(({ kind }) => kind !== request.kind);
  store.updateState({ routeRequests: [...otherRequests, request] });
}
