import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { ColorsContext } from './useColors';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
