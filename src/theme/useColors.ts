import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

/** Replaces the system appearance for a subtree, such as the sleep session. */
export const ColorOverrideContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const systemColors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return useContext(ColorOverrideContext) ?? systemColors;
}
