import type { z } from 'zod';
import type { RecordStore } from './recordStore';

/** A `value` of undefined removes the record. */
export interface RecordChange {
  key: string;
  value: unknown;
}

/** How one field of the app state is stored. */
export interface StateField<Value> {
  readValue(records: RecordStore): Value;
  listChanges(value: Value, previousValue: Value): RecordChange[];
}

/** A field that is not stored. */
export function defineTransientField<Value>(initialValue: Value): StateField<Value> {
  return { readValue: () => initialValue, listChanges: () => [] };
}

/** A field stored as one record. Null is stored by removing the record. */
export function defineRecordField<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): StateField<Value> {
  return {
    readValue: (records) => records.readRecord(key, schema) ?? defaultValue,
    listChanges: (value, previousValue) =>
      value === previousValue ? [] : [{ key, value: value ?? undefined }],
  };
}

/** A list stored as one record per item, so that a corrupt item costs only itself. */
export function defineCollectionField<Item extends { id: string }>(
  keyPrefix: string,
  schema: z.ZodType<Item>,
): StateField<Item[]> {
  return {
    readValue: (records) =>
      records.listKeys(keyPrefix).flatMap((key) => records.readRecord(key, schema) ?? []),
    listChanges(items, previousItems) {
      const ids = new Set(items.map((item) => item.id));
      const unchangedItems = new Set(previousItems);
      return [
        ...items
          .filter((item) => !unchangedItems.has(item))
          .map((item) => ({ key: keyPrefix + item.id, value: item })),
        ...previousItems
          .filter(({ id }) => !ids.has(id))
          .map(({ id }) => ({ key: keyPrefix + id, value: undefined })),
      ];
    },
  };
}
