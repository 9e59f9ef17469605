import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { DARK_COLORS } from '~/theme/colors';
import { useColors } from '~/theme/useColors';
import { ROOT_STACK } from './rootStack';
import { useRouteRequests } from './useRouteRequests';

const Navigation = createStaticNavigation(ROOT_STACK);

export function AppNavigation(): ReactNode {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<StaticParamList<typeof ROOT_STACK>>();
  const [isReady, setIsReady] = useState(false);
  useRouteRequests(navigationRef, isReady);

  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: colors === DARK_COLORS,
      colors: {
        primary: colors.accent,
        background: colors.screen,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors],
  );

  return <Navigation ref={navigationRef} theme={theme} onReady={() => setIsReady(true)} />;
}
