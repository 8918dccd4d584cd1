import type { PropsWithChildren, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { CENTERED_COLUMN } from '../../theme';
import { useStyles } from './HomeScreen.styles';
import type { HeaderState } from './useCollapsingHeader';

interface ChipBarProps extends PropsWithChildren {
  headerState: HeaderState;
  height: number;
  onHeightChange: (height: number) => void;
}

const SLIDE_DURATION_MS = 180;

/** Covers the top of the list, so that sliding away, down to its hairline, moves no row. */
export function ChipBar({
  headerState,
  height,
  onHeightChange,
  children,
}: ChipBarProps): ReactNode {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  const translateY = headerState === 'collapsed' ? -height : 0;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen measures zero.
    if (layout.height > 0) onHeightChange(layout.height);
  }

  return (
    <Animated.View
      style={[
        styles.chipBar,
        { transform: [{ translateY }], transitionProperty: 'transform', transitionDuration },
      ]}
    >
      <View style={CENTERED_COLUMN} onLayout={handleLayout}>
        {children}
      </View>
      <View style={[styles.hairline, headerState !== 'expanded' && styles.visibleHairline]} />
    </Animated.View>
  );
}
