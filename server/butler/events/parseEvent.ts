import type { ButlerEvent } from '@contracts/butler';
import type { TravelMode } from '@contracts/travel';
import { classifyTitle } from './classifyTitle';
import { isAppointmentKind, isOutingKind, type EventKind } from './eventKinds';

export interface PlannedEvent {
  title: string;
  kinds: EventKind[];
  startAt: number;
  endAt: number;
  isAllDay: boolean;
  isOnline: boolean;
  departure: { leaveBy: number; mode: TravelMode } | null;
  /** True when the user would have to leave on an earlier date; `departure` is then null. */
  needsOvernightTravel: boolean;
}

export function parseEvent(event: ButlerEvent): PlannedEvent {
  const { title, isAllDay, isOnline, departure } = event;
  return {
    title,
    kinds: classifyTitle(title),
    startAt: Date.parse(event.startAt),
    endAt: Date.parse(event.endAt),
    isAllDay,
    isOnline,
    departure: departure && { leaveBy: Date.parse(departure.leaveBy), mode: departure.mode },
    needsOvernightTravel: false,
  };
}

/**
 * A commitment needs the user at its start time. A timed entry with no place, no meeting link and
 * no known activity, such as 薬を飲む, is only a memo.
 */
export function isCommitment(event: PlannedEvent): boolean {
  if (event.isAllDay) return false;
  return event.isOnline || isOuting(event) || event.kinds.some(isAppointmentKind);
}

export function isOuting(event: PlannedEvent): boolean {
  if (event.departure !== null || event.needsOvernightTravel) return true;
  return !event.isOnline && event.kinds.some(isOutingKind);
}

/** Returns the time at which the user must be ready for `event`. */
export function getReadyBy(event: PlannedEvent): number {
  return event.departure?.leaveBy ?? event.startAt;
}

/** Assumes that the return trip takes as long as the outward trip. */
export function getReturnAt(event: PlannedEvent): number {
  return event.endAt + (event.startAt - getReadyBy(event));
}
