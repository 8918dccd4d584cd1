import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';
import { useColors } from '../theme';

interface ScrollHairline extends Pick<ScrollViewProps, 'onScroll'> {
  style: ViewStyle;
  /** Replaces `onScroll` for a list that reports only its offset. */
  setOffset: (offset: number) => void;
}

/** Draws a line between a scroll view and the bar above it while its content is scrolled. */
export function useScrollHairline(): ScrollHairline {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  const setOffset = (offset: number): void => setIsScrolled(offset > 0);
  return {
    style: { borderTopWidth: 1, borderColor: isScrolled ? colors.outline : 'transparent' },
    onScroll: ({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y),
    setOffset,
  };
}
