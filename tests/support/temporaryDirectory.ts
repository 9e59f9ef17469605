import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns a directory that is deleted after the last test. Call it outside tests and hooks. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'asayomi-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
