import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { Block } from '../../articles/blocks';

/** Keeps the first visible block at the top when `fontSize` changes the height of every block. */
export function useScrollAnchor(
  listRef: RefObject<FlashListRef<Block> | null>,
  fontSize: number,
): Pick<FlashListProps<Block>, 'onViewableItemsChanged'> {
  const anchorIndexRef = useRef(0);

  useEffect(() => {
    const index = anchorIndexRef.current;
    // Scrolling to the first block would hide the header above it.
    if (index > 0) void listRef.current?.scrollToIndex({ index, animated: false });
  }, [fontSize, listRef]);

  return {
    onViewableItemsChanged({ viewableItems }) {
      anchorIndexRef.current = viewableItems[0]?.index ?? 0;
    },
  };
}
