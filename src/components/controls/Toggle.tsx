import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Toggle({ label, value, onChange, isDisabled }: ToggleProps): ReactNode {
  const colors = useColors();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={SPACE.xs}
      trackColor={{ false: colors.fieldBorder, true: colors.accent }}
      ios_backgroundColor={colors.fieldBorder}
      thumbColor={colors.switchThumb}
    />
  );
}
