import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY, useColors } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** React Native translates this prop for a `View`, but not for its `Text`. */
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  'aria-live': liveRegion,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...textProps}
      accessibilityLiveRegion={liveRegion}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, style]}
    />
  );
}
