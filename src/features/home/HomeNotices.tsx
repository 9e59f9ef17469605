import type { ReactNode } from 'react';
import { LateAlarmNotice } from '~/features/alarm/LateAlarmNotice';
import { MissedAlarmNotice } from '~/features/alarm/MissedAlarmNotice';
import { NotificationNotices } from '~/features/notifications/NotificationNotices';
import { ExpiryNotice } from '~/features/premium/ExpiryNotice';
import { useAppState } from '~/hooks/useRuntime';
import { selectNextOccurrence } from '~/state/selectors';
import { StorageNotices } from './StorageNotices';

/** Everything that needs the user's attention, most urgent first. */
export function HomeNotices(): ReactNode {
  const hasAlarm = useAppState((state) => selectNextOccurrence(state) !== null);
  return (
    <>
      <MissedAlarmNotice />
      {hasAlarm && <NotificationNotices />}
      <LateAlarmNotice />
      <StorageNotices />
      <ExpiryNotice />
    </>
  );
}
