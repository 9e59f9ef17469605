import { hash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 digest of `text`. */
export function computeHash(text: string): string {
  return hash('sha256', text);
}
