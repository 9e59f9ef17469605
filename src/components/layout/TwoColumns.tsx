import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '~/hooks/useLayout';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { Column } from './Column';

interface TwoColumnsProps {
  children: [first: ReactNode, second: ReactNode];
}

/** Places its two children side by side on a tablet, and one under the other on a phone. */
export function TwoColumns({ children: [first, second] }: TwoColumnsProps): ReactNode {
  const { isTwoColumn } = useLayout();
  return (
    <View style={isTwoColumn ? styles.sideBySide : styles.stacked}>
      <Column style={isTwoColumn && FLEX.fill}>{first}</Column>
      <Column style={isTwoColumn && FLEX.fill}>{second}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: SPACE.xl },
  stacked: { gap: SPACE.md },
});
