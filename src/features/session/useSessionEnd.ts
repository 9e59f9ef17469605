import type { Occurrence } from '~/domain/alarm/occurrence';
import { getWallTime } from '~/domain/time/zonedTime';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { SESSION_TEXT } from '~/locale/session';

/** Returns a function that ends the session, after asking whether `occurrence` should still ring. */
export function useSessionEnd(occurrence: Occurrence | null): () => Promise<void> {
  const { sessionController, alarmController, services, store } = useRuntime();
  const runAction = useActionRunner();

  async function endSession(): Promise<void> {
    if (!occurrence) return sessionController.finishSession();
    const choice = await services.dialog.showDialog({
      title: SESSION_TEXT.endTitle,
      message: SESSION_TEXT.endMessage(getWallTime(occurrence.targetAt, store.getState().timeZone)),
      choices: [
        { label: SESSION_TEXT.endKeepingAlarm, value: 'keep' },
        { label: SESSION_TEXT.endSkippingAlarm, value: 'skip' },
      ],
      dismissLabel: COMMON_TEXT.cancel,
    });
    // The alarm can start to ring while the dialog is open; the answer is then outdated.
    if (choice === null || store.getState().session?.state !== 'recording') return;
    sessionController.finishSession();
    if (choice === 'skip') alarmController.skipNextRing(occurrence.alarmId);
  }

  return () => runAction(endSession);
}
