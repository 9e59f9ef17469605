import type { ReactNode } from 'react';
import { FLEX } from '~/theme/flexStyles';
import { AppText } from './AppText';
import { Column } from './layout/Column';

export interface TitledTextProps {
  title: string;
  message: string;
}

export function TitledText({ title, message }: TitledTextProps): ReactNode {
  return (
    <Column gap="xxs" style={FLEX.shrink}>
      <AppText variant="heading">{title}</AppText>
      <AppText variant="detail" color="secondaryText">
        {message}
      </AppText>
    </Column>
  );
}
