import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { ArticleRow } from '../../components/ArticleRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { ScrollColumn } from '../../components/ScrollColumn';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { useArticleSearchQuery } from '../../queries/articleQueries';
import { useAppendArticlesToQueue } from '../../queries/queueQueries';
import { styles } from './SearchScreen.styles';
import { Snippet } from './Snippet';

interface SearchResultsProps {
  query: string;
  openArticleId: number | null;
  onOpen: (articleId: number) => void;
}

const EXCERPT_NOTE = 'Stories you haven’t opened are searched by their excerpt.';
const PAGE_SIZE = 50;

export function SearchResults({ query, openArticleId, onOpen }: SearchResultsProps): ReactNode {
  const navigation = useNavigation();
  const queueArticles = useAppendArticlesToQueue();
  const [paging, setPaging] = useState({ query, limit: PAGE_SIZE });
  const limit = paging.query === query ? paging.limit : PAGE_SIZE;
  const resultsQuery = useArticleSearchQuery(query, limit);
  const hairline = useScrollHairline();

  return (
    <QueryContent query={resultsQuery}>
      {(results) =>
        results.length === 0 ? (
          <ScrollColumn>
            <EmptyState
              icon={SearchX}
              title="No stories found"
              message={`Nothing matches “${query}”. ${EXCERPT_NOTE}`}
            />
          </ScrollColumn>
        ) : (
          <VirtualList
            data={results}
            keyExtractor={(article) => String(article.id)}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            style={hairline.style}
            onScroll={hairline.onScroll}
            ListHeaderComponent={
              <Text variant="metadata" color="onSurfaceVariant" style={styles.note}>
                {EXCERPT_NOTE}
              </Text>
            }
            onEndReached={() =>
              navigation.isFocused() &&
              results.length === limit &&
              setPaging({ query, limit: limit + PAGE_SIZE })
            }
            renderItem={({ item: article }) => {
              const queueAction = {
                label: 'Add to Playlist',
                onPress: () => queueArticles([article.id]),
              };
              return (
                <ArticleRow
                  article={article}
                  isActive={article.id === openArticleId}
                  onPress={() => onOpen(article.id)}
                  onLongPress={queueAction.onPress}
                  screenReaderActions={[queueAction]}
                >
                  <Snippet parts={article.snippetParts} />
                </ArticleRow>
              );
            }}
          />
        )
      }
    </QueryContent>
  );
}
