import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppBar } from '../../components/AppBar';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SegmentedControl } from '../../components/SegmentedControl';
import { VisibilityContext } from '../../queries/visibilityContext';
import type { ScreenProps } from '../../types';
import { styles } from './AddSourceScreen.styles';
import { ChannelTab } from './ChannelTab';
import { OpmlTab } from './OpmlTab';
import { SearchTab } from './SearchTab';
import { TopicPicker } from './TopicPicker';
import { UrlTab } from './UrlTab';

const TABS = [
  { value: 'search', label: 'Search', Content: SearchTab },
  { value: 'url', label: 'URL', Content: UrlTab },
  { value: 'opml', label: 'OPML', Content: OpmlTab },
  { value: 'channel', label: 'Channel or topic', Content: ChannelTab },
] as const;

export function AddSourceScreen({ navigation, route }: ScreenProps<'AddSource'>): ReactNode {
  const selectedTab = route.params?.tab ?? 'search';

  function selectTab(tab: typeof selectedTab): void {
    Keyboard.dismiss();
    navigation.setParams({ tab });
  }

  return (
    <Screen>
      <AppBar title="Add source" />
      <View style={styles.tabBar}>
        <SegmentedControl segments={TABS} value={selectedTab} onChange={selectTab} />
      </View>
      {/* Every tab stays mounted, so that typed text and a running import survive a switch. */}
      {TABS.map(({ value, Content }) => (
        <View key={value} style={value === selectedTab ? styles.selectedTab : styles.hiddenTab}>
          <VisibilityContext value={value === selectedTab}>
            {value === 'search' && route.params?.showsTopics ? (
              <TopicPicker />
            ) : (
              <ScrollColumn>
                <Content />
              </ScrollColumn>
            )}
          </VisibilityContext>
        </View>
      ))}
    </Screen>
  );
}
