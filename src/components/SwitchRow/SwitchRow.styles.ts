import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  track: {
    width: 46,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSurfaceVariant,
    transform: [{ translateX: 0 }, { scale: 0.75 }],
  },
  checkedThumb: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 18 }, { scale: 1 }],
  },
}));
