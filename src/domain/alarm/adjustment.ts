import { MINUTE_MS } from '~/domain/time/units';
import type { Alarm, DelayReason } from './alarm';
import { getAdjustment, type Occurrence } from './occurrence';

export const MAX_AUTOMATIC_ADJUSTMENT_MIN = 60;

export interface DepartureDelay {
  delayMin: number;
  reason: DelayReason;
}

/** Returns how many minutes too late `occurrence` rings for the departure; 0 when it is in time. */
export function calculateShortfallMin(
  occurrence: Occurrence,
  leaveBy: number,
  preparationMin: number,
): number {
  return Math.max(0, Math.ceil((occurrence.targetAt - leaveBy) / MINUTE_MS) + preparationMin);
}

/** Returns the largest move that leaves the target, and so its backup, in the future. */
export function calculateMovableMin(occurrence: Occurrence, now: number): number {
  return Math.max(0, Math.floor((occurrence.targetAt - now) / MINUTE_MS) - 1);
}

export function applyManualAdjustment(
  alarm: Alarm,
  occurrence: Occurrence,
  moveMin: number,
): Alarm {
  const adjustment = getAdjustment(alarm, occurrence.date);
  return { ...alarm, adjustment: { ...adjustment, manualMin: adjustment.manualMin + moveMin } };
}

/**
 * Moves the occurrence earlier by up to `moveMin`. All automatic moves of one occurrence together
 * exceed neither the delay nor 60 minutes, and none moves the ring later.
 */
export function applyAutomaticAdjustment(
  alarm: Alarm,
  occurrence: Occurrence,
  moveMin: number,
  { delayMin, reason }: DepartureDelay,
): Alarm {
  const adjustment = getAdjustment(alarm, occurrence.date);
  const automaticMin = Math.min(
    adjustment.automaticMin + moveMin,
    delayMin,
    MAX_AUTOMATIC_ADJUSTMENT_MIN,
  );
  if (automaticMin <= Math.max(adjustment.automaticMin, adjustment.undoneMin ?? 0)) return alarm;
  return { ...alarm, adjustment: { ...adjustment, automaticMin, reason } };
}

/** Keeps the size of an undone automatic move, so that the next recheck does not repeat it. */
export function undoAdjustment(alarm: Alarm): Alarm {
  const undoneMin = alarm.adjustment?.automaticMin || alarm.adjustment?.undoneMin;
  if (!alarm.adjustment || !undoneMin) return { ...alarm, adjustment: null };
  const { date } = alarm.adjustment;
  return { ...alarm, adjustment: { date, manualMin: 0, automaticMin: 0, reason: null, undoneMin } };
}
