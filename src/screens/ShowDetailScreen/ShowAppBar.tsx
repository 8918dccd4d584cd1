import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import type { Show } from '../../database/repositories/showRepository';
import { useBackButton } from '../../hooks/useBackButton';
import { ShowActions } from './ShowActions';

interface ShowAppBarProps {
  /** Without it, the bar has only its back button. */
  show: Show | null | undefined;
  tint: string | undefined;
  /** Null while the search is closed. */
  searchText: string | null;
  onChangeSearchText: (text: string | null) => void;
}

export function ShowAppBar({
  show,
  tint,
  searchText,
  onChangeSearchText,
}: ShowAppBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    // The negative margin extends the tint under the status bar.
    <View style={{ marginTop: -top, paddingTop: top, backgroundColor: tint }}>
      {searchText === null ? (
        <AppBar>
          {show && show.episodeCount > 0 && (
            <IconButton
              icon={Search}
              label="Search episodes"
              onPress={() => onChangeSearchText('')}
            />
          )}
          {show && <ShowActions show={show} />}
        </AppBar>
      ) : (
        <SearchBar
          text={searchText}
          onChangeText={onChangeSearchText}
          onClose={() => onChangeSearchText(null)}
        />
      )}
    </View>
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
