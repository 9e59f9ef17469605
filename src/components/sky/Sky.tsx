import type { WeatherCode } from '@contracts/weather';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { SKY_COLORS } from '~/theme/skyColors';

interface SkyProps {
  weatherCode: WeatherCode;
  timeOfDay: TimeOfDay;
  isActive: boolean;
}

export function Sky({ weatherCode, timeOfDay }: SkyProps): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={SKY_COLORS[weatherCode][timeOfDay].gradient}
      style={styles.sky}
    />
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
