import { type ReactNode, useState } from 'react';
import { ReaderSplitView } from '../../components/ReaderSplitView';
import { Screen } from '../../components/Screen';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { useOpenArticle } from '../../hooks/useOpenArticle';
import { useArticleListQuery, useIsLibraryEmpty } from '../../queries/articleQueries';
import { ArticleList } from './ArticleList';
import { ArticleSelectionBar } from './ArticleSelectionBar';
import { FilterChips } from './FilterChips';
import { HomeArticleRow } from './HomeArticleRow';
import { HomeBanners } from './HomeBanners';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';
import { useHomeFilter } from './useHomeFilter';

export function HomeScreen(): ReactNode {
  const [filter, setFilter] = useHomeFilter();
  const [loadedAt, setLoadedAt] = useState(() => new Date());
  const listQuery = useArticleListQuery(filter, loadedAt);
  const isLibraryEmpty = useIsLibraryEmpty();
  const selection = useMultiSelection();
  const { paneArticleId, openArticle } = useOpenArticle();
  const { isRefreshing, refreshLibrary } = useLibraryRefresh(reloadList);

  /** Removes from the Unread view the articles that were read since the last reload. */
  function reloadList(): void {
    setLoadedAt(new Date());
  }

  function changeFilter(nextFilter: ArticleFilter): void {
    setFilter(nextFilter);
    reloadList();
  }

  return (
    <Screen>
      <ReaderSplitView articleId={paneArticleId} onOpenArticle={openArticle}>
        {selection.selectedIds ? (
          <ArticleSelectionBar
            articleIds={selection.selectedIds}
            onClose={selection.endSelection}
          />
        ) : (
          <HomeHeader
            filter={filter}
            hasArticles={Boolean(listQuery.data?.length)}
            onRefresh={refreshLibrary}
            onImported={openArticle}
            onMarkedAllRead={reloadList}
            onSelect={selection.startSelection}
          />
        )}
        <HomeBanners onRetry={refreshLibrary} />
        {!isLibraryEmpty && <FilterChips filter={filter} onChange={changeFilter} />}
        <ArticleList
          key={JSON.stringify(filter)}
          query={listQuery}
          isRefreshing={isRefreshing}
          onRefresh={refreshLibrary}
          emptyState={<HomeEmptyState filter={filter} onChangeFilter={changeFilter} />}
          renderArticle={(article) => (
            <HomeArticleRow
              article={article}
              isOpen={article.id === paneArticleId}
              selection={selection}
              onOpen={openArticle}
            />
          )}
        />
      </ReaderSplitView>
    </Screen>
  );
}
