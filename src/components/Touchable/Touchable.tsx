import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY } from '../../theme';
import type { Action } from '../../types';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The screen reader's alternatives to this element's gestures. */
  screenReaderActions?: Action[];
}

/** A pressable area that dims while it is pressed or disabled. Its default role is `button`. */
export function Touchable({
  style,
  screenReaderActions,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      accessibilityActions={screenReaderActions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        screenReaderActions?.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
