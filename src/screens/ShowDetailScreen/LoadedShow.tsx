import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '../../components/AppBar';
import { useCoverColor } from '../../components/Artwork';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import type { Show } from '../../database/repositories/showRepository';
import { useBackButton } from '../../hooks/useBackButton';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getPageTint, useColors } from '../../theme';
import { EpisodeList } from './EpisodeList';
import { ShowActions } from './ShowActions';
import { useStyles } from './ShowDetailScreen.styles';
import { ShowHeader } from './ShowHeader';

const SEARCH_DELAY_MS = 200;

export function LoadedShow({ show }: { show: Show }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tint = getPageTint(useCoverColor(show.title, show.imageUrl), useColors());
  const [searchText, setSearchText] = useState<string | null>(null);
  const debouncedText = useDebouncedValue(searchText ?? '', SEARCH_DELAY_MS);

  return (
    <>
      <View
        style={[styles.statusBar, { top: -insets.top, height: insets.top, backgroundColor: tint }]}
      />
      <View style={{ backgroundColor: tint }}>
        {searchText === null ? (
          <AppBar>
            {show.episodeCount > 0 && (
              <IconButton icon={Search} label="Search episodes" onPress={() => setSearchText('')} />
            )}
            <ShowActions show={show} />
          </AppBar>
        ) : (
          <SearchBar
            text={searchText}
            onChangeText={setSearchText}
            onClose={() => setSearchText(null)}
          />
        )}
      </View>
      <EpisodeList
        show={show}
        searchText={searchText === null ? '' : debouncedText.trim()}
        header={searchText === null && <ShowHeader show={show} tint={tint} />}
      />
    </>
  );
}

interface SearchBarProps {
  text: string;
  onChangeText: (text: string) => void;
  onClose: () => void;
}

function SearchBar({ text, onChangeText, onClose }: SearchBarProps): ReactNode {
  useBackButton(onClose);
  return (
    <AppBar
      leading={<IconButton icon={X} label="Close search" onPress={onClose} />}
      title={
        <SearchField label="Search episodes" value={text} onChangeText={onChangeText} autoFocus />
      }
    />
  );
}
