import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './controls/Button';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Column } from './layout/Column';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size="large" color="accent" />
      </View>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {message}
      </AppText>
      {action && <Button variant="tinted" {...action} />}
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.md },
  iconCircle: { padding: SPACE.md, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
}));
