import type { ReactNode } from 'react';
import { SelectionIcon } from '~/components/SelectionIcon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends ListRowProps {
  isSelected: boolean;
}

export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  const indicator = <SelectionIcon isSelected={isSelected} />;
  return <ListRow role="radio" aria-checked={isSelected} accessory={indicator} {...rowProps} />;
}
