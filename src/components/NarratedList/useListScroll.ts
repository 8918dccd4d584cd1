import type { FlashListProps } from '@shopify/flash-list';
import { type RefObject, use, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { Block, TextRange } from '../../articles/blocks';
import { ReadingStyleContext } from '../../theme';
import {
  type BlockList,
  createPositionStore,
  type Insets,
  type PositionStore,
  START_POSITION,
} from './textPositions';
import { type Direction, useFollowScroll } from './useFollowScroll';
import { useScrollAnchor } from './useScrollAnchor';

interface ListScrollOptions {
  spokenRange: TextRange | null;
  fontSize: number;
  positionStore: PositionStore | undefined;
  insets: Insets;
  onScroll: ((event: NativeScrollEvent) => void) | undefined;
}

interface ListScroll {
  listProps: Partial<FlashListProps<Block>> & { ref: RefObject<BlockList | null> };
  offscreenDirection: Direction | null;
  resumeFollowing: () => void;
}

/** Combines the two things that scroll the list: the voice, and the reading position. */
export function useListScroll({
  spokenRange,
  fontSize,
  insets,
  onScroll,
  ...options
}: ListScrollOptions): ListScroll {
  const listRef = useRef<BlockList>(null);
  const [positionStore] = useState(() => options.positionStore ?? createPositionStore());
  const [isLoaded, setIsLoaded] = useState(false);
  const [width, setWidth] = useState<number | null>(null);
  const styleKey = JSON.stringify([fontSize, use(ReadingStyleContext)]);
  const storePosition = useScrollAnchor(listRef, {
    positionStore,
    insets,
    width: isLoaded ? width : null,
    styleKey,
  });
  const { dragHandlers, handleScroll, ...following } = useFollowScroll(listRef, {
    spokenRange,
    isLoaded,
    positionStore,
    insets,
  });

  return {
    ...following,
    listProps: {
      ...dragHandlers,
      ref: listRef,
      onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
      onLoad() {
        // The voice is ahead of the reading position, so the list opens at the spoken sentence.
        if (spokenRange && !following.offscreenDirection) positionStore.setState(START_POSITION);
        setIsLoaded(true);
      },
      onScroll({ nativeEvent }) {
        handleScroll(nativeEvent.contentOffset.y);
        if (storePosition(nativeEvent)) onScroll?.(nativeEvent);
      },
    },
  };
}
