import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS } from '~/theme/tokens';
import { GradientPath } from './GradientPath';
import { LOGO_BACKGROUND, LOGO_FOREGROUND, LOGO_SIZE } from './logoShapes';

export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {[LOGO_BACKGROUND, ...LOGO_FOREGROUND].map(({ path, colors }) => (
          <GradientPath key={path} d={path} colors={colors} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { borderRadius: RADIUS.pill, overflow: 'hidden' } });
