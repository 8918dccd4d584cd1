import { impactAsync } from 'expo-haptics';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_SWIPE_DISTANCE, styles } from './SwipeableRow.styles';
import { type SwipeAction, SwipeActionPanel } from './SwipeActionPanel';

interface SwipeableRowProps extends PropsWithChildren {
  rightSwipeAction?: SwipeAction;
  leftSwipeAction?: SwipeAction;
  /** Lays out `children`, which then need no view of their own. */
  style?: StyleProp<ViewStyle>;
}

const ACTIVATION_DISTANCE = 12;
const TRIGGER_DISTANCE = 72;

function isPastThreshold(offset: number): boolean {
  'worklet';
  return Math.abs(offset) >= TRIGGER_DISTANCE;
}

function playHaptic(): void {
  impactAsync().catch(console.error);
}

/**
 * Runs an action when the row is released past a threshold, and slides back.
 * The row's content must offer the same actions to screen readers.
 */
export function SwipeableRow({
  rightSwipeAction,
  leftSwipeAction,
  style,
  children,
}: SwipeableRowProps): ReactNode {
  // The panels' icons are expensive to mount, and most rows are never touched.
  const [wasTouched, setWasTouched] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const minimumOffset = leftSwipeAction ? -MAX_SWIPE_DISTANCE : 0;
  const maximumOffset = rightSwipeAction ? MAX_SWIPE_DISTANCE : 0;

  function triggerAction(releasedOffset: number): void {
    const action = releasedOffset > 0 ? rightSwipeAction : leftSwipeAction;
    action?.onPress();
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onBegin(() => scheduleOnRN(setWasTouched, true))
    .onUpdate(({ translationX }) => {
      const nextOffset = clamp(translationX, minimumOffset, maximumOffset);
      if (isPastThreshold(nextOffset) && !isPastThreshold(offset.get())) scheduleOnRN(playHaptic);
      offset.set(nextOffset);
    })
    .onEnd((_event, wasReleased) => {
      if (wasReleased && isPastThreshold(offset.get())) {
        scheduleOnRN(triggerAction, offset.get());
      }
      offset.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View style={styles.viewport}>
        <Animated.View style={[style, slideStyle]}>
          {wasTouched && rightSwipeAction && (
            <SwipeActionPanel action={rightSwipeAction} side="left" />
          )}
          {children}
          {wasTouched && leftSwipeAction && (
            <SwipeActionPanel action={leftSwipeAction} side="right" />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
