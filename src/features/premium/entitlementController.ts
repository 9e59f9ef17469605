import type { Entitlement } from '@contracts/entitlement';
import { FREE_ENTITLEMENT, isPremiumActive } from '~/domain/entitlement/entitlement';
import { exceedsFreeLimit, FREE_MONITOR_LIMIT } from '~/domain/entitlement/monitorQuota';
import type { ControllerContext } from '~/features/controllerContext';
import { ApiError, hasErrorCode, isUnexpectedError } from '~/services/api/ApiError';
import type { BillingEntitlement, ProductId, PurchaseStatus } from '~/services/billing';
import { createTaskQueue } from '~/services/taskQueue';
import type { AppState } from '~/state/appStore';
import { selectIsSignedIn } from '~/state/selectors';

export interface EntitlementController {
  /** Ends a cached entitlement that has expired, and returns whether premium remains. */
  checkIsPremium(): boolean;
  /** Never rejects: after a failure, the cached entitlement holds until it expires. */
  refreshEntitlement(): Promise<void>;
  /** Rejects with `unauthorized`, and buys nothing, while signed out. */
  purchaseProduct(productId: ProductId): Promise<PurchaseStatus>;
  /** Resolves with whether the account is premium afterwards. */
  restorePurchases(): Promise<boolean>;
  dismissExpiryNotice(): void;
}

/** The quota lists one week. Of the plans that were switched on before it, three are free too. */
function listExcessPlanIds({ planRecords, monitorQuota }: AppState, now: number): string[] {
  const monitoredIds = planRecords
    .filter(({ monitor, event }) => monitor && event.startAt > now)
    .sort((left, right) => left.event.startAt - right.event.startAt)
    .map(({ id }) => id);
  return [
    ...monitoredIds.filter((id) => exceedsFreeLimit(monitorQuota, id)),
    ...monitoredIds.filter((id) => !monitorQuota.planIds.includes(id)).slice(FREE_MONITOR_LIMIT),
  ];
}

export function createEntitlementController({
  services,
  store,
}: ControllerContext): EntitlementController {
  const { api, billing, clock, logError } = services;
  // Serialised, so that a slow earlier response cannot replace the result of a purchase.
  const enqueueTask = createTaskQueue();
  // A renewal is known only after the cached entitlement has expired, and then resumes these plans.
  let stoppedPlanIds: string[] = [];

  function setMonitoring(planIds: string[], monitor: boolean): void {
    if (planIds.length === 0) return;
    const planRecords = store
      .getState()
      .planRecords.map((record) => (planIds.includes(record.id) ? { ...record, monitor } : record));
    store.updateState({ planRecords });
  }

  function startPremium(entitlement: Entitlement): void {
    store.updateState({ entitlement, expiryNotice: null });
    setMonitoring(stoppedPlanIds, true);
    stoppedPlanIds = [];
  }

  function endPremium({ trialUsed }: Entitlement): void {
    const wasPremium = store.getState().entitlement.premium;
    const excessPlanIds = listExcessPlanIds(store.getState(), clock.getNow());
    store.updateState({ entitlement: { ...FREE_ENTITLEMENT, trialUsed }, butlerPlan: null });
    setMonitoring(excessPlanIds, false);
    stoppedPlanIds.push(...excessPlanIds);
    if (wasPremium || excessPlanIds.length > 0)
      store.updateState({ expiryNotice: { stoppedMonitorCount: excessPlanIds.length } });
  }

  /** A refused receipt, such as another account's, leaves the account's own entitlement. */
  async function fetchEntitlement(receipt: string | null): Promise<Entitlement> {
    if (receipt === null) return api.getEntitlement();
    try {
      return await api.submitReceipt(receipt);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_receipt')) return api.getEntitlement();
      throw error;
    }
  }

  function confirmWithServer(readBilling: () => Promise<BillingEntitlement>): Promise<void> {
    return enqueueTask(async () => {
      const entitlement = await fetchEntitlement((await readBilling()).receipt);
      if (!selectIsSignedIn(store.getState())) return;
      if (isPremiumActive(entitlement, clock.getNow())) startPremium(entitlement);
      else endPremium(entitlement);
    });
  }

  /** Returns whether the cached entitlement had expired. */
  function endExpiredPremium(): boolean {
    const { entitlement } = store.getState();
    const hasExpired = entitlement.premium && !isPremiumActive(entitlement, clock.getNow());
    if (hasExpired) endPremium(entitlement);
    return hasExpired;
  }

  async function refreshEntitlement(): Promise<void> {
    endExpiredPremium();
    if (!selectIsSignedIn(store.getState())) return;
    await confirmWithServer(() => billing.getEntitlement()).catch((error) => {
      if (isUnexpectedError(error)) logError('Failed to refresh the entitlement', error);
    });
  }

  function checkIsPremium(): boolean {
    if (endExpiredPremium()) void refreshEntitlement();
    return store.getState().entitlement.premium;
  }

  return {
    checkIsPremium,
    refreshEntitlement,
    async purchaseProduct(productId) {
      if (!selectIsSignedIn(store.getState()))
        throw new ApiError(
          'unauthorized',
          `The purchase of productId ${productId} needs a session`,
        );
      const status = await billing.purchase(productId);
      if (status !== 'purchased' && status !== 'trialUsed') return status;
      await confirmWithServer(() => billing.getEntitlement());
      if (checkIsPremium()) return 'purchased';
      return productId === 'trial' ? 'trialUsed' : 'refused';
    },
    dismissExpiryNotice: () => store.updateState({ expiryNotice: null }),
    async restorePurchases() {
      await confirmWithServer(() => billing.restore());
      return checkIsPremium();
    },
  };
}
