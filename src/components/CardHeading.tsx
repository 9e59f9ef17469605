import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '~/theme/colors';
import { SPACE } from '~/theme/tokens';
import { Icon } from './Icon';
import { IconLabel } from './IconLabel';
import type { IconName } from './iconNames';
import { Row } from './layout/Row';

interface CardHeadingProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** The heading of a card that leads to another screen. */
export function CardHeading({ icon, label, color = 'accent' }: CardHeadingProps): ReactNode {
  return (
    <Row gap="xxs" style={styles.row}>
      <IconLabel icon={icon} label={label} variant="label" color={color} />
      <Icon name="forward" size="small" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginRight: -SPACE.xs },
});
