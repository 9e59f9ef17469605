import type { SqliteError } from 'better-sqlite3';
import type { TravelResponse } from '@contracts/travel';
import { computeHash } from '@server/auth/computeHash';
import type { Database } from '@server/database/openDatabase';
import type { Trip } from './trip';

const DEFAULT_MAX_ENTRY_COUNT = 20_000;
/** An import holds the write lock, or the disk is full. */
const SKIPPED_WRITE_CODES = ['SQLITE_BUSY', 'SQLITE_FULL'];

export interface TravelCache {
  getResponse(trip: Trip, trafficRevision: number): TravelResponse | undefined;
  /** Evicts the oldest entry when the cache is full. */
  saveResponse(trip: Trip, trafficRevision: number, response: TravelResponse): void;
}

/** Starts empty, because an earlier release may have stored results from other tables. */
export function createTravelCache(
  database: Database,
  maxEntryCount = DEFAULT_MAX_ENTRY_COUNT,
): TravelCache {
  database.exec('DELETE FROM travel_cache');
  const selectResponse = database
    .prepare<[string], string>('SELECT response FROM travel_cache WHERE request_key = ?')
    .pluck();
  const insertEntry = database.prepare(
    'INSERT OR REPLACE INTO travel_cache (request_key, response) VALUES (?, ?)',
  );
  const deleteEntries = database.prepare('DELETE FROM travel_cache WHERE id <= ?');
  const addEntry = database.transaction((key: string, response: TravelResponse) => {
    const { lastInsertRowid } = insertEntry.run(key, JSON.stringify(response));
    deleteEntries.run(Number(lastInsertRowid) - maxEntryCount);
  });

  return {
    getResponse(trip, trafficRevision) {
      const response = selectResponse.get(computeKey(trip, trafficRevision));
      return response && JSON.parse(response);
    },
    saveResponse(trip, trafficRevision, response) {
      runOptionalWrite(database, () => addEntry(computeKey(trip, trafficRevision), response));
    },
  };
}

/** The key is a hash, so that the database holds no coordinates of users. */
function computeKey(trip: Trip, trafficRevision: number): string {
  return computeHash(JSON.stringify([trip, trafficRevision]));
}

/** Runs `write` without a disk flush, and skips it on one of `SKIPPED_WRITE_CODES`. */
function runOptionalWrite(database: Database, write: () => void): void {
  const busyTimeoutMs = database.pragma('busy_timeout', { simple: true });
  const synchronous = database.pragma('synchronous', { simple: true });
  database.exec('PRAGMA busy_timeout = 0; PRAGMA synchronous = NORMAL');
  try {
    write();
  } catch (error) {
    if (!SKIPPED_WRITE_CODES.includes((error as InstanceType<SqliteError>).code)) throw error;
  } finally {
    database.exec(`PRAGMA busy_timeout = ${busyTimeoutMs}; PRAGMA synchronous = ${synchronous}`);
  }
}
