import { millisecondsInHour } from 'date-fns/constants';
import type { Forecast } from '@contracts/weather';

export const PERIOD_DURATION_MS = 3 * millisecondsInHour;

export type ForecastValues = Omit<Forecast, 'areaName' | 'issuedAt'>;

export interface ForecastPeriod extends ForecastValues {
  areaCode: string;
  startAt: number;
  endAt: number;
}

export interface BulletinHeader {
  /** Identifies the issuing office, for example 東京都府県天気予報. */
  title: string;
  /** Nominal time of the forecast. It can be later than `sentAt`, and a correction repeats it. */
  issuedAt: number;
  sentAt: number;
}

export interface Bulletin extends BulletinHeader {
  periods: ForecastPeriod[];
}
