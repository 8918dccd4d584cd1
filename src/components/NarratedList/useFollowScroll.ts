import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Block, TextRange } from '../../articles/blocks';

type BlockList = FlashListRef<Block>;
export type Direction = 'up' | 'down';

interface FollowScroll {
  listRef: RefObject<BlockList | null>;
  listHandlers: Pick<ScrollViewProps, 'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag'> & {
    onLoad: () => void;
  };
  /** Where the spoken sentence is, once the user has scrolled it out of view. */
  offscreenDirection: Direction | null;
  resumeFollowing: () => void;
}

// Positions of the sentence's first line, as fractions of the viewport's height.
const TARGET_POSITION = 0.25;
const MIN_POSITION = 0.05;
const MAX_POSITION = 0.65;

/** Nested text has no layout, so the line is estimated from the sentence's offset in its block. */
function estimateSentenceTop(list: BlockList, { blockIndex, startOffset }: TextRange): number {
  const block = list.props.data?.[blockIndex];
  const layout = list.getLayout(blockIndex);
  if (block?.type !== 'text' || !layout) return 0;
  return list.getFirstItemOffset() + layout.y + (layout.height * startOffset) / block.text.length;
}

async function scrollToSentence(
  list: BlockList,
  range: TextRange,
  animated: boolean,
): Promise<void> {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  // A distant block has only an estimated layout until `scrollToIndex` has rendered it.
  if (range.blockIndex < startIndex - 2 || range.blockIndex > endIndex + 2) {
    await list.scrollToIndex({ index: range.blockIndex, viewPosition: TARGET_POSITION, animated });
  }
  const offset = estimateSentenceTop(list, range) - list.getWindowSize().height * TARGET_POSITION;
  list.scrollToOffset({ offset: Math.max(0, offset), animated });
}

/** Keeps `spokenRange` in view until the user scrolls away from it. */
export function useFollowScroll(spokenRange: TextRange | null): FollowScroll {
  const listRef = useRef<BlockList>(null);
  const scrollRef = useRef({ offset: 0, isDragging: false, isAutomatic: false });
  const [isLoaded, setIsLoaded] = useState(false);
  const [offscreenDirection, setOffscreenDirection] = useState<Direction | null>(null);
  const isMotionReduced = useReducedMotion();
  if (!spokenRange && offscreenDirection) setOffscreenDirection(null);

  /** From 0 at the top of the viewport to 1 at its bottom. */
  function getSentencePosition(): number {
    const list = listRef.current;
    if (!list || !spokenRange) return TARGET_POSITION;
    return (
      (estimateSentenceTop(list, spokenRange) - scrollRef.current.offset) /
      list.getWindowSize().height
    );
  }

  function revealSentence(): void {
    if (!listRef.current || !spokenRange) return;
    scrollRef.current.isAutomatic = true;
    void scrollToSentence(listRef.current, spokenRange, !isMotionReduced).finally(() => {
      scrollRef.current.isAutomatic = false;
    });
  }

  function handleScroll(offset: number): void {
    const distance = offset - scrollRef.current.offset;
    scrollRef.current.offset = offset;
    if (!isLoaded || scrollRef.current.isAutomatic) return;
    // Automatic scrolling always moves towards the spoken sentence, so a scroll away from it comes
    // from the user.
    const position = getSentencePosition();
    if (position < -MIN_POSITION && distance > 0) setOffscreenDirection('up');
    else if (position > 1 && distance < 0) setOffscreenDirection('down');
    else if (position >= 0 && position <= 1) setOffscreenDirection(null);
  }

  const followSentence = useEffectEvent(() => {
    const position = getSentencePosition();
    const isFollowing = offscreenDirection === null && !scrollRef.current.isDragging;
    if (isFollowing && (position < MIN_POSITION || position > MAX_POSITION)) revealSentence();
  });

  useEffect(() => {
    if (isLoaded) followSentence();
  }, [spokenRange, isLoaded]);

  return {
    listRef,
    offscreenDirection,
    resumeFollowing() {
      setOffscreenDirection(null);
      revealSentence();
    },
    listHandlers: {
      onLoad: () => setIsLoaded(true),
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y),
      onScrollBeginDrag: () => (scrollRef.current.isDragging = true),
      onScrollEndDrag: () => (scrollRef.current.isDragging = false),
    },
  };
}
