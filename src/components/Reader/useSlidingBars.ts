import { useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useIsScreenReaderEnabled } from '../../hooks/useIsScreenReaderEnabled';
import { APP_BAR_HEIGHT } from './Reader.styles';

interface SlidingBars {
  isHidden: boolean;
  /** Whether any content is under the app bar. */
  isScrolled: boolean;
  handleScroll: (event: NativeScrollEvent) => void;
}

/** The bars ignore a shorter scroll, such as the wobble of a resting finger. */
const MIN_SCROLL_DISTANCE = 24;

/** Hides the bars during a scroll down, and shows them on a scroll up and at either end. */
export function useSlidingBars(mustStayVisible: boolean): SlidingBars {
  // A screen reader cannot reach a bar that is off the screen.
  const isLocked = useIsScreenReaderEnabled() || mustStayVisible;
  const [isHidden, setIsHidden] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  /** Null before the first event, which may be the jump to a stored position. */
  const offsetRef = useRef<number | null>(null);
  if (isLocked && isHidden) setIsHidden(false);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const offset = contentOffset.y;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - offset;
    if (offsetRef.current === null) offsetRef.current = offset;
    const distance = offset - offsetRef.current;
    const hasMoved = Math.abs(distance) >= MIN_SCROLL_DISTANCE;
    if (hasMoved) offsetRef.current = offset;
    setIsScrolled(offset > 0);
    if (Math.min(offset, distanceToEnd) < APP_BAR_HEIGHT) setIsHidden(false);
    else if (hasMoved) setIsHidden(distance > 0 && !isLocked);
  }

  return { isHidden, isScrolled, handleScroll };
}
