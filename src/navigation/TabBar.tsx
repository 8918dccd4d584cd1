import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ListMusic from 'lucide-react-native/icons/list-music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Podcast from 'lucide-react-native/icons/podcast';
import Rss from 'lucide-react-native/icons/rss';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { TabButton } from '../components/TabButton';
import { useIsTablet } from '../hooks/useIsTablet';
import type { TabParams } from './routes';
import { useStyles } from './TabBar.styles';

const TABS: { name: keyof TabParams; icon: LucideIcon }[] = [
  { name: 'Home', icon: Newspaper },
  { name: 'Sources', icon: Rss },
  { name: 'Podcasts', icon: Podcast },
  { name: 'Playlist', icon: ListMusic },
  { name: 'Settings', icon: Settings },
];

/** A bar along the bottom of a phone, and a rail along the side of a tablet. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  return (
    <SafeAreaView
      role="tablist"
      edges={isTablet ? ['top', 'left'] : ['bottom', 'left', 'right']}
      style={isTablet ? styles.rail : styles.bar}
    >
      {TABS.map(({ name, icon }) => (
        <TabButton
          key={name}
          icon={icon}
          label={name}
          isSelected={state.routes[state.index]?.name === name}
          onPress={() => navigation.navigate(name)}
          style={isTablet ? styles.railTab : styles.barTab}
        />
      ))}
    </SafeAreaView>
  );
}
