import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '~/components/Icon';
import type { PermissionKind } from '~/services/permissions';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';
import { RADIUS } from '~/theme/tokens';

const DISC_SIZE = 96;
const RIPPLES = [
  { size: 160, opacity: 0.45 },
  { size: 240, opacity: 0.25 },
  { size: 330, opacity: 0.12 },
];

export function PermissionEmblem({ kind }: { kind: PermissionKind }): ReactNode {
  const styles = useStyles();
  return (
    <View style={FLEX.centerContent}>
      {RIPPLES.map(({ size, opacity }) => (
        <View key={size} style={[styles.ripple, { width: size, height: size, opacity }]} />
      ))}
      <View style={styles.disc}>
        <Icon name={kind} size="display" color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  ripple: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
