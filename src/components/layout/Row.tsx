import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '~/theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: 'center' | 'baseline';
  wraps?: boolean;
}

export function Row({ gap = 'xs', align = 'center', wraps, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        wraps && styles.wrapping,
        { columnGap: SPACE[gap], alignItems: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', rowGap: SPACE.xxs },
});
