import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { databaseSettingsSchema, readSettings } from '@server/config';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { getErrorMessage } from '@server/getErrorMessage';

/** Stores the content of one file and returns a one-line summary; throws on invalid content. */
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
    // npm runs scripts in the package root and puts the caller's directory in INIT_CWD.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', filePath));
    const summary = database.transaction(() => importFile(database, bytes)).immediate();
    console.log(`${filePath}: ${summary}`);
  } catch (error) {
    reportFailure(`${filePath}: not imported: ${getErrorMessage(error)}`);
  }
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
