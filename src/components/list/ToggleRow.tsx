import type { ReactNode } from 'react';
import { Toggle, type ToggleProps } from '~/components/controls/Toggle';
import { ListRow } from './ListRow';

interface ToggleRowProps extends ToggleProps {
  subtitle?: string;
}

export function ToggleRow({ subtitle, ...toggleProps }: ToggleRowProps): ReactNode {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={subtitle}
      accessory={<Toggle {...toggleProps} />}
    />
  );
}
