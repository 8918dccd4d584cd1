import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme';

const SIZE = 22;
/** With round caps, each of these six short lines is a dot. */
const DOTS_PATH = 'M5 9h.01M12 9h.01M19 9h.01M5 15h.01M12 15h.01M19 15h.01';

/** Lucide's `GripHorizontal` as one path. Its six circles would be six native views in every row. */
export function GripIcon(): ReactNode {
  const color = useColors().onSurfaceVariant;
  return (
    <Svg width={SIZE} height={SIZE} viewBox="0 0 24 24">
      <Path d={DOTS_PATH} stroke={color} strokeWidth={3.75} strokeLinecap="round" />
    </Svg>
  );
}
