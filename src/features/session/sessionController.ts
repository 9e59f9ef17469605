import type { Alarm } from '~/domain/alarm/alarm';
import { dismissOccurrence } from '~/domain/alarm/alarmUpdates';
import {
  findDeadlineEvent,
  findFollowedOccurrence,
  findOverdueOccurrence,
  findRecoveryEvent,
  findSkippedOccurrence,
  hasExpiredWhileSuspended,
  LATE_TAP_LIMIT_MIN,
  limitSnooze,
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
import type { CurrentTime } from '~/domain/time/zonedTime';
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

interface DeadlineCheck extends CurrentTime {
  isForeground: boolean;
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
  let lastCheck: DeadlineCheck = {
    now: clock.getNow(),
    timeZone: store.getState().notificationTimeZone ?? clock.getTimeZone(),
    isForeground: false,
  };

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
    const session = limitSnooze(reduceSleepSession(previousSession, event), clock.getNow());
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

  function ringOverdueAlarm(previousCheck: DeadlineCheck): void {
    const { alarms } = store.getState();
    const time = getCurrentTime(clock);
    // A target that passed in the background has had its notification.
    const previousTime = previousCheck.isForeground
      ? previousCheck
      : { ...previousCheck, now: time.now };
    const limitMin = hasPendingAlarmTap ? LATE_TAP_LIMIT_MIN : RING_TIMEOUT_MIN;
    const [occurrence] = alarms
      .flatMap(
        (alarm) =>
          findOverdueOccurrence([alarm], time, limitMin) ??
          findSkippedOccurrence(alarm, previousTime, time) ??
          [],
      )
      .sort((left, right) => left.targetAt - right.targetAt);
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

  /** Handles a suspension, or a change of the clock or the time zone, since the previous check. */
  function handleTimeJump({ now, timeZone, isForeground }: DeadlineCheck): void {
    const { session, alarms } = store.getState();
    if (!session) return;
    const time = getCurrentTime(clock);
    store.updateState({ session: limitSnooze(session, time.now) });
    if (!isForeground && hasExpiredWhileSuspended(session, alarms, now, time))
      closeExpiredSession();
    else listTravelEvents(session, alarms, timeZone, time).forEach(dispatchEvent);
  }

  function checkDeadlines(): void {
    if (!hasBeenInForeground) return;
    const { isForeground } = store.getState();
    const previousCheck = lastCheck;
    lastCheck = { ...getCurrentTime(clock), isForeground };
    handleTimeJump(previousCheck);
    if (isForeground && !store.getState().session) ringOverdueAlarm(previousCheck);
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
