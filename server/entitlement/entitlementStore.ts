import { millisecondsInDay } from 'date-fns/constants';
import { TRIAL_DURATION_DAYS, type Entitlement, type Purchase } from '@contracts/entitlement';
import { readAccountEmail } from '@server/auth/accountStore';
import { computeHash } from '@server/auth/computeHash';
import { getStatement } from '@server/database/getStatement';
import type { Database } from '@server/database/openDatabase';
import { HttpError } from '@server/http/HttpError';

type Subscription = Pick<Purchase, 'source' | 'expiresAt'>;

export function readEntitlement(database: Database, accountId: number, now: number): Entitlement {
  const trialUsed = isTrialUsed(database, accountId);
  const subscription = getStatement<[number, number], Subscription>(
    database,
    `SELECT source, expires_at AS expiresAt
     FROM entitlements WHERE account_id = ? AND expires_at > ?`,
  ).get(accountId, now);
  if (!subscription) return { premium: false, source: 'none', expiresAt: null, trialUsed };
  const expiresAt = new Date(subscription.expiresAt).toISOString();
  return { premium: true, source: subscription.source, expiresAt, trialUsed };
}

/** Starts the account's one trial. A paying account keeps its subscription and its unused trial. */
export function startTrial(database: Database, accountId: number, now: number): void {
  database
    .transaction(() => {
      const { premium, trialUsed } = readEntitlement(database, accountId, now);
      if (trialUsed) throw new HttpError('trial_used', 'The account has already used its trial');
      if (premium) return;
      const expiresAt = now + TRIAL_DURATION_DAYS * millisecondsInDay;
      saveSubscription(database, accountId, { source: 'trial', expiresAt });
    })
    .immediate();
}

/** Replaces the account's subscription with `purchase`, so an expired purchase ends premium. */
export function applyPurchase(database: Database, accountId: number, purchase: Purchase): void {
  database
    .transaction(() => {
      saveSubscription(database, accountId, purchase);
      claimPurchase(database, accountId, purchase.purchaseId);
    })
    .immediate();
}

function claimPurchase(database: Database, accountId: number, purchaseId: string): void {
  const otherClaim = database
    .prepare('SELECT 1 FROM purchases WHERE purchase_id = ? AND account_id != ?')
    .get(purchaseId, accountId);
  if (otherClaim) throw new HttpError('invalid_receipt', 'The receipt belongs to another account');
  database
    .prepare('INSERT OR IGNORE INTO purchases (purchase_id, account_id) VALUES (?, ?)')
    .run(purchaseId, accountId);
}

function saveSubscription(database: Database, accountId: number, subscription: Subscription): void {
  const emailHash = computeHash(readAccountEmail(database, accountId));
  database
    .prepare('REPLACE INTO entitlements (account_id, source, expires_at) VALUES (?, ?, ?)')
    .run(accountId, subscription.source, subscription.expiresAt);
  if (subscription.source === 'trial') {
    database.prepare('INSERT OR IGNORE INTO used_trials (email_hash) VALUES (?)').run(emailHash);
  }
}

function isTrialUsed(database: Database, accountId: number): boolean {
  const emailHash = computeHash(readAccountEmail(database, accountId));
  const statement = getStatement(database, 'SELECT 1 FROM used_trials WHERE email_hash = ?');
  return statement.get(emailHash) !== undefined;
}
