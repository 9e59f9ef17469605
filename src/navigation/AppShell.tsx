import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useAppState } from '~/hooks/useRuntime';
import { RenderErrorScreen } from '~/screens/RenderErrorScreen';
import { FLEX } from '~/theme/flexStyles';
import { AppNavigation } from './AppNavigation';
import { SessionOverlay } from './SessionOverlay';

/**
 * A session covers the navigator instead of being a route, so that no gesture, route request or
 * failure of another screen can remove it, and a half-filled form survives a ring.
 */
export function AppShell(): ReactNode {
  const hasSession = useAppState((state) => state.session !== null);
  return (
    <View style={FLEX.fill}>
      {/* A flattened view would be created, and the navigator moved into it, on becoming hidden. */}
      <View collapsable={false} aria-hidden={hasSession} style={FLEX.fill}>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <AppNavigation />
        </ErrorBoundary>
      </View>
      {hasSession && <SessionOverlay />}
    </View>
  );
}
