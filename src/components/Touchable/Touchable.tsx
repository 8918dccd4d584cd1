import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY, useColors } from '../../theme';
import type { Action } from '../../types';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A scroll can start on a `row` or a `card`, so they show a press after a delay. */
  kind?: 'button' | 'row' | 'card';
  /** The screen reader's alternatives to this element's gestures. */
  screenReaderActions?: Action[];
}

/** Android's tap timeout, after which a native list shows that a row is pressed. */
const PRESS_DELAY_MS = 100;

/**
 * A pressable area that dims while it is pressed or disabled. On Android, a pressed row ripples
 * instead. The default role is `button`.
 */
export function Touchable({
  style,
  kind = 'button',
  screenReaderActions,
  ...pressableProps
}: TouchableProps): ReactNode {
  const colors = useColors();
  const hasRipple = kind === 'row' && Platform.OS === 'android';
  const ripple = { color: colors.onSurface, alpha: OPACITY.ripple, foreground: true };
  return (
    <Pressable
      role="button"
      unstable_pressDelay={kind === 'button' ? 0 : PRESS_DELAY_MS}
      android_ripple={hasRipple ? ripple : undefined}
      accessibilityActions={screenReaderActions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        screenReaderActions?.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && !hasRipple && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
