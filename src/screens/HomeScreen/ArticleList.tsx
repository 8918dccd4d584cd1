import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { QueryContent } from '../../components/QueryContent';
import { RefreshControl } from '../../components/RefreshControl';
import type { ArticleListItem } from '../../database/repositories/articleRepository';
import { useNextPageLoader } from '../../hooks/useNextPageLoader';
import type { ArticleListQuery } from '../../queries/articleQueries';
import { useStyles } from './HomeScreen.styles';
import { ProBanner } from './ProBanner';

interface ArticleListProps {
  query: ArticleListQuery;
  renderArticle: (article: ArticleListItem) => ReactElement;
  emptyState: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function ArticleList({
  query,
  renderArticle,
  emptyState,
  isRefreshing,
  onRefresh,
}: ArticleListProps): ReactNode {
  const styles = useStyles();
  const [isAtTop, setIsAtTop] = useState(true);
  const listRef = useRef<FlashListRef<ArticleListItem>>(null);
  useScrollToTop(listRef);
  const loadNextPage = useNextPageLoader(query);
  const refreshControl = <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />;

  return (
    <QueryContent query={query}>
      {(articles) =>
        articles.length === 0 ? (
          <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.emptyList}>
            {emptyState}
          </ScrollView>
        ) : (
          <FlashList
            ref={listRef}
            data={articles}
            keyExtractor={(article) => String(article.id)}
            renderItem={({ item }) => renderArticle(item)}
            ListHeaderComponent={<ProBanner />}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            refreshControl={refreshControl}
            // New articles push a list that is at its top, and leave a scrolled one where it is.
            maintainVisibleContentPosition={{ disabled: isAtTop }}
            onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= 0)}
            contentContainerStyle={styles.list}
          />
        )
      }
    </QueryContent>
  );
}
