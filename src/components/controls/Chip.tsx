import type { ReactNode } from 'react';
import { AppText } from '~/components/AppText';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  spokenLabel?: string;
}

export function Chip({ label, spokenLabel, role, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="label" color={isSelected ? 'onAccent' : 'secondaryText'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedFill,
  },
  selected: { backgroundColor: colors.accent },
}));
