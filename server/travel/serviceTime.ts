import holidayJp from '@holiday-jp/holiday_jp';
import { millisecondsInDay, millisecondsInHour, minutesInHour } from 'date-fns/constants';
import { JAPAN_UTC_OFFSET_MS } from '@server/japanTime';

const SERVICE_DAY_START_HOUR = 3;
const WEEKEND_DAYS = [0, 6];
/** Not public holidays, but offices close and trains run to the holiday timetable. */
const NEW_YEAR_DATES = ['12-30', '12-31', '01-02', '01-03'];

export type DayType = 'weekday' | 'holiday';

export interface ServiceTime {
  dayType: DayType;
  /** Minutes since midnight in Japan. As in timetables, 00:30 is 24:30 of the previous day. */
  minute: number;
}

export function getServiceTime(timestamp: number): ServiceTime {
  const shiftedMs = timestamp + JAPAN_UTC_OFFSET_MS - SERVICE_DAY_START_HOUR * millisecondsInHour;
  const serviceDate = new Date(Math.floor(shiftedMs / millisecondsInDay) * millisecondsInDay);
  const hour = SERVICE_DAY_START_HOUR + (shiftedMs - serviceDate.getTime()) / millisecondsInHour;
  return { dayType: getDayType(serviceDate), minute: Math.round(hour * minutesInHour) };
}

function getDayType(utcDate: Date): DayType {
  const [isoDate] = utcDate.toISOString().split('T');
  const isHoliday =
    WEEKEND_DAYS.includes(utcDate.getUTCDay()) ||
    holidayJp.isHoliday(isoDate) ||
    NEW_YEAR_DATES.some((date) => isoDate.endsWith(date));
  return isHoliday ? 'holiday' : 'weekday';
}
