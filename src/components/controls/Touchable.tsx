import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { OPACITY, SIZE } from '~/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event. */
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A pressable with the minimum target size and the pressed and disabled appearance. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZE.touchTarget, minWidth: SIZE.touchTarget, justifyContent: 'center' },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
