import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Unsubscribe } from '~/services/subscription';
import type { RecordChange, StateField } from './fields';
import type { RecordStore } from './recordStore';
import { SCHEMA_VERSION, SCHEMA_VERSION_KEY } from './schemaVersion';
import { ACCOUNT_SLICE } from './slices/accountSlice';
import { ALARM_SLICE } from './slices/alarmSlice';
import { APP_SLICE } from './slices/appSlice';
import { SCHEDULE_SLICE } from './slices/scheduleSlice';
import { SESSION_SLICE } from './slices/sessionSlice';

const SLICES = {
  ...APP_SLICE,
  ...ALARM_SLICE,
  ...SESSION_SLICE,
  ...SCHEDULE_SLICE,
  ...ACCOUNT_SLICE,
};
type FieldName = keyof typeof SLICES;
const FIELDS: Record<FieldName, StateField<unknown>> = SLICES;

export type AppState = { [Name in FieldName]: ReturnType<(typeof SLICES)[Name]['readValue']> };

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  /** For the user's edits. Stores first; on a `StorageError` the state is unchanged. */
  commitState(changes: Partial<AppState>): void;
  /** For changes that must happen even on a full disk, such as a ring. Failed writes are retried. */
  updateState(changes: Partial<AppState>): void;
  /** Calls `listener` when the selected value changes, compared shallowly. */
  watchState<Value>(
    selector: (state: AppState) => Value,
    listener: (value: Value) => void,
  ): Unsubscribe;
  /** Deletes every stored record and returns to the state of a fresh install. */
  resetState(): void;
}

function readState(records: RecordStore): AppState {
  records.queueRecord(SCHEMA_VERSION_KEY, SCHEMA_VERSION);
  const entries = Object.entries(FIELDS).map(([name, field]) => [name, field.readValue(records)]);
  return { ...Object.fromEntries(entries), storageStatus: records.getStatus() };
}

function hasChanges(changes: Partial<AppState>, state: AppState): boolean {
  return (Object.keys(changes) as FieldName[]).some((name) => changes[name] !== state[name]);
}

function listRecordChanges(changes: Partial<AppState>, state: AppState): RecordChange[] {
  const names = Object.keys(changes) as FieldName[];
  return names.flatMap((name) => FIELDS[name].listChanges(changes[name], state[name]));
}

export function createAppStore(records: RecordStore): AppStore {
  const { setState, ...store } = createStore(() => readState(records));
  records.subscribeToStatus((storageStatus) => setState({ storageStatus }));

  return {
    ...store,
    commitState(changes) {
      records.writeRecords(listRecordChanges(changes, store.getState()));
      setState(changes);
    },
    updateState(changes) {
      if (!hasChanges(changes, store.getState())) return;
      for (const { key, value } of listRecordChanges(changes, store.getState()))
        records.queueRecord(key, value);
      setState(changes);
    },
    watchState(selector, listener) {
      let previousValue = selector(store.getState());
      return store.subscribe(() => {
        const value = selector(store.getState());
        if (shallow(value, previousValue)) return;
        previousValue = value;
        listener(value);
      });
    },
    resetState() {
      const { permissions, isOnline, isForeground, displayedAt, timeZone } = store.getState();
      records.clearAll();
      setState({
        ...readState(records),
        permissions,
        isOnline,
        isForeground,
        displayedAt,
        timeZone,
      });
    },
  };
}
