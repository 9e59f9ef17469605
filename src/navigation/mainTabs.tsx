import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { COMMON_TEXT } from '~/locale/common';
import { ButlerScreen } from '~/screens/ButlerScreen';
import { HomeScreen } from '~/screens/HomeScreen';
import { ReportsScreen } from '~/screens/ReportsScreen';
import { ScheduleScreen } from '~/screens/ScheduleScreen';
import { SoundsScreen } from '~/screens/SoundsScreen';
import { MainTabBar } from './MainTabBar';

export const MAIN_TABS = createBottomTabNavigator({
  tabBar: (props) => <MainTabBar {...props} />,
  screenOptions: { headerShown: false, title: COMMON_TEXT.appName },
  screens: {
    Home: HomeScreen,
    Reports: ReportsScreen,
    Schedule: ScheduleScreen,
    Butler: ButlerScreen,
    Sounds: SoundsScreen,
  },
});
