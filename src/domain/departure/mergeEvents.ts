import type { CurrentTime } from '~/domain/time/zonedTime';
import { alignAllDayEvent, type CalendarEvent, classifyEvent, getSeriesKey } from './calendarEvent';
import { createPlanRecord, type PlannedEvent, type PlanRecord } from './planRecord';
import { getScheduleRange, overlapsRange } from './scheduleRange';

function buildPlannedEvent(event: CalendarEvent): PlannedEvent {
  const { calendarId, eventId, title, startAt, endAt } = event;
  return {
    calendarId,
    eventId,
    kind: classifyEvent(event),
    title,
    startAt,
    endAt,
    locationText: event.locationText.trim(),
  };
}

function getOccurrenceKey(event: PlannedEvent): string {
  return `${getSeriesKey(event)}/${event.startAt}`;
}

/**
 * Returns one record for each event of today and tomorrow. A record whose occurrence has
 * disappeared passes to a new occurrence of the same event, so edits follow a moved event.
 */
export function mergeCalendarEvents(
  records: readonly PlanRecord[],
  calendarEvents: readonly CalendarEvent[],
  time: CurrentTime,
  createId: () => string,
): PlanRecord[] {
  const range = getScheduleRange(time);
  const events = calendarEvents
    .map((event) => alignAllDayEvent(event, time.timeZone))
    .filter((event) => !event.isCancelled && !event.isDeclined && overlapsRange(event, range))
    .map(buildPlannedEvent);
  const eventsByKey = new Map(events.map((event) => [getOccurrenceKey(event), event]));
  const recordsByKey = new Map(records.map((record) => [getOccurrenceKey(record.event), record]));
  const unmatchedRecords = records.filter(
    ({ event }) => !eventsByKey.has(getOccurrenceKey(event)) && overlapsRange(event, range),
  );

  function takeMovedRecord(event: PlannedEvent): PlanRecord | undefined {
    const index = unmatchedRecords.findIndex(
      (record) => getSeriesKey(record.event) === getSeriesKey(event),
    );
    return index === -1 ? undefined : { ...unmatchedRecords.splice(index, 1)[0], lastLookup: null };
  }

  return [...eventsByKey].map(([key, event]) => {
    const record = recordsByKey.get(key) ?? takeMovedRecord(event);
    return record ? { ...record, event } : createPlanRecord(createId(), event);
  });
}
