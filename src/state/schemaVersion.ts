import type { KeyValueStorage } from '~/services/storage/types';

/** Increase this with a migration whenever a stored record changes incompatibly. */
export const SCHEMA_VERSION = 1;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export function hasNewerSchema(storage: KeyValueStorage): boolean {
  return Number(storage.getString(SCHEMA_VERSION_KEY)) > SCHEMA_VERSION;
}
