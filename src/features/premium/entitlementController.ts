import type { Entitlement } from '@contracts/entitlement';
import { FREE_ENTITLEMENT, isPremiumActive } from '~/domain/entitlement/entitlement';
import { exceedsFreeLimit } from '~/domain/entitlement/monitorQuota';
import type { ControllerContext } from '~/features/controllerContext';
import type { BillingEntitlement, ProductId, PurchaseStatus } from '~/services/billing';
import { createTaskQueue } from '~/services/taskQueue';
import { selectIsSignedIn } from '~/state/selectors';

export interface EntitlementController {
  /** Ends a cached entitlement that has expired, and returns whether premium remains. */
  checkIsPremium(): boolean;
  refreshEntitlement(): Promise<void>;
  purchaseProduct(productId: ProductId): Promise<PurchaseStatus>;
  /** Resolves with whether the account is premium afterwards. */
  restorePurchases(): Promise<boolean>;
}

export function createEntitlementController({
  services,
  store,
}: ControllerContext): EntitlementController {
  const { api, billing, clock } = services;
  // Serialised, so that a slow earlier response cannot replace the result of a purchase.
  const enqueueTask = createTaskQueue();

  function stopExcessMonitoring(): number {
    const { planRecords, monitorQuota } = store.getState();
    const excessRecords = planRecords.filter(
      ({ id, monitor }) => monitor && exceedsFreeLimit(monitorQuota, id),
    );
    if (excessRecords.length > 0) {
      store.updateState({
        planRecords: planRecords.map((record) =>
          excessRecords.includes(record)
            ? { ...record, monitor: false, announcement: null }
            : record,
        ),
      });
    }
    return excessRecords.length;
  }

  function applyEntitlement(entitlement: Entitlement): void {
    const wasPremium = store.getState().entitlement.premium;
    if (entitlement.premium) return store.updateState({ entitlement, expiryNotice: null });
    store.updateState({ entitlement, butlerPlan: null });
    const stoppedMonitorCount = stopExcessMonitoring();
    if (wasPremium || stoppedMonitorCount > 0)
      store.updateState({ expiryNotice: { stoppedMonitorCount } });
  }

  function checkIsPremium(): boolean {
    const { entitlement } = store.getState();
    const isPremium = isPremiumActive(entitlement, clock.getNow());
    if (entitlement.premium && !isPremium)
      applyEntitlement({ ...FREE_ENTITLEMENT, trialUsed: entitlement.trialUsed });
    return isPremium;
  }

  function confirmWithServer(readBilling: () => Promise<BillingEntitlement>): Promise<void> {
    return enqueueTask(async () => {
      const { receipt } = await readBilling();
      applyEntitlement(
        await (receipt === null ? api.getEntitlement() : api.submitReceipt(receipt)),
      );
    });
  }

  async function refreshEntitlement(): Promise<void> {
    checkIsPremium();
    if (selectIsSignedIn(store.getState())) await confirmWithServer(() => billing.getEntitlement());
  }

  return {
    checkIsPremium,
    refreshEntitlement,
    async purchaseProduct(productId) {
      const status = await billing.purchase(productId);
      if (status !== 'purchased' && status !== 'trialUsed') return status;
      await refreshEntitlement();
      if (checkIsPremium()) return 'purchased';
      return productId === 'trial' ? 'trialUsed' : 'refused';
    },
    async restorePurchases() {
      await confirmWithServer(() => billing.restore());
      return checkIsPremium();
    },
  };
}
