import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { OPACITY } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A pressable area that dims while it is pressed or disabled. Its default role is `button`. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && { opacity: OPACITY.pressed },
        pressableProps.disabled && { opacity: OPACITY.disabled },
      ]}
    />
  );
}
