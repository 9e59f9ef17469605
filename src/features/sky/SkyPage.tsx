import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '~/components/layout/Column';
import { Sky } from '~/components/sky/Sky';
import type { TimeOfDay } from '~/domain/time/timeOfDay';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { createStyleHook } from '~/theme/createStyleHook';
import { FLEX } from '~/theme/flexStyles';
import { RADIUS, SPACE } from '~/theme/tokens';
import { ColorsContext } from '~/theme/useColors';
import { useCurrentSky } from './useCurrentSky';

const MIN_HEADER_HEIGHT = 190;
const LANDSCAPE_HEADER_HEIGHT = 100;
/** Home's cards, button and tab bar need this height; the sky takes the rest of the window. */
const RESERVED_HEIGHT = { oneColumn: 560, twoColumns: 510 };

interface SkyPageProps {
  fixedTimeOfDay?: TimeOfDay;
  header: ReactNode;
  children: ReactNode;
}

/** A header on the sky, and a panel that scrolls over it. The sky stays behind the status bar. */
export function SkyPage({ fixedTimeOfDay, header, children }: SkyPageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  const { contentStyle, isTwoColumn, isLandscapePhone } = useLayout();
  const { scene, contentColors, statusBarStyle } = useCurrentSky(fixedTimeOfDay);
  const isFocused = useIsFocused();
  const isVisible = useAppState(
    ({ isForeground, session }) => isFocused && isForeground && !session,
  );
  const reservedHeight = isTwoColumn ? RESERVED_HEIGHT.twoColumns : RESERVED_HEIGHT.oneColumn;
  const minHeight = isLandscapePhone
    ? LANDSCAPE_HEADER_HEIGHT
    : Math.max(MIN_HEADER_HEIGHT, safeHeight - reservedHeight);
  const [headerHeight, setHeaderHeight] = useState(minHeight);

  return (
    <View style={FLEX.fill}>
      {isVisible && <StatusBar style={statusBarStyle} />}
      <View style={[styles.sky, { height: insets.top + headerHeight + RADIUS.leadCard }]}>
        <Sky {...scene} isActive={isVisible} />
      </View>
      <ScrollView
        bounces={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
          style={[contentStyle, styles.header, { minHeight }]}
        >
          <ColorsContext value={contentColors}>{header}</ColorsContext>
        </View>
        <View style={styles.panel}>
          <Column style={contentStyle}>{children}</Column>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sky: { position: 'absolute', width: '100%' },
  scrollContent: { flexGrow: 1 },
  header: { paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  panel: {
    flexGrow: 1,
    paddingVertical: SPACE.md,
    borderTopLeftRadius: RADIUS.leadCard,
    borderTopRightRadius: RADIUS.leadCard,
    backgroundColor: colors.screen,
  },
}));
