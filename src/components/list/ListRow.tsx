import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/controls/Touchable';
import { Icon } from '~/components/Icon';
import type { IconName } from '~/components/iconNames';
import { Row } from '~/components/layout/Row';
import type { ColorName } from '~/theme/colors';
import { FLEX } from '~/theme/flexStyles';
import { useRowStyles } from './useRowStyles';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  /** Replaces the chevron of a tappable row; null shows nothing. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  onPress,
  accessory = onPress && <Icon name="forward" size="small" />,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useRowStyles();
  const content = (
    <Row gap="sm">
      {icon && <Icon name={icon} color="accent" />}
      <View style={FLEX.fill}>
        <AppText color={titleColor}>{title}</AppText>
        {subtitle ? (
          <AppText variant="note" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="detail" color="secondaryText" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
    </Row>
  );
  if (!onPress) {
    return (
      <View accessible={!accessory} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}
