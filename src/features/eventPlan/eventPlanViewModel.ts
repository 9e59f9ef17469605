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

/** Adds the walk between a door and its station to the walk that `parts` starts with, or before it. */
function prependStationWalk(parts: TimePart[], walkMin: number): TimePart[] {
  const [firstPart, ...otherParts] = parts;
  if (firstPart?.icon !== 'walk')
    return [{ icon: 'walk', label: PLAN_TEXT.stationWalk, minutes: walkMin }, ...parts];
  return [{ ...firstPart, minutes: firstPart.minutes + walkMin }, ...otherParts];
}

function listRouteParts({ departure: { legs, walkMin }, route }: PlanWithDeparture): TimePart[] {
  const originWalkMin = Math.min(walkMin, route.origin?.walkMin ?? 0);
  const legParts = legs.map(({ kind, label, minutes }) => ({
    icon: LEG_ICONS[kind],
    label,
    minutes,
  }));
  const reversedParts = prependStationWalk(legParts, originWalkMin).reverse();
  return prependStationWalk(reversedParts, walkMin - originWalkMin).reverse();
}

/** The parts add up to the time between the departure and the start of the event. */
export function listTimeParts(plan: PlanWithDeparture): TimePart[] {
  const { departure, route, mode, bufferMin } = plan;
  const { marginMin, weatherCode, weatherDelayMin } = departure;
  const parts: TimePart[] = [
    ...listRouteParts(plan),
    { icon: mode, label: PLAN_TEXT.ownTravel, minutes: route.ownTravelMin ?? 0 },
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
