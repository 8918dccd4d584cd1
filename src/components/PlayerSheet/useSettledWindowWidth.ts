import { useWindowDimensions } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

/** The sheet animates to its size after a rotation, and a scroll during that misses its target. */
const RESIZE_DURATION_MS = 500;

/** As a list's key, it remounts the list after a rotation, which scrolls to the spoken sentence. */
export function useSettledWindowWidth(): number {
  return useDebouncedValue(useWindowDimensions().width, RESIZE_DURATION_MS);
}
