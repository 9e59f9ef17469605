import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE } from '~/theme/tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: 'stretch' | 'center';
}

export function Column({ gap = 'md', align = 'stretch', style, ...props }: ColumnProps): ReactNode {
  return <View style={[{ gap: SPACE[gap], alignItems: align }, style]} {...props} />;
}
