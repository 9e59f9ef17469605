import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '~/theme/tokens';
import { Column } from './Column';

const MAX_WIDTH = 480;

/** Holds a screen's primary action below its scrolling content. */
export function Footer({ children }: PropsWithChildren): ReactNode {
  return (
    <Column gap="xs" style={styles.footer}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
});
