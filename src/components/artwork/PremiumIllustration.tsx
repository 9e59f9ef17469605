import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LOGO_COLORS } from '~/theme/artworkColors';

export function PremiumIllustration(): ReactElement {
  return <LinearGradient aria-hidden colors={LOGO_COLORS.sky} style={StyleSheet.absoluteFill} />;
}
