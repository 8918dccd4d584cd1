import { type ReactNode, useId } from 'react';
import { type DimensionValue, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { styles } from './TintGradient.styles';

/** A background that fades from `color` at the top of its parent to nothing at `height`. */
export function TintGradient({
  color,
  height,
}: {
  color: string;
  height: DimensionValue;
}): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.gradient, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
