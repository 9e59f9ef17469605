import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The data packages export no entry point for their raw tables, so these are read by path. */
export function getPackagePath(relativePath: string): string {
  return join(__dirname, '../../node_modules', relativePath);
}

export function readPackageText(relativePath: string): string {
  return readFileSync(getPackagePath(relativePath), 'utf8');
}
