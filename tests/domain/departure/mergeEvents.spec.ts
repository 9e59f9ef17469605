import { buildCalendarEvent, buildRecord } from '@tests/domain/support/plans';
import { buildTokyoTime, parseTokyoTime } from '@tests/domain/support/time';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { mergeCalendarEvents } from '~/domain/departure/mergeEvents';
import type { PlanRecord } from '~/domain/departure/planRecord';

function mergeEvents(records: PlanRecord[], events: CalendarEvent[]): PlanRecord[] {
  return mergeCalendarEvents(records, events, buildTokyoTime('06:00'), () => 'new');
}

describe('mergeCalendarEvents', () => {
  const editedRecord = {
    ...buildRecord('09:00'),
    chosenBufferMin: 25,
    lastLookup: { at: parseTokyoTime('05:55'), hasFailed: false },
  };

  it('keeps only the events of today and tomorrow', () => {
    const events = ['01-12 09:00', '01-14 23:30', '01-15 00:00'].map((time) =>
      buildCalendarEvent(time),
    );

    expect(mergeEvents([], events)).toMatchObject([
      { event: { startAt: parseTokyoTime('01-14 23:30') } },
    ]);
  });

  it.each(['isCancelled', 'isDeclined'])('omits an event with %s', (field) => {
    expect(mergeEvents([], [buildCalendarEvent('09:00', { [field]: true })])).toEqual([]);
  });

  it("omits yesterday's all-day event that is stored at UTC midnight", () => {
    expect(
      mergeEvents(
        [],
        [buildCalendarEvent('01-12 09:00', { isAllDay: true, endAt: parseTokyoTime('09:00') })],
      ),
    ).toEqual([]);
  });

  it("keeps the user's edit when the title changes", () => {
    expect(
      mergeEvents([editedRecord], [buildCalendarEvent('09:00', { title: '商談' })]),
    ).toMatchObject([{ chosenBufferMin: 25, event: { title: '商談' } }]);
  });

  it('follows a moved event', () => {
    expect(mergeEvents([editedRecord], [buildCalendarEvent('11:00')])).toMatchObject([
      { chosenBufferMin: 25, event: { startAt: parseTokyoTime('11:00') } },
    ]);
  });

  it('marks a moved event for a new lookup', () => {
    expect(mergeEvents([editedRecord], [buildCalendarEvent('11:00')])[0].lastLookup).toBeNull();
  });

  it('removes the record of a deleted event', () => {
    expect(mergeEvents([editedRecord], [])).toEqual([]);
  });

  it('gives each occurrence of a series its own record', () => {
    const records = mergeEvents(
      [editedRecord],
      [buildCalendarEvent('01-14 09:00'), buildCalendarEvent('09:00')],
    );

    expect(records.map((record) => record.id)).toEqual(['new', 'plan-09:00']);
  });

  it("does not pass yesterday's record to a new occurrence", () => {
    expect(
      mergeEvents([buildRecord('01-12 09:00')], [buildCalendarEvent('01-14 09:00')])[0].id,
    ).toBe('new');
  });

  it('distinguishes equal event IDs in two calendars', () => {
    expect(
      mergeEvents([editedRecord], [buildCalendarEvent('09:00', { calendarId: 'family' })])[0].id,
    ).toBe('new');
  });
});
