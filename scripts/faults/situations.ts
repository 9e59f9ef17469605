import type { AppState } from '~/state/appStore';

const SITUATIONS = Object.entries<(state: AppState) => unknown>({
  earlyRing: ({ session }) => session?.wokeAt && session.wokeAt < session.occurrences[0].targetAt,
  snooze: ({ session }) => session?.state === 'snoozed',
  joinedAlarms: ({ session }) => session && session.occurrences.length > 1,
  playbackStall: ({ session }) => session?.playbackStalledAt,
  missedAlarm: ({ missedAlarm }) => missedAlarm,
  movedAlarm: ({ alarms }) => alarms.some(({ adjustment }) => adjustment),
  abortedSession: ({ nights }) => nights.some(({ state }) => state === 'aborted'),
});

/** Names the paths that `state` lies on. Their counts show that a run has exercised them. */
export function listSituations(state: AppState): string[] {
  return SITUATIONS.filter(([, matchesState]) => matchesState(state)).map(([name]) => name);
}
