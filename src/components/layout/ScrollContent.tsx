import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '~/hooks/useLayout';
import { SPACE, WIDTH } from '~/theme/tokens';

interface ScrollContentProps {
  /** Keeps the width of one column on a tablet too. */
  isNarrow?: boolean;
  children: ReactNode;
}

export function ScrollContent({ isNarrow, children }: ScrollContentProps): ReactNode {
  const { contentStyle } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, styles.content, isNarrow && styles.narrow]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md, paddingBottom: SPACE.xl },
  narrow: { maxWidth: WIDTH.column },
});
