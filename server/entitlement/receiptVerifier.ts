import type { Purchase } from '@contracts/entitlement';

export interface ReceiptVerifier {
  /** Returns the current state of the purchase, or null when `receipt` is not authentic. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}

/** The production verifier: no app store is connected, so no receipt is authentic. */
export const rejectingReceiptVerifier: ReceiptVerifier = { verifyReceipt: async () => null };
