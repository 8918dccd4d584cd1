import { useScrollToTop } from '@react-navigation/native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { Section } from '../../components/Section';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useScrollHairline } from '../../hooks/useScrollHairline';
import { LAYOUT, SPACING } from '../../theme';
import type { Action } from '../../types';
import { CurrentEntryCard } from './CurrentEntryCard';
import { PlayedEntries } from './PlayedEntries';
import { useStyles } from './PlaylistScreen.styles';
import { useRowHeight } from './rowLayout';
import { UpcomingEntryRow } from './UpcomingEntryRow';
import { useQueueDrag } from './useQueueDrag';

interface QueueListProps {
  entries: QueueEntry[];
  commuteAction: Action;
}

/** The drag gesture activates before the scroll view does, so it is limited to the handles. */
const HANDLE_COLUMN = { right: 0, width: LAYOUT.touchTarget + SPACING.sm };
/** The scroll view's gesture handler would cancel a drag whose first move exceeds the touch slop. */
const SCROLL_HANDLER_PROPS = { enabled: false };
/** In viewport heights. */
const WINDOW_SIZES = {
  // The visible rows and the next one, to which a screen reader can move.
  initial: 1.25,
  scrolled: 3,
  // A dragged row must stay mounted while the list scrolls away from its index.
  dragging: 21,
};

export function QueueList({ entries, commuteAction }: QueueListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlatList<QueueEntry>>(null);
  useScrollToTop(listRef);
  const hairline = useScrollHairline();
  const rowHeight = useRowHeight();
  const headerHeight = useRef(0);
  const [idleWindowSize, setIdleWindowSize] = useState(WINDOW_SIZES.initial);
  const { upcomingEntries, isDragging, setListValues, pressHandle, liftRow, finishDrag } =
    useQueueDrag(entries, rowHeight);
  const currentEntry = entries.find((entry) => entry.state === 'playing');

  const renderEntry = ({
    item,
    getIndex,
    drag,
    isActive,
  }: RenderItemParams<QueueEntry>): ReactNode => (
    <UpcomingEntryRow
      entry={item}
      getIndex={getIndex}
      isDragged={isActive}
      onDragStart={() => pressHandle(item, drag)}
    />
  );

  function handleScroll(offset: number): void {
    hairline.setOffset(offset);
    if (offset > 0) setIdleWindowSize(WINDOW_SIZES.scrolled);
  }

  function measureHeader({ nativeEvent }: LayoutChangeEvent): void {
    headerHeight.current = nativeEvent.layout.height;
  }

  function beginDrag(): void {
    liftRow();
    impactAsync().catch(console.error);
  }

  return (
    <DraggableFlatList
      {...SCROLL_HANDLER_PROPS}
      ref={listRef}
      data={upcomingEntries}
      keyExtractor={(entry) => String(entry.id)}
      windowSize={isDragging ? WINDOW_SIZES.dragging : idleWindowSize}
      getItemLayout={(_entries, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight.current + index * rowHeight,
      })}
      activationDistance={5}
      dragHitSlop={HANDLE_COLUMN}
      onAnimValInit={setListValues}
      onDragBegin={beginDrag}
      onPlaceholderIndexChange={() => selectionAsync().catch(console.error)}
      onDragEnd={finishDrag}
      onScrollOffsetChange={handleScroll}
      containerStyle={[styles.column, hairline.style]}
      contentContainerStyle={styles.list}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View onLayout={measureHeader}>
          {currentEntry && <CurrentEntryCard entry={currentEntry} />}
          <View style={styles.sectionHeader}>
            <Section
              title="Up next"
              action={commuteAction}
              note={
                upcomingEntries.length === 0
                  ? 'Press and hold a story on Home to add it.'
                  : undefined
              }
            />
          </View>
        </View>
      }
      ListFooterComponent={
        <PlayedEntries entries={entries.filter((entry) => entry.state === 'done')} />
      }
    />
  );
}
