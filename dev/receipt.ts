// The receipt format of the Billing fake. The app bundle imports it, so it uses no Node API.
import { purchaseSchema, type Purchase } from '@contracts/entitlement';

const RECEIPT_PATTERN = /^dev-receipt:(\w+):(\d+):(.+)$/;

export function encodeReceipt({ purchaseId, source, expiresAt }: Purchase): string {
  return `dev-receipt:${source}:${expiresAt}:${purchaseId}`;
}

/** Returns null for text that `encodeReceipt` did not produce. */
export function decodeReceipt(receipt: string): Purchase | null {
  const match = receipt.match(RECEIPT_PATTERN);
  if (!match) return null;
  const [, source, expiresAt, purchaseId] = match;
  const result = purchaseSchema.safeParse({ purchaseId, source, expiresAt: Number(expiresAt) });
  return result.data ?? null;
}
