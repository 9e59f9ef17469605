import { createContext, useContext } from 'react';
import { type Colors, LIGHT_COLORS } from './colors';

/** `ThemeProvider` sets the system appearance; the sky and the sleep session replace it. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
