import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TextRange } from '../../articles/blocks';
import {
  type BlockList,
  estimateTop,
  getRangePosition,
  type Insets,
  type PositionStore,
  scrollToPosition,
} from './textPositions';

export type Direction = 'up' | 'down';

interface FollowScroll {
  dragHandlers: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;
  handleScroll: (offset: number) => void;
  /** Where the spoken sentence is, once the user has scrolled it out of view. */
  offscreenDirection: Direction | null;
  resumeFollowing: () => void;
}

// Positions of the sentence's first line, as fractions of the viewport's height.
const TARGET_POSITION = 0.25;
const MIN_POSITION = 0.05;
const MAX_POSITION = 0.65;

interface FollowOptions {
  spokenRange: TextRange | null;
  isLoaded: boolean;
  positionStore: PositionStore;
  insets: Insets;
}

/** Keeps `spokenRange` in view until the user scrolls away from it. */
export function useFollowScroll(
  listRef: RefObject<BlockList | null>,
  { spokenRange, isLoaded, positionStore, insets }: FollowOptions,
): FollowScroll {
  const scrollRef = useRef({ offset: 0, isDragging: false, isAutomatic: false });
  // A user who has read past the spoken sentence resumes at the reading position.
  const [offscreenDirection, setOffscreenDirection] = useState<Direction | null>(() =>
    spokenRange && positionStore.getState().blockIndex > spokenRange.blockIndex ? 'up' : null,
  );
  const isMotionReduced = useReducedMotion();
  if (!spokenRange && offscreenDirection) setOffscreenDirection(null);

  function getViewportHeight(list: BlockList): number {
    return list.getWindowSize().height - insets.top - insets.bottom;
  }

  /** From 0 at the top of the viewport to 1 at its bottom. */
  function getSentencePosition(): number {
    const list = listRef.current;
    if (!list || !spokenRange) return TARGET_POSITION;
    return (
      (estimateTop(list, getRangePosition(list, spokenRange)) -
        insets.top -
        scrollRef.current.offset) /
      getViewportHeight(list)
    );
  }

  function revealSentence(): void {
    if (!listRef.current || !spokenRange) return;
    scrollRef.current.isAutomatic = true;
    const margin = insets.top + getViewportHeight(listRef.current) * TARGET_POSITION;
    void scrollToPosition(listRef.current, getRangePosition(listRef.current, spokenRange), {
      margin,
      animated: !isMotionReduced,
    }).finally(() => {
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
    handleScroll,
    offscreenDirection,
    resumeFollowing() {
      setOffscreenDirection(null);
      revealSentence();
    },
    dragHandlers: {
      onScrollBeginDrag: () => (scrollRef.current.isDragging = true),
      onScrollEndDrag: () => (scrollRef.current.isDragging = false),
    },
  };
}
