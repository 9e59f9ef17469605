import type { ReactNode } from 'react';
import { Text } from 'react-native-svg';
import { TEXT_STYLES } from '~/theme/typography';
import { useColors } from '~/theme/useColors';

/** Moves the baseline down, so that `y` is the vertical centre of the text. */
const BASELINE_OFFSET = 4;

interface ChartLabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle';
  text: string;
}

export function ChartLabel({ x, y, anchor = 'start', text }: ChartLabelProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={colors.secondaryText}
      {...TEXT_STYLES.caption}
    >
      {text}
    </Text>
  );
}
