import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Haptics } from '~/services/device';
import type { LogError } from './types';

/** iOS ignores the duration and vibrates for about 400 ms. */
const ALARM_PULSE_MS = 800;

export function createHaptics(logError: LogError): Haptics {
  const logFailure = (error: unknown): void => logError('Failed to play haptic feedback', error);
  return {
    playSelection() {
      selectionAsync().catch(logFailure);
    },
    playConfirmation() {
      notificationAsync(NotificationFeedbackType.Success).catch(logFailure);
    },
    playAlarmPulse() {
      Vibration.vibrate(ALARM_PULSE_MS);
    },
  };
}
