import type { PropsWithChildren, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { DURATION_MS } from '~/theme/tokens';

const ENTERING = FadeIn.duration(DURATION_MS.medium);

export function FadeInView({
  style,
  children,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  return (
    <Animated.View entering={ENTERING} style={style}>
      {children}
    </Animated.View>
  );
}
