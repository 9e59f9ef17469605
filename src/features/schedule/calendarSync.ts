import { shallow } from 'zustand/vanilla/shallow';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { listCommuteEvents } from '~/domain/departure/commute';
import { isCommuteEvent } from '~/domain/departure/eventPlan';
import { mergeCalendarEvents } from '~/domain/departure/mergeEvents';
import type { PlanRecord } from '~/domain/departure/planRecord';
import { getScheduleRange } from '~/domain/departure/scheduleRange';
import type { ControllerContext } from '~/features/controllerContext';
import { PLACE_TEXT } from '~/locale/places';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';

function reconcileRecord(record: PlanRecord, previousRecord: PlanRecord | undefined): PlanRecord {
  // The store writes only the records whose identity changes.
  if (previousRecord && shallow(record.event, previousRecord.event)) return previousRecord;
  // Only the user moves the commute, so its new time raises no alert.
  return isCommuteEvent(record.event) ? { ...record, announcement: null } : record;
}

/** Returns a function that brings the plan records in line with the calendars and the commute. */
export function createCalendarSync({ services, store }: ControllerContext): () => Promise<void> {
  const { calendar, clock, permissions, logError } = services;
  const enqueueTask = createTaskQueue();

  /** "Delete all data" returns to onboarding, while the calendar permission stays granted. */
  function canStoreCalendarData(): boolean {
    return store.getState().settings.isOnboardingComplete;
  }

  /** A calendar that is new on the device starts out selected. */
  async function syncCalendarLinks(): Promise<void> {
    const calendars = await calendar.listCalendars();
    if (!canStoreCalendarData()) return;
    const deselectedIds = store
      .getState()
      .calendarLinks.filter((link) => !link.selected)
      .map((link) => link.calendarId);
    store.updateState({
      calendarLinks: calendars.map((item) => ({
        ...item,
        selected: !deselectedIds.includes(item.calendarId),
      })),
    });
  }

  async function readCalendarEvents(): Promise<CalendarEvent[]> {
    if ((await permissions.getStatus('calendar')) !== 'granted') return [];
    await syncCalendarLinks();
    const calendarIds = store
      .getState()
      .calendarLinks.filter((link) => link.selected)
      .map((link) => link.calendarId);
    const { startAt, endAt } = getScheduleRange(getCurrentTime(clock));
    return calendar.listEvents(calendarIds, startAt, endAt);
  }

  function buildCommuteEvents(): CalendarEvent[] {
    const { commute, savedPlaces } = store.getState();
    const place = savedPlaces.find(({ id }) => id === commute?.savedPlaceId);
    if (!commute || !place) return [];
    return listCommuteEvents(
      commute,
      { title: PLACE_TEXT.commute, locationText: place.name },
      getCurrentTime(clock),
    );
  }

  function mergeEvents(records: PlanRecord[], events: CalendarEvent[]): PlanRecord[] {
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return mergeCalendarEvents(records, events, getCurrentTime(clock), services.createId).map(
      (record) => reconcileRecord(record, recordsById.get(record.id)),
    );
  }

  /** `calendarEvents` is null after a failed read, which keeps the cached records. */
  function storeEvents(calendarEvents: CalendarEvent[] | null): void {
    const { planRecords } = store.getState();
    const calendarRecords = planRecords.filter(({ event }) => !isCommuteEvent(event));
    const commuteRecords = planRecords.filter(({ event }) => isCommuteEvent(event));
    store.updateState({
      planRecords: [
        ...(calendarEvents ? mergeEvents(calendarRecords, calendarEvents) : calendarRecords),
        ...mergeEvents(commuteRecords, buildCommuteEvents()),
      ],
      hasCalendarFailure: calendarEvents === null,
    });
  }

  async function syncEvents(): Promise<void> {
    if (!canStoreCalendarData()) return;
    const calendarEvents = await readCalendarEvents().catch((error) => {
      logError('Failed to read the calendar', error);
      return null;
    });
    if (canStoreCalendarData()) storeEvents(calendarEvents);
  }

  return () => enqueueTask(syncEvents);
}
