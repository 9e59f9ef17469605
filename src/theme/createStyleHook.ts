import { StyleSheet } from 'react-native';
import type { Colors } from './colors';
import { useColors } from './useColors';

/** Returns a hook for a themed stylesheet, which is built once per set of colours. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();

  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
