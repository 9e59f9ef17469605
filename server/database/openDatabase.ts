import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';

export type Database = Sqlite.Database;

const MIGRATION_DIRECTORY = join(__dirname, 'migrations');

/** Opens or creates the database at `databasePath` and applies the pending migrations. */
export function openDatabase(databasePath: string): Database {
  mkdirSync(dirname(databasePath), { recursive: true });
  const database = new Sqlite(databasePath);
  database.pragma('journal_mode = WAL');
  // FULL flushes each commit, so that an acknowledged write survives a power failure.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Overwrites deleted rows, which otherwise stay readable in the file's free pages.
  database.pragma('secure_delete = ON');
  database.transaction(() => applyMigrations(database)).immediate();
  return database;
}

/** `user_version` holds the number of applied migration files. */
function applyMigrations(database: Database): void {
  const fileNames = readdirSync(MIGRATION_DIRECTORY).sort();
  const storedVersion = Number(database.pragma('user_version', { simple: true }));
  if (storedVersion > fileNames.length) {
    throw new Error(
      `${database.name} has schema version ${storedVersion}, but this server supports up to ${fileNames.length}`,
    );
  }
  for (const fileName of fileNames.slice(storedVersion)) {
    database.exec(readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'));
  }
  database.pragma(`user_version = ${fileNames.length}`);
}
