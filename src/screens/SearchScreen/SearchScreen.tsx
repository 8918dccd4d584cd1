import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { AppBar } from '../../components/AppBar';
import { EmptyState } from '../../components/EmptyState';
import { ReaderSplitView } from '../../components/ReaderSplitView';
import { Screen } from '../../components/Screen';
import { ScrollColumn } from '../../components/ScrollColumn';
import { SearchField } from '../../components/SearchField';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useOpenArticle } from '../../hooks/useOpenArticle';
import { SearchResults } from './SearchResults';

const SEARCH_DELAY_MS = 60;

export function SearchScreen(): ReactNode {
  const [input, setInput] = useState('');
  const query = useDebouncedValue(input.trim(), SEARCH_DELAY_MS);
  const list = { filter: { view: 'all', searchText: query } } as const;
  const { paneArticleId, openArticle } = useOpenArticle(list);

  return (
    <Screen>
      <ReaderSplitView articleId={paneArticleId} list={list} onOpenArticle={openArticle}>
        <AppBar
          title={
            <SearchField label="Search stories" value={input} onChangeText={setInput} autoFocus />
          }
        />
        {query === '' ? (
          <ScrollColumn>
            <EmptyState
              icon={Search}
              title="Search every story"
              message="Headlines and text from all your sources, even when you’re offline."
            />
          </ScrollColumn>
        ) : (
          <SearchResults query={query} openArticleId={paneArticleId} onOpen={openArticle} />
        )}
      </ReaderSplitView>
    </Screen>
  );
}
