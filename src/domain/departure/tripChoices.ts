import { z } from 'zod';
import { travelModeSchema } from '@contracts/travel';
import { getSeriesKey } from './calendarEvent';
import { endpointSchema, normalizePlaceText } from './places';
import type { PlannedEvent } from './planRecord';

const MAX_CHOICE_COUNT = 300;

const destinationChoiceSchema = z.union([
  z.object({ savedPlaceId: z.string() }),
  z.object({ endpoint: endpointSchema }),
]);
export type DestinationChoice = z.infer<typeof destinationChoiceSchema>;

/** Choices that outlive one event, most recent last. */
export const tripChoicesSchema = z.object({
  destinations: z.array(z.object({ key: z.string(), value: destinationChoiceSchema })),
  modes: z.array(z.object({ key: z.string(), value: travelModeSchema })),
});
export type TripChoices = z.infer<typeof tripChoicesSchema>;

export const NO_TRIP_CHOICES: TripChoices = { destinations: [], modes: [] };

interface Choice<Value> {
  key: string;
  value: Value;
}

/** Includes the location, so that a choice lapses when the organiser changes the location. */
export function getSeriesLocationKey(event: PlannedEvent): string {
  return `series/${getSeriesKey(event)}/${normalizePlaceText(event.locationText)}`;
}

export function getLocationTextKey(event: PlannedEvent): string {
  return `text/${normalizePlaceText(event.locationText)}`;
}

export function findChoice<Value>(
  choices: readonly Choice<Value>[],
  key: string,
): Value | undefined {
  return choices.find((choice) => choice.key === key)?.value;
}

export function recordChoice<Value>(
  choices: readonly Choice<Value>[],
  keys: string[],
  value: Value,
): Choice<Value>[] {
  const otherChoices = choices.filter((choice) => !keys.includes(choice.key));
  return [...otherChoices, ...keys.map((key) => ({ key, value }))].slice(-MAX_CHOICE_COUNT);
}
