import type { NavigationContainerRefWithCurrent, StaticParamList } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState, useRuntime } from '~/hooks/useRuntime';
import type { ROOT_STACK } from './rootStack';

/** Opens the screens that controllers have requested, once no session covers the navigator. */
export function useRouteRequests(
  navigation: NavigationContainerRefWithCurrent<StaticParamList<typeof ROOT_STACK>>,
  isReady: boolean,
): void {
  const { store } = useRuntime();
  const requests = useAppState((state) => state.routeRequests);
  const canNavigate = useAppState(
    ({ session, settings }) => !session && settings.isOnboardingComplete,
  );

  useEffect(() => {
    if (!isReady || !canNavigate || requests.length === 0) return;
    store.updateState({ routeRequests: [] });
    for (const request of requests) {
      if (request.kind === 'signIn') navigation.navigate('SignIn');
      if (request.kind === 'schedule')
        navigation.navigate('Tabs', { screen: 'Schedule' }, { pop: true });
      if (request.kind === 'report')
        navigation.navigate('Report', { nightId: request.nightId, followsSession: true });
    }
  }, [canNavigate, isReady, navigation, requests, store]);
}
