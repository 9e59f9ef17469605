import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createStyleHook } from '~/theme/createStyleHook';
import { RADIUS, SPACE } from '~/theme/tokens';
import { Touchable } from './controls/Touchable';

interface CardProps {
  /** A lead card holds one main value and has a larger radius. */
  isLead?: boolean;
  onPress?: () => void;
  /** Replaces the text of a tappable card for a screen reader. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ isLead, onPress, spokenLabel, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, isLead && styles.lead, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={spokenLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  lead: { borderRadius: RADIUS.leadCard },
}));
