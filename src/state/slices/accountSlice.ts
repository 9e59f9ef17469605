import { z } from 'zod';
import { butlerPlanSchema } from '@contracts/butler';
import { entitlementSchema } from '@contracts/entitlement';
import { FREE_ENTITLEMENT } from '~/domain/entitlement/entitlement';
import { monitorQuotaSchema, UNUSED_MONITOR_QUOTA } from '~/domain/entitlement/monitorQuota';
import { defineRecordField, defineTransientField } from '~/state/fields';

/** After the session expires, `email` remains to fill the sign-in form. */
const accountSchema = z.object({ email: z.string(), isSignedIn: z.boolean() });

const expiryNoticeSchema = z.object({ stoppedMonitorCount: z.int() });

export type ButlerStatus = 'idle' | 'loading' | 'failed';

export const ACCOUNT_SLICE = {
  account: defineRecordField('account', accountSchema.nullable(), null),
  entitlement: defineRecordField('entitlement', entitlementSchema, FREE_ENTITLEMENT),
  /** Set when premium ends, until the user dismisses the notice. */
  expiryNotice: defineRecordField('expiryNotice', expiryNoticeSchema.nullable(), null),
  monitorQuota: defineRecordField('monitorQuota', monitorQuotaSchema, UNUSED_MONITOR_QUOTA),
  butlerPlan: defineRecordField('butlerPlan', butlerPlanSchema.nullable(), null),
  butlerStatus: defineTransientField<ButlerStatus>('idle'),
};
