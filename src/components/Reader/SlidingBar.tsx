import type { PropsWithChildren, ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStyles } from './Reader.styles';

interface SlidingBarProps extends PropsWithChildren {
  edge: 'top' | 'bottom';
  isHidden: boolean;
}

const SLIDE_DURATION_MS = 200;

/** Covers one edge of its parent, so that the text under it does not move when it slides away. */
export function SlidingBar({ edge, isHidden, children }: SlidingBarProps): ReactNode {
  const styles = useStyles();
  const height = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => {
    const distance = isHidden ? height.get() : 0;
    const translateY = withTiming(edge === 'top' ? -distance : distance, {
      duration: SLIDE_DURATION_MS,
    });
    return { transform: [{ translateY }] };
  });
  return (
    <Animated.View
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
      style={[styles.slidingBar, { [edge]: 0 }, slideStyle]}
    >
      {children}
    </Animated.View>
  );
}
