import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { PREMIUM_TEXT } from '~/locale/premium';

export function ExpiryNotice(): ReactNode {
  const { entitlementController } = useRuntime();
  const notice = useAppState((state) => state.expiryNotice);
  if (!notice) return null;
  return (
    <Notice
      tone="info"
      title={PREMIUM_TEXT.expiredTitle}
      message={PREMIUM_TEXT.expiredMessage(notice.stoppedMonitorCount)}
      action={{
        label: COMMON_TEXT.close,
        onPress: entitlementController.dismissExpiryNotice,
      }}
    />
  );
}
