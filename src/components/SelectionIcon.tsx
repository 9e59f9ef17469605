import type { ReactNode } from 'react';
import { Icon } from './Icon';

export function SelectionIcon({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checked' : 'unchecked'}
      size="large"
      color={isSelected ? 'accent' : 'fieldBorder'}
    />
  );
}
