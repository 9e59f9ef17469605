import { resolve } from 'node:path';

/** npm runs scripts in the package root and puts the caller's directory in INIT_CWD. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
