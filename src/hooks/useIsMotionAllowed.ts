import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Returns false under Reduce Motion, and also until the system has answered. */
export function useIsMotionAllowed(): boolean {
  const [isReduced, setIsReduced] = useState(true);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return !isReduced;
}
