import { z } from 'zod';
import { dateTimeSchema, timestampSchema } from './common';

export const TRIAL_DURATION_DAYS = 7;

export const entitlementSchema = z.object({
  premium: z.boolean(),
  source: z.enum(['trial', 'monthly', 'yearly', 'none']),
  expiresAt: dateTimeSchema.nullable(),
  trialUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(20_000) });

/** The content of a verified receipt. */
export const purchaseSchema = z.object({
  purchaseId: z.string().min(1),
  source: entitlementSchema.shape.source.exclude(['none']),
  expiresAt: timestampSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;
