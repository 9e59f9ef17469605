import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `onPress` is not null. */
export function useBackButton(onPress: (() => void) | null): void {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
