import type { ReactNode } from 'react';
import type { ColorName } from '~/theme/colors';
import { FLEX } from '~/theme/flexStyles';
import type { TextVariant } from '~/theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Row } from './layout/Row';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: TextVariant;
  color?: ColorName;
  numberOfLines?: number;
}

export function IconLabel({
  icon,
  label,
  variant = 'detail',
  color = 'secondaryText',
  numberOfLines,
}: IconLabelProps): ReactNode {
  return (
    <Row gap="xxs" style={FLEX.shrink}>
      <Icon name={icon} size="small" color={color} />
      <AppText variant={variant} color={color} numberOfLines={numberOfLines} style={FLEX.shrink}>
        {label}
      </AppText>
    </Row>
  );
}
