import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildBulletinXml } from '@dev/server/bulletinBuilder';
import { runImportCommand, type FileImporter } from '@scripts/runImportCommand';
import { openDatabase, type Database } from '@server/database/openDatabase';
import { createTemporaryDirectory } from '@tests/support/temporaryDirectory';

const directory = createTemporaryDirectory();
/** A second connection that stays open during each import, like that of a running server. */
let database: Database;

beforeAll(() => {
  writeFileSync(join(directory, 'valid.txt'), '1 2');
  writeFileSync(join(directory, 'invalid.txt'), '3 four');
  writeFileSync(join(directory, 'bulletin.xml'), buildBulletinXml());
});
beforeEach(() => {
  database = openDatabase(join(directory, `${randomUUID()}.sqlite`));
  database.exec('CREATE TABLE numbers (value INTEGER) STRICT');
  jest.replaceProperty(process, 'env', { DATABASE_PATH: database.name, INIT_CWD: directory });
  jest.spyOn(console, 'log').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  database.close();
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

const importNumbers: FileImporter = (connection, bytes) => {
  const words = bytes.toString().split(' ');
  for (const word of words) connection.prepare('INSERT INTO numbers VALUES (?)').run(word);
  return `${words.length} numbers`;
};

function runCommand(...filePaths: string[]) {
  jest.replaceProperty(process, 'argv', ['node', 'importNumbers.ts', ...filePaths]);
  runImportCommand(importNumbers);
}

const listNumbers = () => database.prepare('SELECT value FROM numbers').pluck().all();

it('prints the summary of an imported file', () => {
  runCommand('valid.txt');

  expect(console.log).toHaveBeenCalledWith('valid.txt: 2 numbers');
});

it('rolls back the rows of a failed file', () => {
  runCommand('invalid.txt');

  expect(listNumbers()).toEqual([]);
});

it('continues after a failed file', () => {
  runCommand('invalid.txt', 'valid.txt');

  expect(listNumbers()).toEqual([1, 2]);
});

it('lets a running server write while a file is being parsed', () => {
  jest.replaceProperty(process, 'argv', ['node', 'importNumbers.ts', 'valid.txt']);

  runImportCommand((connection, bytes) => {
    database.exec('INSERT INTO numbers VALUES (0)');
    return importNumbers(connection, bytes);
  });

  expect(listNumbers()).toEqual([0, 1, 2]);
});

it('sets the exit code 1 when one file failed', () => {
  runCommand('invalid.txt', 'valid.txt');

  expect(process.exitCode).toBe(1);
});

it.each([
  [['invalid.txt'], /^invalid.txt: not imported: .*cannot store TEXT value/],
  [['missing.txt'], /^missing.txt: not imported: .*no such file/],
  [[], /^Expected at least one FILE argument/],
])('names the cause of the failure for the arguments %j', (filePaths, expectedMessage) => {
  runCommand(...filePaths);

  expect(console.error).toHaveBeenCalledWith(expect.stringMatching(expectedMessage));
});

it('refuses to run without DATABASE_PATH', () => {
  delete process.env.DATABASE_PATH;

  runCommand('valid.txt');

  expect(console.error).toHaveBeenCalledWith('DATABASE_PATH must be the path of the SQLite file');
});

it('runs import:forecast as a command', () => {
  const commandArguments = ['--import', 'tsx', 'scripts/importForecast.ts', 'bulletin.xml'];

  const result = spawnSync(process.execPath, commandArguments, {
    env: process.env,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('bulletin.xml: stored 4 of 4 periods'),
  });
});
