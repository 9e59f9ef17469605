import { type Purchase, TRIAL_DURATION_DAYS } from '@contracts/entitlement';
import { DAY_MS, HOUR_MS } from '~/domain/time/units';
import { PRODUCTS } from '~/services/api/backendBilling';
import type {
  Billing,
  BillingEntitlement,
  Product,
  ProductId,
  PurchaseStatus,
} from '~/services/billing';
import type { Clock } from '~/services/clock';
import { encodeReceipt } from './receipt';

const RESPONSE_DELAY_MS = 30;
const DURATION_DAYS: Record<ProductId, number> = {
  trial: TRIAL_DURATION_DAYS,
  monthly: 30,
  yearly: 365,
};

/** An in-memory store account. Only the dev server accepts its receipts. */
export class FakeBilling implements Billing {
  /** Any other value than `purchased` makes a purchase end without an entitlement. */
  purchaseStatus: PurchaseStatus = 'purchased';
  /** False answers without a timer, for tests that flush promises instead of waiting. */
  hasResponseDelay = true;
  private latestPurchase: Purchase | null = null;
  private isTrialUsed = false;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  getProducts(): Promise<Product[]> {
    return this.sendResponse(PRODUCTS);
  }

  purchase(productId: ProductId): Promise<PurchaseStatus> {
    if (productId === 'trial' && this.isTrialUsed) return this.sendResponse('trialUsed');
    if (this.purchaseStatus === 'purchased') this.grantProduct(productId);
    return this.sendResponse(this.purchaseStatus);
  }

  restore(): Promise<BillingEntitlement> {
    return this.getEntitlement();
  }

  getEntitlement(): Promise<BillingEntitlement> {
    const purchase = this.latestPurchase;
    const premium = purchase !== null && purchase.expiresAt > this.clock.getNow();
    return this.sendResponse({
      premium,
      source: premium ? purchase.source : 'none',
      expiresAt: premium ? new Date(purchase.expiresAt).toISOString() : null,
      trialUsed: this.isTrialUsed,
      receipt: purchase && encodeReceipt(purchase),
    });
  }

  grantProduct(productId: ProductId): void {
    const now = this.clock.getNow();
    this.isTrialUsed ||= productId === 'trial';
    this.latestPurchase = {
      purchaseId: `${productId}-${now}`,
      source: productId,
      expiresAt: now + DURATION_DAYS[productId] * DAY_MS,
    };
  }

  /** Sets the expiry an hour back, so that a server whose clock lags also sees it as past. */
  expirePurchase(): void {
    this.latestPurchase &&= { ...this.latestPurchase, expiresAt: this.clock.getNow() - HOUR_MS };
  }

  private sendResponse<Value>(value: Value): Promise<Value> {
    if (!this.hasResponseDelay) return Promise.resolve(value);
    return new Promise((resolve) => setTimeout(() => resolve(value), RESPONSE_DELAY_MS));
  }
}
