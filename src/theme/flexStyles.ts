import { StyleSheet } from 'react-native';

export const FLEX = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centerContent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
