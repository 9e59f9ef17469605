import { applyManualAdjustment, undoAdjustment } from '~/domain/alarm/adjustment';
import {
  type Alarm,
  type AlarmSettings,
  isOneTimeAlarm,
  MAX_ALARM_COUNT,
} from '~/domain/alarm/alarm';
import { createAlarm, editAlarm, skipNextOccurrence } from '~/domain/alarm/alarmUpdates';
import { findNextOccurrence } from '~/domain/alarm/occurrence';
import type { WakeCheck } from '~/domain/departure/wakeCheck';
import { LATE_TAP_LIMIT_MIN } from '~/domain/session/deadlines';
import { MINUTE_MS } from '~/domain/time/units';
import type { ControllerContext } from '~/features/controllerContext';
import { getCurrentTime } from '~/services/clock';
import { removeItem, updateItem } from '~/state/collections';

/** Each edit throws a `StorageError`, and changes nothing, when it cannot be stored. */
export interface AlarmController {
  addAlarm(settings: AlarmSettings): Alarm;
  updateAlarm(alarmId: string, changes: Partial<AlarmSettings>): void;
  deleteAlarm(alarmId: string): void;
  skipNextRing(alarmId: string): void;
  /** Undoes a skip or a move of the next ring. */
  restoreNextRing(alarmId: string): void;
  moveRingEarlier(wakeCheck: WakeCheck): void;
  setBedtimeReminders(bedtimeReminder: boolean): void;
  dismissMissedAlarm(): void;
  /** Switches off one-time alarms that rang only as a notification. */
  disableExpiredAlarms(): void;
}

export function createAlarmController({ services, store }: ControllerContext): AlarmController {
  const { clock } = services;

  function commitAlarm(alarmId: string, update: (alarm: Alarm) => Alarm): void {
    store.commitState({ alarms: updateItem(store.getState().alarms, alarmId, update) });
  }

  function isExpired(alarm: Alarm): boolean {
    const afterAt = clock.getNow() - LATE_TAP_LIMIT_MIN * MINUTE_MS;
    return (
      alarm.enabled &&
      isOneTimeAlarm(alarm) &&
      !findNextOccurrence([alarm], afterAt, clock.getTimeZone())
    );
  }

  return {
    addAlarm(settings) {
      const { alarms } = store.getState();
      if (alarms.length >= MAX_ALARM_COUNT) {
        throw new RangeError(
          `alarms.length must be below ${MAX_ALARM_COUNT}, received ${alarms.length}`,
        );
      }
      const alarm = createAlarm(services.createId(), settings, getCurrentTime(clock));
      store.commitState({ alarms: [...alarms, alarm] });
      return alarm;
    },
    updateAlarm: (alarmId, changes) =>
      commitAlarm(alarmId, (alarm) => editAlarm(alarm, changes, getCurrentTime(clock))),
    deleteAlarm: (alarmId) =>
      store.commitState({ alarms: removeItem(store.getState().alarms, alarmId) }),
    skipNextRing: (alarmId) =>
      commitAlarm(alarmId, (alarm) => skipNextOccurrence(alarm, getCurrentTime(clock))),
    restoreNextRing: (alarmId) =>
      commitAlarm(alarmId, (alarm) => ({ ...undoAdjustment(alarm), skippedDate: null })),
    moveRingEarlier: ({ occurrence, moveMin }) =>
      commitAlarm(occurrence.alarmId, (alarm) => applyManualAdjustment(alarm, occurrence, moveMin)),
    setBedtimeReminders(bedtimeReminder) {
      store.commitState({
        alarms: store.getState().alarms.map((alarm) => ({ ...alarm, bedtimeReminder })),
      });
    },
    dismissMissedAlarm: () => store.updateState({ missedAlarm: null }),
    disableExpiredAlarms() {
      const { alarms, session, notificationTimeZone } = store.getState();
      // An alarm that a change of time zone has skipped must get its notification first.
      if (session || notificationTimeZone !== clock.getTimeZone()) return;
      if (!alarms.some(isExpired)) return;
      store.updateState({
        alarms: alarms.map((alarm) => (isExpired(alarm) ? { ...alarm, enabled: false } : alarm)),
      });
    },
  };
}
