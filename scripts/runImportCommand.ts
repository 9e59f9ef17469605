import { readFileSync } from 'node:fs';
import { databaseSettingsSchema, readSettings } from '@server/config';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { getErrorMessage } from '@server/getErrorMessage';
import { reportFailure, resolveArgumentPath } from './commandLine';

/**
 * Stores the content of one file and returns a one-line summary; throws on invalid content.
 * Its first statement must be a write, because SQLite does not wait to upgrade a read lock.
 */
export type FileImporter = (database: Database, bytes: Buffer) => string;

/**
 * Imports each file argument into the database at DATABASE_PATH, in one transaction per file.
 * A failed file changes nothing, does not stop the other files, and sets the exit code to 1.
 */
export function runImportCommand(importFile: FileImporter): void {
  try {
    const filePaths = process.argv.slice(2);
    if (filePaths.length === 0) throw new Error('Expected at least one FILE argument');
    const database = openDatabase(readSettings(databaseSettingsSchema, process.env).DATABASE_PATH);
    for (const filePath of filePaths) importInTransaction(database, filePath, importFile);
    database.close();
  } catch (error) {
    reportFailure(getErrorMessage(error));
  }
}

function importInTransaction(database: Database, filePath: string, importFile: FileImporter): void {
  try {
    const bytes = readFileSync(resolveArgumentPath(filePath));
    // A deferred transaction locks at its first write, so parsing does not block a running server.
    const summary = database.transaction(() => importFile(database, bytes)).deferred();
    console.log(`${filePath}: ${summary}`);
  } catch (error) {
    reportFailure(`${filePath}: not imported: ${getErrorMessage(error)}`);
  }
}
