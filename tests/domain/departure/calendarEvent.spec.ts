import { buildCalendarEvent } from '@tests/domain/support/plans';
import { NEW_YORK, parseTokyoTime, TOKYO } from '@tests/domain/support/time';
import { alignAllDayEvent, classifyEvent } from '~/domain/departure/calendarEvent';

describe('classifyEvent', () => {
  it.each([
    'オンライン',
    'ｵﾝﾗｲﾝ',
    'ＺＯＯＭ',
    'https://us02web.zoom.us/j/1',
    'Microsoft Teams 会議',
    'Google Meet',
    'WEB',
    'Web 会議',
    'Webミーティング',
    '在宅',
    '電話',
  ])('reads the location %s as online', (locationText) => {
    expect(classifyEvent(buildCalendarEvent('09:00', { locationText }))).toBe('online');
  });

  it.each(['品川駅', 'Zoomania カフェ', 'Web制作部 会議室', '在宅医療センター', ''])(
    'reads the location "%s" as a trip',
    (locationText) => {
      expect(classifyEvent(buildCalendarEvent('09:00', { locationText }))).toBe('trip');
    },
  );

  it.each([
    { title: '【オンライン】説明会' },
    { title: '一次面接（Web）' },
    { notes: '参加: https://meet.google.com/abc' },
  ])('reads %j without a location as online', (fields) => {
    expect(classifyEvent(buildCalendarEvent('09:00', { locationText: '', ...fields }))).toBe(
      'online',
    );
  });

  it('prefers a location to a meeting link in the notes', () => {
    expect(
      classifyEvent(buildCalendarEvent('09:00', { notes: 'https://meet.google.com/abc' })),
    ).toBe('trip');
  });

  it('gives an all-day event no trip', () => {
    expect(classifyEvent(buildCalendarEvent('00:00', { isAllDay: true }))).toBe('allDay');
  });
});

describe('alignAllDayEvent', () => {
  it.each([
    ['2027-01-14T00:00:00Z', TOKYO, '+09:00'],
    ['2027-01-13T23:59:59Z', TOKYO, '+09:00'],
    ['2027-01-14T00:00:00Z', NEW_YORK, '-05:00'],
  ])('moves an event from UTC midnight until %s to one date in %s', (endTime, timeZone, offset) => {
    const event = buildCalendarEvent('09:00', { isAllDay: true, endAt: Date.parse(endTime) });

    expect(alignAllDayEvent(event, timeZone)).toMatchObject({
      startAt: Date.parse(`2027-01-13T00:00${offset}`),
      endAt: Date.parse(`2027-01-14T00:00${offset}`),
    });
  });

  it('keeps an event that is stored at local midnight', () => {
    const event = buildCalendarEvent('00:00', {
      isAllDay: true,
      endAt: parseTokyoTime('01-14 00:00'),
    });

    expect(alignAllDayEvent(event, TOKYO)).toEqual(event);
  });

  it('keeps a timed event at UTC midnight', () => {
    expect(alignAllDayEvent(buildCalendarEvent('09:00'), TOKYO).startAt).toBe(
      parseTokyoTime('09:00'),
    );
  });
});
