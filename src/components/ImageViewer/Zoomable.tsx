import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { styles } from './ImageViewer.styles';

interface ZoomableProps extends PropsWithChildren {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;

/** Enlarges `children` on a pinch or a double tap, and pans them while they are enlarged. */
export function Zoomable({ isZoomed, onZoomChange, children }: ZoomableProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function limitOffset(offset: number, length: number): number {
    'worklet';
    const overflow = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -overflow, overflow);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(limitOffset(offsetX.get() + changeX, width));
      offsetY.set(limitOffset(offsetY.get() + changeY, height));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: limitOffset(offsetX.get(), width) },
      { translateY: limitOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}
      touchAction="pan-x"
    >
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
