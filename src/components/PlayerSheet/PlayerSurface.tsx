import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscapePhone } from '../../hooks/useIsLandscapePhone';
import { CENTERED_COLUMN } from '../../theme';
import { TintGradient } from '../TintGradient';
import { useStyles } from './PlayerSheet.styles';

interface PlayerSurfaceProps extends PropsWithChildren {
  /** `color` is solid for the first `height` of the content, and fades out below that. */
  tint?: { color: string; height: number };
}

/** The Player's background, which extends behind the system's bars. */
export function PlayerSurface({ tint, children }: PlayerSurfaceProps): ReactNode {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isLandscapePhone = useIsLandscapePhone();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={styles.surface}>
      {tint && (
        <View style={StyleSheet.absoluteFill}>
          <View style={{ height: top + tint.height, backgroundColor: tint.color }} />
          <View style={styles.column}>
            <TintGradient color={tint.color} height="45%" />
          </View>
        </View>
      )}
      <View style={[styles.column, !isLandscapePhone && CENTERED_COLUMN, padding]}>{children}</View>
    </View>
  );
}
