import { type Night, nightSchema } from '~/domain/sleep/night';
import { type Recording, recordingSchema } from '~/domain/sleep/recording';
import type { LocalDate } from '~/domain/time/localDate';
import type { AppStore } from './appStore';
import { removeItem, upsertItem } from './collections';
import type { RecordStore } from './recordStore';

const NIGHT_PREFIX = 'night/';
const RECORDING_PREFIX = 'recording/';
const NIGHT_PAGE_SIZE = 120;

/**
 * Stores each night as a summary and a recording. The summary keys sort by date and so form the
 * night index; `state.nights` holds the pages of it that have been loaded.
 */
export interface NightRepository {
  loadNextPage(): void;
  loadNightsSince(date: LocalDate): void;
  saveNight(night: Night): void;
  deleteNight(night: Night): void;
  readRecording(sessionId: string): Recording | undefined;
  saveRecording(recording: Recording): void;
  listRecordingIds(): string[];
}

function getNightKey({ date, id }: Night): string {
  return `${NIGHT_PREFIX}${date}/${id}`;
}

function sortNewestFirst(nights: Night[]): Night[] {
  return nights.sort((left, right) => right.endedAt - left.endedAt);
}

export function createNightRepository(records: RecordStore, store: AppStore): NightRepository {
  /** `selectKeys` receives the keys of the unloaded nights, newest first. */
  function loadNights(selectKeys: (keys: string[]) => string[]): void {
    const { nights } = store.getState();
    const loadedKeys = new Set(nights.map(getNightKey));
    const unloadedKeys = records.listKeys(NIGHT_PREFIX).filter((key) => !loadedKeys.has(key));
    const keys = selectKeys(unloadedKeys.sort().reverse());
    if (keys.length === 0) return;
    const olderNights = keys.flatMap((key) => records.readRecord(key, nightSchema) ?? []);
    store.updateState({
      nights: sortNewestFirst([...nights, ...olderNights]),
      hasOlderNights: keys.length < unloadedKeys.length,
    });
  }

  return {
    loadNextPage: () => loadNights((keys) => keys.slice(0, NIGHT_PAGE_SIZE)),
    loadNightsSince: (date) =>
      loadNights((keys) => keys.filter((key) => key >= NIGHT_PREFIX + date)),
    saveNight(night) {
      records.queueRecord(getNightKey(night), night);
      store.updateState({ nights: sortNewestFirst(upsertItem(store.getState().nights, night)) });
    },
    deleteNight(night) {
      // The recording goes first: its absence marks the night's clips for deletion.
      records.writeRecord(RECORDING_PREFIX + night.id, undefined);
      records.writeRecord(getNightKey(night), undefined);
      store.updateState({ nights: removeItem(store.getState().nights, night.id) });
    },
    readRecording: (sessionId) => records.readRecord(RECORDING_PREFIX + sessionId, recordingSchema),
    saveRecording: (recording) =>
      records.queueRecord(RECORDING_PREFIX + recording.sessionId, recording),
    listRecordingIds: () =>
      records.listKeys(RECORDING_PREFIX).map((key) => key.slice(RECORDING_PREFIX.length)),
  };
}
