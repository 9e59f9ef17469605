import { buildCalendarEvent } from '@dev/calendar.fake';
import type { CalendarEvent } from '~/domain/departure/calendarEvent';
import { listScheduleDates } from '~/domain/departure/scheduleRange';
import type { LocalDate } from '~/domain/time/localDate';
import { MINUTE_MS } from '~/domain/time/units';
import type { WallTime } from '~/domain/time/wallTime';
import { type CurrentTime, getTimestamp } from '~/domain/time/zonedTime';

/** Today's and tomorrow's events, with one of each kind of location. */
export function listSampleEvents(time: CurrentTime): CalendarEvent[] {
  const [today, tomorrow] = listScheduleDates(time);
  const getStart = (date: LocalDate, wallTime: WallTime): number =>
    getTimestamp(date, wallTime, time.timeZone);
  return [
    {
      title: '歯科の定期検診',
      startAt: getStart(today, '18:30'),
      locationText: '三鷹駅',
      calendarId: 'personal',
    },
    {
      title: '新商品のプレゼン',
      startAt: getStart(tomorrow, '09:00'),
      locationText: '渋谷駅 ハチ公口',
    },
    { title: '週次ミーティング', startAt: getStart(tomorrow, '11:00'), locationText: 'オンライン' },
    { title: '取引先との打ち合わせ', startAt: getStart(tomorrow, '13:00'), locationText: '横浜駅' },
    { title: '同期と夕食', startAt: getStart(tomorrow, '19:00'), calendarId: 'personal' },
  ].map(buildCalendarEvent);
}

const MEETING_LOCATIONS = ['新宿駅', '東京駅', '品川駅', '大宮駅', '川崎駅', '上野駅', '立川駅'];
const MEETING_INTERVAL_MS = 4 * MINUTE_MS;

/** Returns `eventCount` meetings from 08:00 tomorrow, for trying a full calendar. */
export function listSampleMeetings(time: CurrentTime, eventCount: number): CalendarEvent[] {
  const [, tomorrow] = listScheduleDates(time);
  const firstStartAt = getTimestamp(tomorrow, '08:00', time.timeZone);
  return Array.from({ length: eventCount }, (_, index) =>
    buildCalendarEvent({
      title: `打ち合わせ ${index + 1}`,
      startAt: firstStartAt + index * MEETING_INTERVAL_MS,
      locationText: MEETING_LOCATIONS[index % MEETING_LOCATIONS.length],
    }),
  );
}
