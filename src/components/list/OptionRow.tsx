import type { ReactNode } from 'react';
import { Icon } from '~/components/Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const indicator = (
    <Icon
      name={isSelected ? 'checked' : 'unchecked'}
      size="large"
      color={isSelected ? 'accent' : 'fieldBorder'}
    />
  );
  return <ListRow role="radio" aria-checked={isSelected} accessory={indicator} {...rowProps} />;
}
