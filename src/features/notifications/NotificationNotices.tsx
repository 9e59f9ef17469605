import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { ERROR_TEXT } from '~/locale/errors';

/** Warns when backup notifications cannot be relied on. */
export function NotificationNotices(): ReactNode {
  const { notificationController } = useRuntime();
  const hasFailure = useAppState((state) => state.hasNotificationFailure);
  return (
    <>
      <PermissionNotice kind="notifications" />
      {hasFailure && (
        <Notice
          tone="error"
          {...ERROR_TEXT.notificationFailure}
          action={{
            label: COMMON_TEXT.retry,
            onPress: notificationController.rescheduleNotifications,
          }}
        />
      )}
    </>
  );
}
