import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useCoachedTeamCaches } from '../hooks/coach/useCoachedTeamCaches';
import { CourtStatsScreen } from '../screens/CourtStatsScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TeamsScreen } from '../screens/TeamsScreen';
import { ROUTES } from './routes';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tab = createBottomTabNavigator();

const TABS = [
  {
    name: ROUTES.homeTab,
    title: 'Home',
    icon: 'home-variant-outline',
    firstRouteName: ROUTES.home,
    firstScreen: HomeScreen,
  },
  {
    name: ROUTES.statsTab,
    title: 'Stats',
    icon: 'chart-box-outline',
    firstRouteName: ROUTES.courtStats,
    firstScreen: CourtStatsScreen,
  },
  {
    name: ROUTES.historyTab,
    title: 'History',
    icon: 'history',
    firstRouteName: ROUTES.history,
    firstScreen: HistoryScreen,
  },
  {
    name: ROUTES.teamsTab,
    title: 'Teams',
    icon: 'account-group-outline',
    firstRouteName: ROUTES.teams,
    firstScreen: TeamsScreen,
  },
  {
    name: ROUTES.settingsTab,
    title: 'Settings',
    icon: 'cog-outline',
    firstRouteName: ROUTES.settings,
    firstScreen: SettingsScreen,
  },
];

export function TabNavigator() {
  useCoachedTeamCaches();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, icon, firstRouteName, firstScreen }) => (
        <Tab.Screen key={name} name={name} options={{ title, icon }}>
          {() => <TabStack firstRouteName={firstRouteName} firstScreen={firstScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
