import { clamp } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { State } from 'react-native-gesture-handler';
import type { QueueEntry } from '../../database/repositories/queueRepository';
import { useMoveEntry } from '../../queries/queueQueries';
import { type ListValues, useDragRelease } from './useDragRelease';

interface QueueDrag {
  upcomingEntries: QueueEntry[];
  isDragging: boolean;
  setListValues: (values: ListValues) => void;
  /** `startDrag` is the list's `drag` for the row of `entry`. */
  pressHandle: (entry: QueueEntry, startDrag: () => void) => void;
  liftRow: () => void;
  finishDrag: () => void;
}

/**
 * Makes every drag of a `DraggableFlatList` a move. By itself the list cancels a drag when its rows
 * change, and loses one that ends before it has rendered the lifted row.
 */
export function useQueueDrag(entries: QueueEntry[], rowHeight: number): QueueDrag {
  const moveEntry = useMoveEntry();
  const listValues = useRef<ListValues>(null);
  const releasedOffset = useRef(0);
  const pressedEntry = useRef<QueueEntry>(null);
  const [heldEntries, setHeldEntries] = useState<QueueEntry[] | null>(null);
  // Shows the dropped order until the query returns new `entries`, so the row does not jump back.
  const [drop, setDrop] = useState<{ entries: QueueEntry[]; upcomingEntries: QueueEntry[] }>();

  const queuedEntries = entries.filter((entry) => entry.state === 'queued');
  const upcomingEntries =
    heldEntries ?? (drop?.entries === entries ? drop.upcomingEntries : queuedEntries);

  const setListValues = (values: ListValues): void => {
    listValues.current = values;
  };

  const pressHandle = (entry: QueueEntry, startDrag: () => void): void => {
    const { disabled, panGestureState } = listValues.current ?? {};
    if (disabled?.get()) return;
    pressedEntry.current = entry;
    releasedOffset.current = 0;
    // On a busy JavaScript thread the press can arrive after the gesture has ended.
    if (panGestureState?.get() !== State.END) startDrag();
  };

  function dropRow(indexOffset: number): void {
    const entry = pressedEntry.current;
    pressedEntry.current = null;
    setHeldEntries(null);
    if (!entry || indexOffset === 0) return;
    const movedEntries = moveByOffset(upcomingEntries, entry, indexOffset).filter(({ id }) =>
      queuedEntries.some((queuedEntry) => queuedEntry.id === id),
    );
    setDrop({ entries, upcomingEntries: movedEntries });
    moveEntry(entry, movedEntries.indexOf(entry));
  }

  useDragRelease(listValues, ({ shownOffset, draggedDistance }) => {
    if (shownOffset === 0) dropRow(Math.round(draggedDistance / rowHeight));
    else releasedOffset.current = shownOffset;
  });

  const finishDrag = (): void => dropRow(releasedOffset.current);
  const liftRow = (): void => setHeldEntries(upcomingEntries);
  const isDragging = heldEntries !== null;
  return { upcomingEntries, isDragging, setListValues, pressHandle, liftRow, finishDrag };
}

function moveByOffset(entries: QueueEntry[], entry: QueueEntry, indexOffset: number): QueueEntry[] {
  const fromIndex = entries.findIndex(({ id }) => id === entry.id);
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  otherEntries.splice(clamp(fromIndex + indexOffset, 0, otherEntries.length), 0, entry);
  return otherEntries;
}
