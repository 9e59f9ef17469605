import { type ReactNode, useMemo } from 'react';
import { Text } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import type { ColorName } from '~/theme/colors';
import { SPACE } from '~/theme/tokens';
import { FONT_FAMILY, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '~/theme/typography';
import { useColors } from '~/theme/useColors';

/** Links and images are off, so that no text can open a page or load a remote file. */
const PARSER = MarkdownIt().disable(['link', 'image', 'autolink']);

const RULES: RenderRules = {
  textgroup: (node, children) => (
    <Text key={node.key} maxFontSizeMultiplier={MAX_FONT_SCALE.text}>
      {children}
    </Text>
  ),
};

interface MarkdownTextProps {
  markdown: string;
  variant?: TextVariant;
  color?: ColorName;
}

export function MarkdownText({
  markdown,
  variant = 'detail',
  color = 'text',
}: MarkdownTextProps): ReactNode {
  const textColor = useColors()[color];
  const styles = useMemo(
    () => ({
      body: { ...TEXT_STYLES[variant], color: textColor, gap: SPACE.sm },
      paragraph: { marginTop: 0, marginBottom: 0 },
      heading2: TEXT_STYLES.heading,
      bullet_list: { gap: SPACE.xs },
      bullet_list_icon: { marginLeft: 0, marginRight: SPACE.xs },
      strong: { fontFamily: FONT_FAMILY.bold, fontWeight: 'normal' as const },
    }),
    [variant, textColor],
  );
  return (
    <Markdown markdownit={PARSER} rules={RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}
