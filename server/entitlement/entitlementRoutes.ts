import { entitlementSchema, receiptRequestSchema } from '@contracts/entitlement';
import { HttpError } from '@server/http/HttpError';
import type { ApiServer, RouteContext } from '@server/http/types';
import { applyPurchase, readEntitlement, startTrial } from './entitlementStore';
import type { ReceiptVerifier } from './receiptVerifier';

interface EntitlementContext extends RouteContext {
  receiptVerifier: ReceiptVerifier;
}

export function registerEntitlementRoutes(
  app: ApiServer,
  { database, getNow, receiptVerifier }: EntitlementContext,
): void {
  const response = { 200: entitlementSchema };

  app.get('/entitlement', { schema: { response } }, async ({ accountId }) =>
    readEntitlement(database, accountId, getNow()),
  );

  app.post('/entitlement/trial', { schema: { response } }, async ({ accountId }) => {
    startTrial(database, accountId, getNow());
    return readEntitlement(database, accountId, getNow());
  });

  app.post(
    '/entitlement/receipt',
    { schema: { body: receiptRequestSchema, response } },
    async ({ accountId, body }) => {
      const purchase = await receiptVerifier.verifyReceipt(body.receipt);
      if (!purchase) throw new HttpError('invalid_receipt', 'The receipt could not be verified');
      applyPurchase(database, accountId, purchase);
      return readEntitlement(database, accountId, getNow());
    },
  );
}
