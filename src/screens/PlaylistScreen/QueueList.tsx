import { useScrollToTop } from '@react-navigation/native';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { Section } from '../../components/Section';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useQueueEdits } from '../../queries/queueQueries';
import { LAYOUT, SPACING } from '../../theme';
import type { Action } from '../../types';
import { CurrentEntryCard } from './CurrentEntryCard';
import { PlayedEntries } from './PlayedEntries';
import { useStyles } from './PlaylistScreen.styles';
import { UpcomingEntryRow } from './UpcomingEntryRow';

interface QueueListProps {
  entries: QueueEntry[];
  commuteAction: Action;
}

/** The drag gesture activates before the scroll view does, so it is limited to the handles. */
const HANDLE_COLUMN = { right: 0, width: LAYOUT.touchTarget + SPACING.sm };

/** Its identity is stable, so the position that each sentence saves re-renders no other row. */
function renderEntry({ item, getIndex, drag, isActive }: RenderItemParams<QueueEntry>): ReactNode {
  return (
    <UpcomingEntryRow entry={item} getIndex={getIndex} isDragged={isActive} onDragStart={drag} />
  );
}

export function QueueList({ entries, commuteAction }: QueueListProps): ReactNode {
  const styles = useStyles();
  const { moveEntry } = useQueueEdits();
  const listRef = useRef<FlatList<QueueEntry>>(null);
  useScrollToTop(listRef);
  // Shows the dropped order until the query returns new `entries`, so the row does not jump back.
  const [drop, setDrop] = useState<{ entries: QueueEntry[]; upcomingEntries: QueueEntry[] }>();
  const currentEntry = entries.find((entry) => entry.state === 'playing');
  const upcomingEntries =
    drop?.entries === entries
      ? drop.upcomingEntries
      : entries.filter((entry) => entry.state === 'queued');

  function finishDrag({ data, from, to }: DragEndParams<QueueEntry>): void {
    const movedEntry = data[to];
    if (!movedEntry || from === to) return;
    setDrop({ entries, upcomingEntries: data });
    moveEntry(movedEntry, to);
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={upcomingEntries}
      keyExtractor={(entry) => String(entry.id)}
      activationDistance={5}
      dragHitSlop={HANDLE_COLUMN}
      onDragBegin={() => impactAsync().catch(console.error)}
      onPlaceholderIndexChange={() => selectionAsync().catch(console.error)}
      onDragEnd={finishDrag}
      containerStyle={styles.column}
      contentContainerStyle={styles.list}
      renderItem={renderEntry}
      ListHeaderComponent={
        <>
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
        </>
      }
      ListFooterComponent={
        <PlayedEntries entries={entries.filter((entry) => entry.state === 'done')} />
      }
    />
  );
}
