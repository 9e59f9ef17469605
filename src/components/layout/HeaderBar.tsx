import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { FLEX } from '~/theme/flexStyles';
import { SIZE, SPACE } from '~/theme/tokens';
import { Row } from './Row';

/** Equal minimum widths keep the title centred between unequal buttons. */
const SIDE_MIN_WIDTH = '24%';

interface HeaderBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps): ReactNode {
  return (
    <Row gap="xxs" style={styles.bar}>
      <View style={styles.leading}>{leading}</View>
      <AppText role="heading" variant="heading" isCentered style={FLEX.fill}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: SIZE.sheetHeader, paddingHorizontal: SPACE.xxs },
  leading: { minWidth: SIDE_MIN_WIDTH, alignItems: 'flex-start' },
  trailing: { minWidth: SIDE_MIN_WIDTH, alignItems: 'flex-end' },
});
