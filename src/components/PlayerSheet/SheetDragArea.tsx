import { useBottomSheetGestureHandlers } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A view that drags its sheet, as the handle does. */
export function SheetDragArea(props: ViewProps): ReactNode {
  const { handlePanGestureHandler: handler } = useBottomSheetGestureHandlers();
  const gesture = Gesture.Pan()
    .onStart(handler.handleOnStart)
    .onChange(handler.handleOnChange)
    .onEnd(handler.handleOnEnd)
    .onFinalize(handler.handleOnFinalize);
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} />
    </GestureDetector>
  );
}
