import { randomInt } from 'node:crypto';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN } from '@contracts/auth';
import type { Database } from '@server/database/openDatabase';
import { HttpError } from '@server/http/HttpError';
import { computeHash } from './computeHash';

const MAX_ATTEMPT_COUNT = 5;
const MAX_CODES_PER_HOUR = 5;
const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MIN * millisecondsInMinute;

interface IssuedCode {
  id: number;
  code: string;
}

interface CodeRow {
  id: number;
  codeHash: string;
  remainingAttempts: number;
  createdAt: number;
}

/** Stores a new code for `email`, which supersedes the earlier ones. */
export function issueSignInCode(database: Database, email: string, now: number): IssuedCode {
  database.prepare('DELETE FROM sign_in_codes WHERE created_at <= ?').run(now - millisecondsInHour);
  if (listCodes(database, email).length >= MAX_CODES_PER_HOUR) {
    throw new HttpError(
      'rate_limited',
      `The limit is ${MAX_CODES_PER_HOUR} codes an hour for one email address`,
    );
  }
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const { lastInsertRowid } = database
    .prepare(
      `INSERT INTO sign_in_codes (email_hash, code_hash, remaining_attempts, created_at)
       VALUES (?, ?, ?, ?)`,
    )
    .run(computeHash(email), computeCodeHash(email, code), MAX_ATTEMPT_COUNT, now);
  return { id: Number(lastInsertRowid), code };
}

/** Spends one attempt on the newest code of `email`, and all of them on a match. */
export function redeemSignInCode(
  database: Database,
  email: string,
  code: string,
  now: number,
): boolean {
  const row = listCodes(database, email).at(-1);
  if (!row || row.remainingAttempts === 0 || now >= row.createdAt + CODE_LIFETIME_MS) return false;
  const isMatch = row.codeHash === computeCodeHash(email, code);
  database
    .prepare('UPDATE sign_in_codes SET remaining_attempts = ? WHERE id = ?')
    .run(isMatch ? 0 : row.remainingAttempts - 1, row.id);
  return isMatch;
}

/** Reverts `issueSignInCode`: the previous code is valid again and the request is not counted. */
export function revokeSignInCode(database: Database, id: number): void {
  database.prepare('DELETE FROM sign_in_codes WHERE id = ?').run(id);
}

export function deleteSignInCodes(database: Database, email: string): void {
  database.prepare('DELETE FROM sign_in_codes WHERE email_hash = ?').run(computeHash(email));
}

/** Returns the codes of `email`, oldest first. */
function listCodes(database: Database, email: string): CodeRow[] {
  return database
    .prepare<[string], CodeRow>(
      `SELECT id, code_hash AS codeHash, remaining_attempts AS remainingAttempts,
              created_at AS createdAt
       FROM sign_in_codes WHERE email_hash = ? ORDER BY id`,
    )
    .all(computeHash(email));
}

function computeCodeHash(email: string, code: string): string {
  return computeHash(`${email}:${code}`);
}
