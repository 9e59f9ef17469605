import type { z } from 'zod';
import type { DeviceServices } from '~/services/deviceServices';
import { createEmitter, type Unsubscribe } from '~/services/subscription';
import type { RecordChange } from './fields';

const QUARANTINE_PREFIX = 'quarantine/';

export class StorageError extends Error {}

export interface StorageStatus {
  hasUnsavedChanges: boolean;
  quarantinedCount: number;
}

/** Validated JSON records. Writing `undefined` removes a record. */
export interface RecordStore {
  /** Quarantines a record that does not match `schema`, and returns undefined for it. */
  readRecord<Value>(key: string, schema: z.ZodType<Value>): Value | undefined;
  listKeys(prefix: string): string[];
  /** Throws a `StorageError` when the record cannot be stored. */
  writeRecord(key: string, value: unknown): void;
  /** Like `writeRecord`, but a failure also reverts the earlier `changes`. */
  writeRecords(changes: readonly RecordChange[]): void;
  /** Never throws: a failed write stays readable and waits, in order, for `flushQueue`. */
  queueRecord(key: string, value: unknown): void;
  flushQueue(): void;
  clearAll(): void;
  getStatus(): StorageStatus;
  subscribeToStatus(listener: (status: StorageStatus) => void): Unsubscribe;
}

export function createRecordStore({
  storage,
  clock,
  logError,
}: Pick<DeviceServices, 'storage' | 'clock' | 'logError'>): RecordStore {
  const storedKeys = new Set(storage.listKeys());
  const queuedJson = new Map<string, string | undefined>();
  const statusChanges = createEmitter<StorageStatus>();
  let status: StorageStatus = {
    hasUnsavedChanges: false,
    quarantinedCount: listKeys(QUARANTINE_PREFIX).length,
  };

  function listKeys(prefix: string): string[] {
    return [...storedKeys].filter((key) => key.startsWith(prefix));
  }

  function updateStatus(changes: Partial<StorageStatus>): void {
    status = { ...status, ...changes };
    statusChanges.emit(status);
  }

  function trackKey(key: string, value: unknown): void {
    if (value === undefined) storedKeys.delete(key);
    else storedKeys.add(key);
  }

  function readJson(key: string): string | undefined {
    return queuedJson.has(key) ? queuedJson.get(key) : storage.getString(key);
  }

  function writeJson(key: string, json: string | undefined): void {
    try {
      if (json === undefined) storage.removeKey(key);
      else storage.setString(key, json);
    } catch (cause) {
      throw new StorageError(`Failed to write the record with key ${key}`, { cause });
    }
    queuedJson.delete(key);
    trackKey(key, json);
  }

  function flushQueue(): void {
    try {
      queuedJson.forEach((json, key) => writeJson(key, json));
    } catch (error) {
      if (!status.hasUnsavedChanges) logError('Failed to flush queued records', error);
    }
    const hasUnsavedChanges = queuedJson.size > 0;
    if (hasUnsavedChanges !== status.hasUnsavedChanges) updateStatus({ hasUnsavedChanges });
  }

  function queueJson(key: string, json: string | undefined): void {
    // Deleting first moves the key to the end of the insertion order.
    queuedJson.delete(key);
    queuedJson.set(key, json);
    trackKey(key, json);
    flushQueue();
  }

  function writeRecords(changes: readonly RecordChange[]): void {
    const replacedJson = new Map<string, string | undefined>();
    try {
      for (const { key, value } of changes) {
        const previousJson = readJson(key);
        writeJson(key, JSON.stringify(value));
        replacedJson.set(key, previousJson);
      }
    } catch (error) {
      replacedJson.forEach((json, key) => queueJson(key, json));
      throw error;
    }
  }

  function quarantineRecord(key: string, json: string): void {
    queueJson(`${QUARANTINE_PREFIX}${clock.getNow()}/${key}`, json);
    queueJson(key, undefined);
    updateStatus({ quarantinedCount: status.quarantinedCount + 1 });
  }

  return {
    readRecord(key, schema) {
      const json = readJson(key);
      if (json === undefined) return undefined;
      try {
        return schema.parse(JSON.parse(json));
      } catch (error) {
        logError(`Quarantined the invalid record with key ${key}`, error);
        quarantineRecord(key, json);
        return undefined;
      }
    },
    listKeys,
    writeRecord: (key, value) => writeJson(key, JSON.stringify(value)),
    writeRecords,
    queueRecord: (key, value) => queueJson(key, JSON.stringify(value)),
    flushQueue,
    clearAll() {
      storage.clearAll();
      storedKeys.clear();
      queuedJson.clear();
      updateStatus({ hasUnsavedChanges: false, quarantinedCount: 0 });
    },
    getStatus: () => status,
    subscribeToStatus: statusChanges.subscribe,
  };
}
