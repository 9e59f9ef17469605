import type { WeatherCode } from '@contracts/weather';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { useIsMotionAllowed } from '~/hooks/useIsMotionAllowed';
import { SKY_COLORS } from '~/theme/skyColors';
import { calculateSkyLayout, type SkyLayout } from './skyLayout';
import { SkyScene } from './SkyScene';

const GRADIENT_LOCATIONS = [0, 0.34, 0.62, 0.82] as const;

interface SkyProps {
  weatherCode: WeatherCode;
  timeOfDay: TimeOfDay;
  /** False while the screen is hidden, which pauses all motion. */
  isActive: boolean;
}

/** Fills its parent. Memoised, because the screens that show it render on every clock tick. */
export const Sky = memo(function Sky({ weatherCode, timeOfDay, isActive }: SkyProps): ReactElement {
  const isMotionAllowed = useIsMotionAllowed();
  const [layout, setLayout] = useState<SkyLayout | null>(null);

  function updateLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden screen can report an empty size. `Svg` truncates a fractional one, leaving a gap.
    if (width > 0 && height > 0) setLayout(calculateSkyLayout(Math.ceil(width), Math.ceil(height)));
  }

  return (
    <View aria-hidden testID="sky" onLayout={updateLayout} style={styles.sky}>
      <LinearGradient
        colors={SKY_COLORS[weatherCode][timeOfDay].gradient}
        locations={GRADIENT_LOCATIONS}
        style={{ height: layout?.heightAboveLake ?? '100%' }}
      />
      {layout && (
        <SkyScene
          weatherCode={weatherCode}
          timeOfDay={timeOfDay}
          layout={layout}
          isPlaying={isActive && isMotionAllowed}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
