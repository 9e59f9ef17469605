import type { ButlerEvent } from '@contracts/butler';
import type { TravelMode } from '@contracts/travel';
import { classifyTitle } from './classifyTitle';
import { isOutingKind, isReminderKind, type EventKind } from './eventKinds';

export interface PlannedEvent {
  title: string;
  kinds: EventKind[];
  startAt: number;
  endAt: number;
  isAllDay: boolean;
  isOnline: boolean;
  departure: { leaveBy: number; mode: TravelMode } | null;
}

export function parseEvent({ startAt, endAt, departure, ...event }: ButlerEvent): PlannedEvent {
  return {
    ...event,
    kinds: classifyTitle(event.title),
    startAt: Date.parse(startAt),
    endAt: Date.parse(endAt),
    departure: departure && { leaveBy: Date.parse(departure.leaveBy), mode: departure.mode },
  };
}

/**
 * A commitment needs the user at its start time. A timed entry with no place, no meeting link and
 * no known activity, such as 薬を飲む, is only a memo.
 */
export function isCommitment(event: PlannedEvent): boolean {
  if (event.isAllDay) return false;
  return event.departure !== null || event.isOnline || !event.kinds.every(isReminderKind);
}

export function isOuting(event: PlannedEvent): boolean {
  return event.departure !== null || (!event.isOnline && event.kinds.some(isOutingKind));
}

/** Returns the time at which the user must be ready for `event`. */
export function getReadyBy(event: PlannedEvent): number {
  return event.departure?.leaveBy ?? event.startAt;
}

/** Assumes that the return trip takes as long as the outward trip. */
export function getReturnAt(event: PlannedEvent): number {
  return event.endAt + (event.startAt - getReadyBy(event));
}
