import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppState } from '~/hooks/useRuntime';
import { COMMON_TEXT } from '~/locale/common';
import { AccountScreen } from '~/screens/AccountScreen';
import { AlarmEditorScreen } from '~/screens/AlarmEditorScreen';
import { AlarmsScreen } from '~/screens/AlarmsScreen';
import { AppSettingsScreen } from '~/screens/AppSettingsScreen';
import { CalendarsScreen } from '~/screens/CalendarsScreen';
import { CommuteScreen } from '~/screens/CommuteScreen';
import { DocumentScreen } from '~/screens/DocumentScreen';
import { HomeLocationScreen } from '~/screens/HomeLocationScreen';
import { PaywallScreen } from '~/screens/PaywallScreen';
import { ReportScreen } from '~/screens/ReportScreen';
import { SavedPlaceEditorScreen } from '~/screens/SavedPlaceEditorScreen';
import { SavedPlacesScreen } from '~/screens/SavedPlacesScreen';
import { SignInScreen } from '~/screens/SignInScreen';
import { SleepCheckScreen } from '~/screens/SleepCheckScreen';
import { WelcomeScreen } from '~/screens/WelcomeScreen';
import { MAIN_TABS } from './mainTabs';

function useIsOnboarded(): boolean {
  return useAppState((state) => state.settings.isOnboardingComplete);
}

function useNeedsOnboarding(): boolean {
  return !useIsOnboarded();
}

/** No route is a native modal, because iOS would draw it above a ringing alarm. */
export const ROOT_STACK = createNativeStackNavigator({
  // The full-screen back swipe of iOS 26 would take drags from charts and sliders.
  screenOptions: {
    fullScreenGestureEnabled: false,
    headerShown: false,
    title: COMMON_TEXT.appName,
  },
  groups: {
    FirstLaunch: { if: useNeedsOnboarding, screens: { Welcome: WelcomeScreen } },
    Main: {
      if: useIsOnboarded,
      screens: {
        Tabs: MAIN_TABS,
        Account: AccountScreen,
        AlarmEditor: AlarmEditorScreen,
        Alarms: AlarmsScreen,
        Calendars: CalendarsScreen,
        Commute: CommuteScreen,
        Document: DocumentScreen,
        HomeLocation: HomeLocationScreen,
        Paywall: PaywallScreen,
        Report: ReportScreen,
        SavedPlaceEditor: SavedPlaceEditorScreen,
        SavedPlaces: SavedPlacesScreen,
        Settings: AppSettingsScreen,
        SignIn: SignInScreen,
        SleepCheck: SleepCheckScreen,
      },
    },
  },
});

type RootStack = typeof ROOT_STACK;

/** Gives `useNavigation` its route names and parameters, without an import from this layer. */
declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStack {}
}
