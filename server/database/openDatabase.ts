import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { getErrorMessage } from '@server/getErrorMessage';

export type Database = Sqlite.Database;

const MIGRATION_DIRECTORY = join(__dirname, 'migrations');
const OWNER_ONLY_MODE = 0o700;

/** Opens or creates the database at `databasePath` and applies the pending migrations. */
export function openDatabase(databasePath: string): Database {
  let database: Database | undefined;
  try {
    mkdirSync(dirname(databasePath), { recursive: true, mode: OWNER_ONLY_MODE });
    database = new Sqlite(databasePath);
    // Runs first, because setting the journal mode would write to the file of a newer release.
    database.transaction(applyMigrations).immediate(database);
    configureConnection(database);
    return database;
  } catch (cause) {
    database?.close();
    const message = `DATABASE_PATH "${databasePath}" cannot be opened: ${getErrorMessage(cause)}`;
    throw new Error(message, { cause });
  }
}

function configureConnection(database: Database): void {
  database.pragma('journal_mode = WAL');
  // FULL flushes each commit, so that an acknowledged write survives a power failure.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Overwrites deleted rows, which otherwise stay readable in the file's free pages.
  database.pragma('secure_delete = ON');
}

/** `user_version` holds the number of applied migration files. */
function applyMigrations(database: Database): void {
  const fileNames = readdirSync(MIGRATION_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.sql'))
    .sort();
  const storedVersion = Number(database.pragma('user_version', { simple: true }));
  if (storedVersion > fileNames.length) {
    throw new Error(
      `its schema version is ${storedVersion}, but this server supports up to ${fileNames.length}`,
    );
  }
  for (const fileName of fileNames.slice(storedVersion)) {
    database.exec(readFileSync(join(MIGRATION_DIRECTORY, fileName), 'utf8'));
  }
  database.pragma(`user_version = ${fileNames.length}`);
}
