import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '~/theme/tokens';

interface GridProps {
  columnCount: number;
  /** Each child needs a key. */
  children: ReactElement[];
}

export function Grid({ columnCount, children }: GridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {children.map((child) => (
        <View key={child.key} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.sm / 2 },
  cell: { padding: SPACE.sm / 2 },
});
