import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type NativeScrollEvent, type ScrollViewProps, View } from 'react-native';
import { VirtualList } from '../../components/VirtualList';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { useIsProUnlocked } from '../../hooks/useIsProUnlocked';
import { useSetting } from '../../hooks/useSetting';
import type { ExcerptedArticle } from '../../library/addListExcerpts';
import { CENTERED_COLUMN } from '../../theme';
import { DayHeading } from './DayHeading';
import { useStyles } from './HomeScreen.styles';
import { type ArticleEntry, type HomeRow, listHomeRows } from './listHomeRows';
import { ProBanner } from './ProBanner';
import { useMarkReadOnScroll } from './useMarkReadOnScroll';

interface ArticleListProps {
  articles: ExcerptedArticle[];
  renderArticle: (entry: ArticleEntry) => ReactElement;
  /** The height of the bar that covers the top of the list. */
  topInset: number;
  refreshControl: ScrollViewProps['refreshControl'];
  onScroll: (offset: number) => void;
  onEndReached: () => void;
}

/** The default is less than two Magazine rows, which a fling outruns. */
const DRAW_DISTANCE = 500;

export function ArticleList({
  articles,
  renderArticle,
  topInset,
  refreshControl,
  onScroll,
  onEndReached,
}: ArticleListProps): ReactNode {
  const styles = useStyles();
  const [layout] = useSetting('homeLayout');
  const hasBanner = !useIsProUnlocked();
  const fitsLead = !useIsLandscapePhone();
  const rows = listHomeRows(articles, { layout, hasBanner, fitsLead });
  const listRef = useRef<FlashListRef<HomeRow>>(null);
  useScrollToTop(listRef);
  const markPassedRead = useMarkReadOnScroll(rows);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // The rebound from an overscroll at the end is not a scroll up.
    onScroll(Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height));
    markPassedRead(Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0));
  }

  function renderRow(row: HomeRow): ReactElement {
    if (row.type === 'spacer') return <View style={{ height: topInset }} />;
    if (row.type === 'banner') return <ProBanner />;
    if (row.type === 'day') return <DayHeading date={row.date} />;
    return renderArticle(row);
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={CENTERED_COLUMN}>{renderRow(item)}</View>}
      drawDistance={DRAW_DISTANCE}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      contentContainerStyle={styles.list}
    />
  );
}
