import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { TITLE_BLOCK_INDEX } from '../../articles/blocks';
import {
  type BlockList,
  estimatePosition,
  estimateTop,
  type Insets,
  type PositionStore,
} from './textPositions';

interface ScrollAnchorOptions {
  positionStore: PositionStore;
  insets: Insets;
  /** Null until the list has loaded. */
  width: number | null;
  /** Changes with anything else that changes the height of every block. */
  styleKey: string;
}

const END_TOLERANCE = 64;

/**
 * Scrolls to the position in `positionStore` whenever the layout changes. Returns a scroll handler
 * that stores the new position, or returns false if it was the layout that caused the event.
 */
export function useScrollAnchor(
  listRef: RefObject<BlockList | null>,
  { positionStore, insets, width, styleKey }: ScrollAnchorOptions,
): (event: NativeScrollEvent) => boolean {
  const topInset = insets.top;
  const restorationCountRef = useRef(0);

  useEffect(() => {
    const list = listRef.current;
    const position = positionStore.getState();
    if (!list || width === null || position.blockIndex === TITLE_BLOCK_INDEX) return;
    restorationCountRef.current += 1;
    // The first scroll renders the block, so that the second has its measured height.
    void list
      .scrollToIndex({ index: position.blockIndex, viewOffset: -topInset, animated: false })
      .then(() => {
        restorationCountRef.current -= 1;
        if (listRef.current) {
          list.scrollToOffset({ offset: estimateTop(list, position) - topInset, animated: false });
        }
      });
  }, [listRef, positionStore, styleKey, topInset, width]);

  return ({ contentOffset, contentSize, layoutMeasurement }) => {
    const isResizing = width === null || Math.abs(layoutMeasurement.width - width) > 1;
    if (!listRef.current || isResizing || restorationCountRef.current > 0) return false;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    positionStore.setState({
      ...estimatePosition(listRef.current, contentOffset.y + topInset),
      isAtEnd: distanceToEnd < END_TOLERANCE,
    });
    return true;
  };
}
