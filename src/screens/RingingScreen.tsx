import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '~/components/AppText';
import { Badge } from '~/components/Badge';
import { CurrentTimeText } from '~/components/CurrentTimeText';
import { Footer } from '~/components/layout/Footer';
import { Row } from '~/components/layout/Row';
import { Sky } from '~/components/sky/Sky';
import { getRingSettings, type SleepSession } from '~/domain/session/sleepSession';
import { describeMove } from '~/features/alarm/alarmViewModel';
import { SnoozeButton } from '~/features/session/SnoozeButton';
import { StopButton } from '~/features/session/StopButton';
import { HomeWeather } from '~/features/sky/HomeWeather';
import { useCurrentSky } from '~/features/sky/useCurrentSky';
import { useLayout } from '~/hooks/useLayout';
import { useAppState } from '~/hooks/useRuntime';
import { SESSION_TEXT } from '~/locale/session';
import { FLEX } from '~/theme/flexStyles';
import { SPACE } from '~/theme/tokens';
import { ColorsContext } from '~/theme/useColors';

export function RingingScreen({ session }: { session: SleepSession }): ReactNode {
  const { scene, contentColors, statusBarStyle } = useCurrentSky();
  const { isShort, isLandscapePhone } = useLayout();
  const isForeground = useAppState((state) => state.isForeground);
  const label = useAppState(({ alarms }) => getRingSettings(session, alarms).label);
  const move = session.occurrences.map(describeMove).at(-1);

  return (
    <View style={[FLEX.fill, { backgroundColor: contentColors.screen }]}>
      <StatusBar style={statusBarStyle} />
      {/* A failure of the decoration must not remove Snooze and Stop. */}
      <ErrorBoundary fallback={null}>
        <Sky {...scene} isActive={isForeground} />
      </ErrorBoundary>
      <SafeAreaView style={[FLEX.fill, isLandscapePhone && styles.sideBySide]}>
        <ScrollView
          style={FLEX.fill}
          contentContainerStyle={[styles.content, isShort && !isLandscapePhone && styles.belowMoon]}
        >
          <ColorsContext value={contentColors}>
            <AppText role="heading" variant="title" isCentered>
              {label || SESSION_TEXT.greeting}
            </AppText>
            <CurrentTimeText />
            <HomeWeather />
          </ColorsContext>
          {move ? (
            <Row>
              <Badge tone="warning" icon="clock" label={move} variant="label" />
            </Row>
          ) : null}
        </ScrollView>
        <View style={isLandscapePhone && FLEX.centerContent}>
          <Footer>
            <SnoozeButton />
            <StopButton />
          </Footer>
        </View>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  belowMoon: { justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
  },
});
