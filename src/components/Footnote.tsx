import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '~/theme/tokens';
import { AppText } from './AppText';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="note" color="secondaryText" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACE.xxs } });
