import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '~/components/Notice';
import { LateAlarmNotice } from '~/features/alarm/LateAlarmNotice';
import { NotificationNotices } from '~/features/notifications/NotificationNotices';
import { PermissionNotice } from '~/features/permissions/PermissionNotice';
import { useAppState } from '~/hooks/useRuntime';
import { ALARM_TEXT } from '~/locale/alarm';
import { SLEEP_CHECK_TEXT } from '~/locale/session';
import { buildSleepCheckViewModel } from './sleepCheckViewModel';
import { TestRingCard } from './TestRingCard';
import { useDeviceReadings } from './useDeviceReadings';

/** The alarm for tonight, and only what needs attention. */
export function SleepCheckResults(): ReactNode {
  const navigation = useNavigation();
  const appState = useAppState((state) => state);
  const { occurrence, warnings, isReady } = buildSleepCheckViewModel(appState, useDeviceReadings());
  const alarmAction =
    appState.alarms.length === 0
      ? { label: ALARM_TEXT.add, onPress: () => navigation.navigate('AlarmEditor', {}) }
      : { label: ALARM_TEXT.showAll, onPress: () => navigation.navigate('Alarms') };

  return (
    <>
      {occurrence ? (
        <TestRingCard occurrence={occurrence} />
      ) : (
        <Notice tone="warning" icon="alarm" {...SLEEP_CHECK_TEXT.noAlarm} action={alarmAction} />
      )}
      <LateAlarmNotice />
      {warnings.map((warning) => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
      <NotificationNotices />
      <PermissionNotice kind="microphone" />
      {isReady && <Notice tone="success" {...SLEEP_CHECK_TEXT.ready} />}
    </>
  );
}
