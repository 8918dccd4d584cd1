import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CENTERED_COLUMN, LAYOUT } from '../../theme';
import { TintGradient } from '../TintGradient';
import { useStyles } from './PlayerSheet.styles';

/** The Player's background, which extends behind the system's bars. */
export function PlayerSurface({ tint, children }: PropsWithChildren<{ tint?: string }>): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isLandscapePhone = useWindowDimensions().height < LAYOUT.compactHeight;
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={styles.surface}>
      {tint !== undefined && <TintGradient color={tint} height="60%" />}
      <View style={[styles.column, !isLandscapePhone && CENTERED_COLUMN, padding]}>{children}</View>
    </View>
  );
}
