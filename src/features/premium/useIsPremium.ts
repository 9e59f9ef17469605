import { isPremiumActive } from '~/domain/entitlement/entitlement';
import { useAppState } from '~/hooks/useRuntime';

/** For display. An action that needs premium asks `entitlementController.checkIsPremium` instead. */
export function useIsPremium(): boolean {
  return useAppState(({ entitlement, displayedAt }) => isPremiumActive(entitlement, displayedAt));
}
