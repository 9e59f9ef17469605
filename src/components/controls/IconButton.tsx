import type { ReactNode } from 'react';
import { Icon } from '~/components/Icon';
import type { IconName } from '~/components/iconNames';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS } from '~/theme/tokens';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends ButtonAction {
  icon: IconName;
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isTinted,
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon name={icon} size={isTinted ? 'medium' : 'large'} color="accent" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  tinted: { backgroundColor: colors.accentFill },
}));
