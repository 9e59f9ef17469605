import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '~/theme/colors';
import {
  LARGE_TEXT_MIN_SIZE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '~/theme/typography';
import { useColors } from '~/theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  const maxScale =
    textStyle.fontSize >= LARGE_TEXT_MIN_SIZE ? MAX_FONT_SCALE.largeText : MAX_FONT_SCALE.text;
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[
        textStyle,
        { color: colors[color], textAlign: isCentered ? 'center' : undefined },
        style,
      ]}
      {...props}
    />
  );
}
