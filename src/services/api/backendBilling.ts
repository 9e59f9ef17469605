import { TRIAL_DURATION_DAYS } from '@contracts/entitlement';
import type { Billing, BillingEntitlement, Product } from '~/services/billing';
import type { ApiClient } from './apiClient';
import { hasErrorCode } from './ApiError';

export const PRODUCTS: Product[] = [
  { id: 'monthly', priceJpy: 480, trialDays: TRIAL_DURATION_DAYS },
  { id: 'yearly', priceJpy: 3800, trialDays: TRIAL_DURATION_DAYS },
];

/** Billing without a store: the backend grants the trial, and paid plans cannot be bought. */
export function createBackendBilling(api: ApiClient): Billing {
  async function getEntitlement(): Promise<BillingEntitlement> {
    return { ...(await api.getEntitlement()), receipt: null };
  }

  return {
    getProducts: async () => PRODUCTS,
    async purchase(productId) {
      if (productId !== 'trial') return 'storeUnavailable';
      try {
        await api.startTrial();
        return 'purchased';
      } catch (error) {
        if (hasErrorCode(error, 'trial_used')) return 'trialUsed';
        throw error;
      }
    },
    restore: getEntitlement,
    getEntitlement,
  };
}
