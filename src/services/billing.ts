import type { Entitlement } from '@contracts/entitlement';

export interface Product {
  id: 'monthly' | 'yearly';
  /** Including tax. */
  priceJpy: number;
  trialDays: number;
}

export type ProductId = Product['id'] | 'trial';

/** The server decides who is premium; it accepts or refuses `receipt`. */
export interface BillingEntitlement extends Entitlement {
  /** Null when the store holds no purchase. */
  receipt: string | null;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'refused' | 'trialUsed' | 'storeUnavailable';

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseStatus>;
  restore(): Promise<BillingEntitlement>;
  getEntitlement(): Promise<BillingEntitlement>;
}
