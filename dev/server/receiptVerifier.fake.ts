import { decodeReceipt } from '@dev/receipt';
import type { ReceiptVerifier } from '@server/entitlement/receiptVerifier';

/** Accepts the unsigned receipts of the Billing fake. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async (receipt) => decodeReceipt(receipt),
};
