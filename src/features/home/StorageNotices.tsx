import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { ERROR_TEXT } from '~/locale/errors';

export function StorageNotices(): ReactNode {
  const { settingsController } = useRuntime();
  const { hasUnsavedChanges, quarantinedCount } = useAppState((state) => state.storageStatus);
  const unreportedCount =
    quarantinedCount - useAppState((state) => state.acknowledgedQuarantineCount);
  return (
    <>
      {hasUnsavedChanges && <Notice tone="error" {...ERROR_TEXT.unsavedChanges} />}
      {unreportedCount > 0 && (
        <Notice
          tone="warning"
          title={ERROR_TEXT.quarantineTitle(unreportedCount)}
          message={ERROR_TEXT.quarantineMessage}
          action={{
            label: COMMON_TEXT.close,
            onPress: settingsController.acknowledgeQuarantinedRecords,
          }}
        />
      )}
    </>
  );
}
