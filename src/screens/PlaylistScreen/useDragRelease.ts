import { type RefObject, useEffect, useEffectEvent } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import { State } from 'react-native-gesture-handler';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

export type ListValues = Parameters<
  NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>
>[0];

/** Both are negative upwards. */
interface DragRelease {
  /** How many rows the list has shown the row to move. */
  shownOffset: number;
  /** How far the finger has moved, in dp. */
  draggedDistance: number;
}

const LISTENER_ID = 1;

/**
 * Calls `onRelease` when a drag of the list ends, even if it lifted no row. The list sets
 * `listValues` in its mount effect, which runs before this hook's.
 */
export function useDragRelease(
  listValues: RefObject<ListValues | null>,
  onRelease: (release: DragRelease) => void,
): void {
  const handleRelease = useEffectEvent(onRelease);

  useEffect(() => {
    if (!listValues.current) return;
    const { activeIndexAnim, panGestureState, spacerIndexAnim, touchTranslate } =
      listValues.current;
    const reportRelease = (release: DragRelease): void => handleRelease(release);
    // `useAnimatedReaction` would run after the list's drop animation has changed `touchTranslate`.
    scheduleOnUI(() => {
      panGestureState.addListener(LISTENER_ID, (state) => {
        if (state !== State.END) return;
        scheduleOnRN(reportRelease, {
          shownOffset: spacerIndexAnim.get() - activeIndexAnim.get(),
          draggedDistance: touchTranslate.get(),
        });
      });
    });
    return () => scheduleOnUI(() => panGestureState.removeListener(LISTENER_ID));
  }, [listValues]);
}
