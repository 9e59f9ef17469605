import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { listCommuteEvents } from '~/domain/departure/commute';
import { mergeCalendarEvents } from '~/domain/departure/mergeEvents';
import { getScheduleRange } from '~/domain/departure/scheduleRange';
import type { ControllerContext } from '~/features/controllerContext';
import { PLACE_TEXT } from '~/locale/places';
import { getCurrentTime } from '~/services/clock';
import { createTaskQueue } from '~/services/taskQueue';

/** Returns a function that brings the plan records in line with the calendars and the commute. */
export function createCalendarSync({ services, store }: ControllerContext): () => Promise<void> {
  const { calendar, clock, permissions, logError } = services;
  const enqueueTask = createTaskQueue();

  /** A calendar that is new on the device starts out selected. */
  async function syncCalendarLinks(): Promise<void> {
    const calendars = await calendar.listCalendars();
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

  async function syncEvents(): Promise<void> {
    try {
      const events = [...(await readCalendarEvents()), ...buildCommuteEvents()];
      const planRecords = mergeCalendarEvents(
        store.getState().planRecords,
        events,
        getCurrentTime(clock),
        services.createId,
      );
      store.updateState({ planRecords, hasCalendarFailure: false });
    } catch (error) {
      logError('Failed to read the calendar', error);
      store.updateState({ hasCalendarFailure: true });
    }
  }

  return () => enqueueTask(syncEvents);
}
