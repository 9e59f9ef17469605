import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '@server/database/openDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

const directory = createTemporaryDirectory();

function createDatabaseFile(fileName: string, sql: string) {
  const databasePath = join(directory, fileName);
  new Sqlite(databasePath).exec(sql).close();
  return databasePath;
}

it('creates the directory of a new database', () => {
  const database = openDatabase(join(directory, 'new', 'server.sqlite'));

  expect(database.prepare('SELECT * FROM accounts').all()).toEqual([]);
  database.close();
});

it('refuses the database of a newer release', () => {
  const databasePath = createDatabaseFile('newer.sqlite', 'PRAGMA user_version = 999');

  expect(() => openDatabase(databasePath)).toThrow('its schema version is 999');
});

it.each(['DELETE', 'WAL'])('leaves a newer database in journal mode %s untouched', (mode) => {
  const databasePath = createDatabaseFile(
    `newer-${mode}.sqlite`,
    `PRAGMA journal_mode = ${mode}; PRAGMA user_version = 999; CREATE TABLE devices (id INTEGER)`,
  );
  const originalBytes = readFileSync(databasePath);

  expect(() => openDatabase(databasePath)).toThrow();

  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

it('rolls back every migration when one fails', () => {
  const databasePath = createDatabaseFile('conflict.sqlite', 'CREATE TABLE towns (name TEXT)');
  const originalBytes = readFileSync(databasePath);

  expect(() => openDatabase(databasePath)).toThrow('table towns already exists');

  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

it('names the setting when the file is not a database', () => {
  const databasePath = join(directory, 'notes.txt');
  writeFileSync(databasePath, 'This file holds plain text.');

  expect(() => openDatabase(databasePath)).toThrow(/^DATABASE_PATH ".*notes.txt" cannot be opened/);
});
