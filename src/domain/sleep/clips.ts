import type { SoundKind } from '~/domain/audio/types';
import { DAY_MS, HOUR_MS } from '~/domain/time/units';
import type { Recording, SoundEvent } from './recording';

const MAX_CLIPS_PER_NIGHT = 50;
export const CLIP_RETENTION_DAYS = 30;

/** Six clips an hour spread the nightly limit over eight hours and over all kinds. */
const MAX_CLIPS_PER_HOUR: Record<SoundKind, number> = { talk: 2, snore: 2, noise: 1, movement: 1 };

export function shouldKeepClip(recording: Recording, { at, kind }: SoundEvent): boolean {
  const getHourIndex = (eventAt: number): number =>
    Math.floor((eventAt - recording.startedAt) / HOUR_MS);
  const clipEvents = recording.events.filter((event) => event.clipPath !== null);
  const similarEvents = clipEvents.filter(
    (event) => event.kind === kind && getHourIndex(event.at) === getHourIndex(at),
  );
  return clipEvents.length < MAX_CLIPS_PER_NIGHT && similarEvents.length < MAX_CLIPS_PER_HOUR[kind];
}

/** The name holds the session and the time, so that clean-up reads no recording. */
export function buildClipFileName(sessionId: string, { at, kind }: SoundEvent): string {
  return `${sessionId}_${at}_${kind}.wav`;
}

/** Returns true for a clip that has expired or whose session is not among `sessionIds`. */
export function isClipObsolete(
  fileName: string,
  sessionIds: ReadonlySet<string>,
  now: number,
): boolean {
  const [sessionId, at] = fileName.split('_');
  return !sessionIds.has(sessionId) || now - Number(at) >= CLIP_RETENTION_DAYS * DAY_MS;
}
