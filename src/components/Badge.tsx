import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '~/theme/tokens';
import type { TextVariant } from '~/theme/typography';
import { useColors } from '~/theme/useColors';
import { IconLabel } from './IconLabel';
import type { IconName } from './iconNames';
import { type Tone, TONES } from './tones';

export interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
  variant?: TextVariant;
}

export function Badge({ tone, icon, label, variant = 'note' }: BadgeProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].fill];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <IconLabel icon={icon} label={label} variant={variant} color={TONES[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.control,
  },
});
