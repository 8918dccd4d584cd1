import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type ColorName, useColors } from '../../theme';
import { styles } from './Icon.styles';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

const STROKE_WIDTH = 1.75;

/** A decorative icon: the control around it carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 22,
  color = 'onSurface',
  isFilled = false,
}: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={STROKE_WIDTH}
      style={styles.glyph}
    />
  );
}
