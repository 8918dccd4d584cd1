import { useRef, useState } from 'react';

/** `expanded` is at the top of the list, and `revealed` is after a scroll up elsewhere. */
export type HeaderState = 'expanded' | 'collapsed' | 'revealed';

/** The distance that the list must travel in one direction to collapse or reveal the header. */
const SCROLL_THRESHOLD = 48;

/** Returns the header's state and the handler of the list's offset. A new `listKey` resets it. */
export function useCollapsingHeader(listKey: string): [HeaderState, (offset: number) => void] {
  const [state, setState] = useState<HeaderState>('expanded');
  const [previousListKey, setPreviousListKey] = useState(listKey);
  const referenceOffset = useRef(0);

  if (listKey !== previousListKey) {
    setPreviousListKey(listKey);
    setState('expanded');
  }

  function handleScroll(offset: number): void {
    const distance = offset - referenceOffset.current;
    if (offset < SCROLL_THRESHOLD) {
      referenceOffset.current = 0;
      setState(offset > 0 ? 'revealed' : 'expanded');
    } else if (Math.abs(distance) >= SCROLL_THRESHOLD) {
      referenceOffset.current = offset;
      setState(distance > 0 ? 'collapsed' : 'revealed');
    }
  }

  return [state, handleScroll];
}
