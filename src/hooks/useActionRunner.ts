import { useRef } from 'react';
import { COMMON_TEXT } from '~/locale/common';
import { ERROR_TEXT } from '~/locale/errors';
import { ApiError } from '~/services/api/ApiError';
import { StorageError } from '~/state/recordStore';
import { useRuntime } from './useRuntime';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

/** With `confirmation`, the action is destructive and runs only after the user confirms it. */
export type RunAction = (action: () => unknown, confirmation?: Confirmation) => Promise<void>;

function describeError(error: unknown): { title: string; message: string } {
  if (error instanceof StorageError) return ERROR_TEXT.storage;
  return error instanceof ApiError ? ERROR_TEXT.connection : ERROR_TEXT.unknown;
}

/** Returns a function that runs a user's action and explains its failure in a dialog. */
export function useActionRunner(): RunAction {
  const { services, store } = useRuntime();
  const { dialog, logError } = services;
  const isConfirmingRef = useRef(false);

  /** A phone would queue a second dialog for a double tap, and then run the action twice. */
  async function askForConfirmation({
    title,
    message,
    confirmLabel,
  }: Confirmation): Promise<boolean> {
    if (isConfirmingRef.current) return false;
    isConfirmingRef.current = true;
    const choices = [{ label: confirmLabel, value: true, isDestructive: true }];
    const choice = await dialog.showDialog({
      title,
      message,
      choices,
      dismissLabel: COMMON_TEXT.cancel,
    });
    isConfirmingRef.current = false;
    // A system dialog stays above a ring, where a tap that aims at Snooze must delete nothing.
    return choice !== null && store.getState().session?.state !== 'ringing';
  }

  return async (action, confirmation) => {
    if (confirmation && !(await askForConfirmation(confirmation))) return;
    try {
      await action();
    } catch (error) {
      logError('A user action failed', error);
      await dialog.showDialog({
        ...describeError(error),
        choices: [],
        dismissLabel: COMMON_TEXT.close,
      });
    }
  };
}
