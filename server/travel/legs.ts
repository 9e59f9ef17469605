import type { TravelLeg } from '@contracts/travel';

export function sumMinutes(parts: { minutes: number }[]): number {
  return parts.reduce((total, part) => total + part.minutes, 0);
}

/**
 * Rounds the running total, so that rounding errors do not accumulate over the legs.
 * A leg of 0 minutes is dropped, unless it is a ride or the only leg.
 */
export function roundLegs(legs: TravelLeg[]): TravelLeg[] {
  let elapsedMin = 0;
  return legs
    .map((leg) => {
      const startMin = Math.round(elapsedMin);
      elapsedMin += leg.minutes;
      return { ...leg, minutes: Math.round(elapsedMin) - startMin };
    })
    .filter((leg) => leg.minutes > 0 || leg.kind === 'ride' || legs.length === 1);
}
