import { getStatement } from '@server/database/getStatement';
import type { Database } from '@server/database/openDatabase';
import { HttpError } from '@server/http/HttpError';
import { deleteSignInCodes } from './signInCodeStore';

/** Returns the ID of the account of `email`. */
export function findOrCreateAccount(database: Database, email: string, now: number): number {
  const account = database
    .prepare<[string], { id: number }>('SELECT id FROM accounts WHERE email = ?')
    .get(email);
  if (account) return account.id;
  const { lastInsertRowid } = database
    .prepare('INSERT INTO accounts (email, created_at) VALUES (?, ?)')
    .run(email, now);
  return Number(lastInsertRowid);
}

/** Throws `unauthorized` when a concurrent request has deleted the account. */
export function readAccountEmail(database: Database, accountId: number): string {
  const account = getStatement<[number], { email: string }>(
    database,
    'SELECT email FROM accounts WHERE id = ?',
  ).get(accountId);
  if (!account) throw new HttpError('unauthorized', 'The account was deleted');
  return account.email;
}

/** Deletes the account and, through the foreign keys, every row that belongs to it. */
export function deleteAccount(database: Database, accountId: number): void {
  database
    .transaction(() => {
      deleteSignInCodes(database, readAccountEmail(database, accountId));
      database.prepare('DELETE FROM accounts WHERE id = ?').run(accountId);
    })
    .immediate();
  // The write-ahead log still holds earlier versions of the deleted rows.
  database.pragma('wal_checkpoint(TRUNCATE)');
}
