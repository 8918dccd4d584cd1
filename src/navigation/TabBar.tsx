import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ListMusic from 'lucide-react-native/icons/list-music';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Podcast from 'lucide-react-native/icons/podcast';
import Rss from 'lucide-react-native/icons/rss';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MiniPlayer } from '../components/MiniPlayer';
import { TAB_LIST_PROPS } from '../components/Touchable';
import { useIsTablet } from '../hooks/useIsTablet';
import type { TabParams } from '../types';
import { useStyles } from './TabBar.styles';
import { TabButton } from './TabButton';

const TABS: { name: keyof TabParams; icon: LucideIcon }[] = [
  { name: 'Home', icon: Newspaper },
  { name: 'Sources', icon: Rss },
  { name: 'Podcasts', icon: Podcast },
  { name: 'Playlist', icon: ListMusic },
  { name: 'Settings', icon: Settings },
];

/** A bottom bar on a phone and a side rail on a tablet, with the mini player floating next to it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const [barSize, setBarSize] = useState({ width: 0, height: 0 });
  const selectedTab = state.routes[state.index]?.name;
  const playerAreaStyle = isTablet
    ? [
        { start: barSize.width, bottom: insets.bottom },
        selectedTab === 'Home' && styles.listPanePlayerArea,
      ]
    : { bottom: barSize.height };

  /** A press on the selected tab scrolls it to its top and clears its parameters. */
  function selectTab(name: keyof TabParams): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: name !== selectedTab });
  }

  return (
    <>
      <SafeAreaView
        onLayout={({ nativeEvent }) => setBarSize(nativeEvent.layout)}
        {...TAB_LIST_PROPS}
        edges={isTablet ? ['top', 'left'] : ['bottom', 'left', 'right']}
        style={isTablet ? styles.rail : styles.bar}
      >
        {TABS.map(({ name, icon }) => (
          <TabButton
            key={name}
            icon={icon}
            label={name}
            isSelected={name === selectedTab}
            onPress={() => selectTab(name)}
            style={isTablet ? styles.railTab : styles.barTab}
          />
        ))}
      </SafeAreaView>
      <View style={[styles.playerArea, playerAreaStyle]}>
        {/* The Playlist has its own card for the current item. */}
        <MiniPlayer showsCurrentItem={selectedTab !== 'Playlist'} />
      </View>
    </>
  );
}
