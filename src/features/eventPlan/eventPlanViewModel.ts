import type { TravelLeg } from '@contracts/travel';
import type { IconName } from '~/components/iconNames';
import type { EventPlan, PlanWithDeparture } from '~/domain/departure/eventPlan';
import { describeEndpoint } from '~/features/places/placeViewModel';
import { COMMON_TEXT, WEATHER_NAMES } from '~/locale/common';
import { PLACE_TEXT } from '~/locale/places';
import { PLAN_TEXT } from '~/locale/schedule';

export function describeDestination({ destination }: EventPlan): string {
  if (!destination) return COMMON_TEXT.notSet;
  const { name, endpoint } = destination;
  return endpoint?.name === name ? describeEndpoint(endpoint) : name;
}

export function describeOrigin({ origin }: EventPlan): string {
  if (!origin) return COMMON_TEXT.notSet;
  if (origin.source === 'home') return PLACE_TEXT.home;
  return origin.source === 'previousEvent'
    ? PLAN_TEXT.previousEventOrigin(origin.endpoint.name)
    : origin.endpoint.name;
}

const LEG_ICONS: Record<TravelLeg['kind'], IconName> = {
  walk: 'walk',
  wait: 'clock',
  ride: 'transit',
  transfer: 'transfer',
  drive: 'car',
};

interface TimePart {
  icon: IconName;
  label: string;
  minutes: number;
}

/** The parts add up to the time between the departure and the start of the event. */
export function listTimeParts({
  departure,
  route,
  mode,
  bufferMin,
}: PlanWithDeparture): TimePart[] {
  const { legs, walkMin, marginMin, weatherCode, weatherDelayMin } = departure;
  const parts: TimePart[] = [
    ...legs.map(({ kind, label, minutes }) => ({ icon: LEG_ICONS[kind], label, minutes })),
    { icon: mode, label: PLAN_TEXT.ownTravel, minutes: route.ownTravelMin ?? 0 },
    { icon: 'walk', label: PLAN_TEXT.stationWalk, minutes: walkMin },
    { icon: 'place', label: PLAN_TEXT.margin, minutes: marginMin },
  ];
  if (weatherCode)
    parts.push({
      icon: weatherCode,
      label: PLAN_TEXT.weather(WEATHER_NAMES[weatherCode]),
      minutes: weatherDelayMin,
    });
  parts.push({ icon: 'clock', label: PLAN_TEXT.buffer, minutes: bufferMin });
  return parts.filter(({ minutes }) => minutes > 0);
}
