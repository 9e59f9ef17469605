import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '~/theme/tokens';
import { useColors } from '~/theme/useColors';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './controls/Button';
import { IconLabel } from './IconLabel';
import type { IconName } from './iconNames';
import { type Tone, TONES } from './tones';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function Notice({
  tone,
  icon = TONES[tone].icon,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const backgroundColor = useColors()[TONES[tone].fill];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <IconLabel icon={icon} label={title} variant="label" color={TONES[tone].color} />
      <AppText variant="note">{message}</AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="text" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: SPACE.xxs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  action: {
    alignSelf: 'flex-end',
    marginRight: -SPACE.sm,
    marginBottom: -SPACE.xs,
    marginTop: -SPACE.xxs,
  },
});
