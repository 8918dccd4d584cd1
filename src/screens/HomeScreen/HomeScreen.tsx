import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryContent } from '../../components/QueryContent';
import { ReaderSplitView } from '../../components/ReaderSplitView';
import { RefreshControl } from '../../components/RefreshControl';
import { Screen } from '../../components/Screen';
import type { ArticleFilter } from '../../database/repositories/articleRepository';
import { useLibraryRefresh } from '../../hooks/useLibraryRefresh';
import { useMultiSelection } from '../../hooks/useMultiSelection';
import { useNextPageLoader } from '../../hooks/useNextPageLoader';
import { useOpenArticle } from '../../hooks/useOpenArticle';
import { useSetting } from '../../hooks/useSetting';
import { useArticleListQuery, useIsLibraryEmpty } from '../../queries/articleQueries';
import { LAYOUT } from '../../theme';
import { ArticleList } from './ArticleList';
import { ArticleSelectionBar } from './ArticleSelectionBar';
import { ChipBar } from './ChipBar';
import { FilterChips } from './FilterChips';
import { HomeArticleRow } from './HomeArticleRow';
import { HomeBanners } from './HomeBanners';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeHeader } from './HomeHeader';
import { useStyles } from './HomeScreen.styles';
import type { ArticleEntry } from './listHomeRows';
import { RefreshProgress } from './RefreshProgress';
import { useCollapsingHeader } from './useCollapsingHeader';
import { useHomeFilter } from './useHomeFilter';

export function HomeScreen(): ReactNode {
  const styles = useStyles();
  const [filter, setFilter] = useHomeFilter();
  const [loadedAt, setLoadedAt] = useState(() => new Date());
  /** Removes from the Unread view the articles that were read since the last reload. */
  const reloadList = (): void => setLoadedAt(new Date());
  const listQuery = useArticleListQuery(filter, loadedAt);
  const isLibraryEmpty = useIsLibraryEmpty();
  const selection = useMultiSelection();
  const list = { filter, readSinceMs: loadedAt.getTime() };
  const { paneArticleId, openArticle } = useOpenArticle(list);
  const { isRefreshing, refreshLibrary } = useLibraryRefresh(reloadList);
  const loadNextPage = useNextPageLoader(listQuery);
  const hasArticles = Boolean(listQuery.data?.length);

  const [layout] = useSetting('homeLayout');
  const filterKey = JSON.stringify(filter);
  const listKey = [filterKey, layout, hasArticles].join();
  const [headerState, handleScroll] = useCollapsingHeader(listKey);
  const [chipBarHeight, setChipBarHeight] = useState(LAYOUT.touchTarget);
  const topInset = isLibraryEmpty ? 0 : chipBarHeight;
  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshLibrary}
      progressViewOffset={topInset}
    />
  );

  // Other screens change the filter too, so `changeFilter` cannot end the selection.
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    selection.endSelection();
  }

  function changeFilter(nextFilter: ArticleFilter): void {
    setFilter(nextFilter);
    reloadList();
  }

  function renderArticle({ article, type }: ArticleEntry): ReactElement {
    return (
      <HomeArticleRow
        article={article}
        variant={type}
        isOpen={article.id === paneArticleId}
        selection={selection}
        onOpen={openArticle}
      />
    );
  }

  return (
    <Screen>
      <ReaderSplitView articleId={paneArticleId} list={list} onOpenArticle={openArticle}>
        {selection.selectedIds ? (
          <ArticleSelectionBar
            articleIds={selection.selectedIds}
            onClose={selection.endSelection}
          />
        ) : (
          <HomeHeader
            filter={filter}
            hasArticles={hasArticles}
            isCollapsed={headerState === 'collapsed'}
            onRefresh={refreshLibrary}
            onImported={openArticle}
            onMarkedAllRead={reloadList}
            onSelect={selection.startSelection}
          />
        )}
        <HomeBanners onRetry={refreshLibrary} />
        <View style={styles.body}>
          {!isLibraryEmpty && (
            <ChipBar
              headerState={headerState}
              height={chipBarHeight}
              onHeightChange={setChipBarHeight}
            >
              <FilterChips
                filter={filter}
                hasListFailed={listQuery.isError}
                onChange={changeFilter}
              />
            </ChipBar>
          )}
          <RefreshProgress />
          <QueryContent
            query={listQuery}
            skeleton={
              <View style={{ paddingTop: topInset }}>
                <ListSkeleton />
              </View>
            }
          >
            {(articles) =>
              articles.length === 0 ? (
                <ScrollView
                  refreshControl={refreshControl}
                  contentContainerStyle={[styles.emptyList, { paddingTop: topInset }]}
                >
                  <HomeEmptyState filter={filter} onChangeFilter={changeFilter} />
                </ScrollView>
              ) : (
                <ArticleList
                  key={listKey}
                  articles={articles}
                  topInset={topInset}
                  refreshControl={refreshControl}
                  renderArticle={renderArticle}
                  onScroll={handleScroll}
                  onEndReached={loadNextPage}
                />
              )
            }
          </QueryContent>
        </View>
      </ReaderSplitView>
    </Screen>
  );
}
