import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../../src/theme';
import { CAR_COLORS, CAR_TOUCH_TARGET, CAR_TYPOGRAPHY } from './carTheme';

export const DISPLAY_SIZE = { width: 1280, height: 720 };

export const styles = StyleSheet.create({
  dashboard: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: CAR_COLORS.outline,
  },
  display: {
    ...DISPLAY_SIZE,
    padding: SPACING.md,
    paddingBottom: 0,
    backgroundColor: CAR_COLORS.background,
  },
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  pane: { overflow: 'hidden', borderRadius: RADII.sheet },
  browsePane: { flex: 1, backgroundColor: CAR_COLORS.surfaceVariant },
  nowPlayingPane: { width: 480, backgroundColor: CAR_COLORS.primaryContainer },
  message: {
    ...CAR_TYPOGRAPHY.primary,
    position: 'absolute',
    bottom: CAR_TOUCH_TARGET + SPACING.xl,
    left: SPACING.xxl,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: CAR_COLORS.onSurface,
    pointerEvents: 'none',
  },
});
