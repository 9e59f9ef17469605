import type { Alarm } from '~/domain/alarm/alarm';
import { dismissOccurrence } from '~/domain/alarm/alarmUpdates';
import {
  findDeadlineEvent,
  findFollowedOccurrence,
  findOverdueOccurrence,
  findRecoveryEvent,
  hasExpiredWhileSuspended,
  LATE_TAP_LIMIT_MIN,
  listTravelEvents,
} from '~/domain/session/deadlines';
import {
  createSleepSession,
  isAlarmMissed,
  reduceSleepSession,
  RING_TIMEOUT_MIN,
  type SessionEvent,
  type SleepSession,
} from '~/domain/session/sleepSession';
import type { ControllerContext } from '~/features/controllerContext';
import type { AmbientController } from '~/features/sounds/ambientController';
import type { PreviewController } from '~/features/sounds/previewController';
import { getCurrentTime } from '~/services/clock';
import { requestRoute } from '~/state/routeRequests';
import { createNightTracker } from './nightTracker';
import type { Ringer } from './ringer';
import { createSessionDevices } from './sessionDevices';

/** Feeds events to the session state machine and performs the effects of each transition. */
export interface SessionController {
  startSession(): void;
  snoozeAlarm(): void;
  /** Ends the session and dismisses every occurrence that has rung in it. */
  finishSession(): void;
  /** Call at launch and after `isForeground` changes. */
  handleLifecycleChange(): void;
  handleAlarmNotificationTap(): void;
}

interface SessionDependencies {
  ringer: Ringer;
  ambientController: AmbientController;
  previewController: PreviewController;
}

function dismissRungOccurrences(alarms: readonly Alarm[], session: SleepSession): Alarm[] {
  return alarms.map((alarm) => {
    const occurrence = session.occurrences.findLast(({ alarmId }) => alarmId === alarm.id);
    return occurrence ? dismissOccurrence(alarm, occurrence.date) : alarm;
  });
}

export function createSessionController(
  context: ControllerContext,
  { ringer, ambientController, previewController }: SessionDependencies,
): SessionController {
  const { services, store, ticker } = context;
  const { clock } = services;
  const tracker = createNightTracker(context);
  const devices = createSessionDevices(context, {
    ringer,
    ambientController,
    onInput(input) {
      tracker.processInput(input);
      ticker.signalTick();
    },
    onPlaybackStall: () => dispatchEvent({ type: 'playbackStall', at: clock.getNow() }),
  });
  // Audio starts only in the foreground, so a background launch leaves a stored session untouched.
  let hasBeenInForeground = false;
  let hasPendingAlarmTap = false;
  let lastCheck = { ...getCurrentTime(clock), isForeground: false };

  function activateSession(session: SleepSession): void {
    previewController.stopPreview();
    store.updateState({ session });
    if (session.usesMicrophone && session.state === 'recording') tracker.startTracking(session);
    devices.applySession(session);
  }

  function closeSession(session: SleepSession): void {
    store.updateState({
      alarms: dismissRungOccurrences(store.getState().alarms, session),
      session: null,
    });
    if (isAlarmMissed(session)) {
      store.updateState({
        missedAlarm: { targetAt: session.occurrences[0].targetAt, endedAt: clock.getNow() },
      });
    }
    if (session.usesMicrophone) requestRoute(store, { kind: 'report', nightId: session.id });
  }

  function dispatchEvent(event: SessionEvent): void {
    const previousSession = store.getState().session;
    if (!previousSession) return;
    const session = reduceSleepSession(previousSession, event);
    if (session === previousSession) return;

    previewController.stopPreview();
    if (session.usesMicrophone && previousSession.state === 'recording')
      tracker.finishTracking(session);
    if (session.endedAt === null) store.updateState({ session });
    else closeSession(session);
    devices.applySession(store.getState().session);
  }

  function findEarlyWakeEvent(session: SleepSession): SessionEvent | null {
    const { now, timeZone } = getCurrentTime(clock);
    const occurrence = findFollowedOccurrence(store.getState().alarms, session.startedAt, timeZone);
    const isDue =
      occurrence !== null && now >= occurrence.windowStartAt && tracker.isEasyWakeMoment();
    return isDue ? { type: 'alarmDue', at: now, occurrence } : null;
  }

  function ringOverdueAlarm(limitMin: number): void {
    const time = getCurrentTime(clock);
    const occurrence = findOverdueOccurrence(store.getState().alarms, time, limitMin);
    if (!occurrence) return;
    // The session starts just before the target, so that other overdue alarms join this ring.
    const session = createSleepSession(services.createId(), occurrence.targetAt - 1, false);
    activateSession(reduceSleepSession(session, { type: 'alarmDue', at: time.now, occurrence }));
  }

  /** Dispatches every due event, so that one Stop dismisses all alarms that are due together. */
  function dispatchDueEvents(): void {
    const { session, alarms } = store.getState();
    if (!session) return;
    const event =
      findDeadlineEvent(session, alarms, getCurrentTime(clock)) ?? findEarlyWakeEvent(session);
    if (event) dispatchEvent(event);
    if (store.getState().session !== session) dispatchDueEvents();
  }

  /** Closes a session that a kill or a suspension has interrupted for too long. */
  function closeExpiredSession(): void {
    const { session, alarms } = store.getState();
    if (!session) return;
    const lastSampleAt = tracker.getLastSampleAt(session);
    const event = findRecoveryEvent(session, alarms, lastSampleAt, getCurrentTime(clock));
    if (!event) return;
    // The user has not stopped this ring, so a tap on its notification must still open it.
    store.updateState({ session: { ...session, occurrences: [] } });
    dispatchEvent(event);
  }

  function resumeStoredSession(): void {
    closeExpiredSession();
    const { session } = store.getState();
    if (session) activateSession(session);
  }

  /** Handles a suspension or a change of time zone since `lastCheck`. */
  function handleTimeJump(): void {
    const { session, alarms } = store.getState();
    if (!session) return;
    const time = getCurrentTime(clock);
    if (!lastCheck.isForeground && hasExpiredWhileSuspended(session, alarms, lastCheck.now, time))
      closeExpiredSession();
    else listTravelEvents(session, alarms, lastCheck.timeZone, time).forEach(dispatchEvent);
  }

  function checkDeadlines(): void {
    if (!hasBeenInForeground) return;
    const { isForeground } = store.getState();
    handleTimeJump();
    lastCheck = { ...getCurrentTime(clock), isForeground };
    if (isForeground && !store.getState().session)
      ringOverdueAlarm(hasPendingAlarmTap ? LATE_TAP_LIMIT_MIN : RING_TIMEOUT_MIN);
    if (isForeground) hasPendingAlarmTap = false;
    dispatchDueEvents();
  }

  ticker.subscribeToSeconds(checkDeadlines);

  return {
    startSession() {
      const { session, permissions } = store.getState();
      if (session) return;
      activateSession(
        createSleepSession(
          services.createId(),
          clock.getNow(),
          permissions.microphone === 'granted',
        ),
      );
      ambientController.restartAmbientSound();
    },
    snoozeAlarm: () => dispatchEvent({ type: 'snooze', at: clock.getNow() }),
    finishSession: () => dispatchEvent({ type: 'finish', at: clock.getNow() }),
    handleLifecycleChange() {
      if (store.getState().isForeground && !hasBeenInForeground) {
        hasBeenInForeground = true;
        resumeStoredSession();
      }
      checkDeadlines();
      devices.applyLifecycleChange();
    },
    handleAlarmNotificationTap() {
      hasPendingAlarmTap = true;
      checkDeadlines();
    },
  };
}
