import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { type NativeControls, NativeControlsContext } from '~/components/controls/nativeControls';
import { RuntimeContext } from '~/hooks/useRuntime';
import { AppShell } from '~/navigation/AppShell';
import { RenderErrorScreen } from '~/screens/RenderErrorScreen';
import { UpdateRequiredScreen } from '~/screens/UpdateRequiredScreen';
import { ThemeProvider } from '~/theme/ThemeProvider';
import { FONT_ASSETS } from '~/theme/typography';
import type { AppRuntime } from './runtime';

void preventAutoHideAsync();

/** Screens show a failure at once and offer a retry; nothing is cached after a screen closes. */
const REQUEST_OPTIONS = { gcTime: 0, retry: false, networkMode: 'always' } as const;

interface AppProps {
  /** Null when a newer release has written the stored data. */
  runtime: AppRuntime | null;
  nativeControls: NativeControls;
}

export function App({ runtime, nativeControls }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <QueryClientProvider client={queryClient}>
          <RuntimeContext value={runtime}>
            <NativeControlsContext value={nativeControls}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                  {runtime ? <AppShell /> : <UpdateRequiredScreen />}
                </ErrorBoundary>
              </ThemeProvider>
            </NativeControlsContext>
          </RuntimeContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
