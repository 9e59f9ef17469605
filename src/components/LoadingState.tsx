import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { COMMON_TEXT } from '~/locale/common';
import { SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { AppText } from './AppText';
import { Column } from './layout/Column';

export function LoadingState({ label = COMMON_TEXT.loading }: { label?: string }): ReactNode {
  const colors = useColors();
  return (
    <Column gap="xs" align="center" aria-live="polite" style={styles.container}>
      <ActivityIndicator color={colors.accent} />
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: SPACE.xl } });
