import { randomBytes } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { getStatement } from '@server/database/getStatement';
import type { Database } from '@server/database/openDatabase';
import { computeHash } from './computeHash';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 90 * millisecondsInDay;
const RENEWAL_INTERVAL_MS = millisecondsInDay;

/** Returns the bearer token of a new session. Only its hash is stored. */
export function createSession(database: Database, accountId: number, now: number): string {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  database.prepare('DELETE FROM sessions WHERE expires_at <= ?').run(now);
  database
    .prepare('INSERT INTO sessions (token_hash, account_id, expires_at) VALUES (?, ?, ?)')
    .run(computeHash(token), accountId, now + SESSION_LIFETIME_MS);
  return token;
}

/** Returns the account ID of `token` and extends its session; null if it is unknown or expired. */
export function resumeSession(database: Database, token: string, now: number): number | null {
  const tokenHash = computeHash(token);
  const session = getStatement<[string, number], { accountId: number; expiresAt: number }>(
    database,
    `SELECT account_id AS accountId, expires_at AS expiresAt
     FROM sessions WHERE token_hash = ? AND expires_at > ?`,
  ).get(tokenHash, now);
  if (!session) return null;

  const renewedExpiresAt = now + SESSION_LIFETIME_MS;
  if (renewedExpiresAt - session.expiresAt >= RENEWAL_INTERVAL_MS) {
    database
      .prepare('UPDATE sessions SET expires_at = ? WHERE token_hash = ?')
      .run(renewedExpiresAt, tokenHash);
  }
  return session.accountId;
}

export function deleteSession(database: Database, token: string): void {
  database.prepare('DELETE FROM sessions WHERE token_hash = ?').run(computeHash(token));
}
