import { minutesInHour } from 'date-fns/constants';
import { interpolateCurve, type Curve } from '@server/geo/interpolation';
import type { DayType } from '@server/travel/serviceTime';
import type { Hop, Service } from './types';

/** 1 is the weekday morning peak of the service tables, and 0 is their daytime. */
const WEEKDAY_PEAK_WEIGHT_BY_HOUR: Curve = [
  [6, 0],
  [7.25, 1],
  [9, 1],
  [10.25, 0],
  [16, 0],
  [17.5, 0.5],
  [19.5, 0.5],
  [21.5, 0],
];
/** The frequency falls at the start and the end of the service day. */
const FREQUENCY_FACTOR_BY_HOUR: Curve = [
  [5, 0.5],
  [7, 1],
  [22, 1],
  [24, 0.6],
];

export interface ServiceLevel {
  peakWeight: number;
  frequencyFactor: number;
}

interface OperatingHours {
  firstDepartureMinute: number;
  lastArrivalMinute: number;
}

const URBAN_HOURS = defineOperatingHours(5, 24.5);
const RURAL_HOURS = defineOperatingHours(5.5, 23);
const SURCHARGE_HOURS = defineOperatingHours(6, 23.75);
export const LOCAL_BUS_HOURS = defineOperatingHours(5.5, 23.5);
export const UNLIMITED_HOURS = defineOperatingHours(-Infinity, Infinity);
const MIN_URBAN_TRAINS_PER_HOUR = 2;

function defineOperatingHours(startHour: number, endHour: number): OperatingHours {
  return {
    firstDepartureMinute: startHour * minutesInHour,
    lastArrivalMinute: endHour * minutesInHour,
  };
}

export function getServiceLevel(dayType: DayType, minute: number): ServiceLevel {
  const hour = minute / minutesInHour;
  return {
    peakWeight: dayType === 'weekday' ? interpolateCurve(WEEKDAY_PEAK_WEIGHT_BY_HOUR, hour) : 0,
    frequencyFactor: interpolateCurve(FREQUENCY_FACTOR_BY_HOUR, hour),
  };
}

export function hasFrequentTrains(hop: Hop): boolean {
  return hop.to.isRail && hop.trainsPerHour >= MIN_URBAN_TRAINS_PER_HOUR;
}

export function getOperatingHours(service: Service, hopIndex: number): OperatingHours {
  if (service.fare === 'surcharge') return SURCHARGE_HOURS;
  return hasFrequentTrains(service.hops[hopIndex]) ? URBAN_HOURS : RURAL_HOURS;
}
