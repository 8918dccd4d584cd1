import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY, useColors } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText {...textProps} style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} />
  );
}
