import type { ReactNode } from 'react';
import { getWallTime } from '~/domain/time/zonedTime';
import { useAppState } from '~/hooks/useRuntime';
import type { TextVariant } from '~/theme/typography';
import { AppText } from './AppText';

export function CurrentTimeText({ variant = 'clock' }: { variant?: TextVariant }): ReactNode {
  const time = useAppState(({ displayedAt, timeZone }) => getWallTime(displayedAt, timeZone));
  return (
    <AppText role="timer" variant={variant}>
      {time}
    </AppText>
  );
}
