import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName, TextVariant } from '../../theme';
import { useColorStyles, variantStyles } from './Text.styles';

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
  const colorStyles = useColorStyles();
  return <NativeText {...textProps} style={[variantStyles[variant], colorStyles[color], style]} />;
}
