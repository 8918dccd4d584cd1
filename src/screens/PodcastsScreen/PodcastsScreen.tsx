import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { RefreshControl } from '../../components/RefreshControl';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { EpisodeSections } from './EpisodeSections';
import { PopularSection } from './PopularSection';
import { SearchResults } from './SearchResults';
import { ShowCarousel } from './ShowCarousel';

const SEARCH_DELAY_MS = 300;

export function PodcastsScreen(): ReactNode {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const { isRefreshing, refreshLibrary } = useLibraryRefresh();

  return (
    <Screen>
      <TabHeader title="Podcasts">
        <IconButton
          icon={Plus}
          label="Add podcast by URL"
          onPress={() => navigation.navigate('AddSource', { tab: 'url' })}
        />
      </TabHeader>
      <ScrollColumn
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshLibrary} />}
      >
        <SearchField label="Search podcasts" value={text} onChangeText={setText} />
        {query === '' ? (
          <>
            <ShowCarousel />
            <EpisodeSections />
            <PopularSection />
          </>
        ) : (
          <SearchResults query={query} />
        )}
      </ScrollColumn>
    </Screen>
  );
}
