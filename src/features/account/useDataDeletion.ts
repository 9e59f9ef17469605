import { useMutation } from '@tanstack/react-query';
import { useActionRunner } from '~/hooks/useActionRunner';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { ACCOUNT_TEXT } from '~/locale/account';
import { COMMON_TEXT } from '~/locale/common';
import { ApiError } from '~/services/api/ApiError';

interface DataDeletion {
  isDeleting: boolean;
  /** Asks first. Deletes the server account before the device's data, which holds its token. */
  deleteAllData: () => Promise<void>;
}

export function useDataDeletion(): DataDeletion {
  const { accountController, services } = useRuntime();
  const runAction = useActionRunner();
  const hasAccount = useAppState((state) => state.account !== null);

  /** Resolves with whether to go on and delete the data on the device. */
  async function deleteServerAccount(): Promise<boolean | null> {
    try {
      await accountController.deleteAccount();
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return services.dialog.showDialog({
        ...ACCOUNT_TEXT.serverFailure,
        choices: [{ label: ACCOUNT_TEXT.deleteLocalOnly, value: true, isDestructive: true }],
        dismissLabel: COMMON_TEXT.cancel,
      });
    }
  }

  const deletion = useMutation({
    async mutationFn() {
      if (hasAccount && !(await deleteServerAccount())) return;

      await accountController.deleteLocalData();
    },
  });

  return {
    isDeleting: deletion.isPending,
    deleteAllData: () => runAction(deletion.mutateAsync, ACCOUNT_TEXT.deleteAllConfirmation),
  };
}
