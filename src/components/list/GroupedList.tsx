import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS } from '~/theme/tokens';
import { Section, type SectionProps } from './Section';

/** Rows in one card. Each row draws the separator above it; the card clips the first one. */
export function GroupedList({ children, ...sectionProps }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Section {...sectionProps}>
      <View style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Section>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  rows: { marginTop: -1 },
}));
