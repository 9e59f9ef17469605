import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { Row } from './Row';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function ScreenTitle({ title, subtitle, trailing }: ScreenTitleProps): ReactNode {
  return (
    <Row style={styles.row}>
      <View style={FLEX.fill}>
        <AppText role="heading" variant="screenTitle">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACE.md } });
