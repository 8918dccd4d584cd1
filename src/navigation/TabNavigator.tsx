import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useIsTablet } from '../hooks/useIsTablet';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { HomeScreen } from '../screens/HomeScreen';
import { PlaylistScreen } from '../screens/PlaylistScreen';
import { PodcastsScreen } from '../screens/PodcastsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import type { TabParams } from '../types';
import { TabBar } from './TabBar';
import { TabThemeProvider } from './TabThemeProvider';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const isTablet = useIsTablet();
  useNotificationTaps();
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabThemeProvider>{children}</TabThemeProvider>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Sources" component={SourcesScreen} />
      <Tab.Screen name="Podcasts" component={PodcastsScreen} />
      <Tab.Screen name="Playlist" component={PlaylistScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
