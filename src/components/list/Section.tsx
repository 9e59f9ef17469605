import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '~/components/AppText';
import { Footnote } from '~/components/Footnote';
import { Column } from '~/components/layout/Column';
import { SPACE } from '~/theme/tokens';

export interface SectionProps {
  title?: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <Column gap="xs">
      {title ? (
        <AppText role="heading" variant="label" color="secondaryText" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {children}
      {footnote ? <Footnote>{footnote}</Footnote> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACE.xxs } });
