import {
  createStyleHook,
  FIXED_COLORS,
  FLOATING_SHADOW,
  OPACITY,
  RADII,
  SPACING,
} from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  backdrop: { backgroundColor: 'transparent' },
  scrim: { backgroundColor: FIXED_COLORS.scrim },
  background: {
    ...FLOATING_SHADOW,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.onSurfaceVariant,
    opacity: OPACITY.disabled,
  },
}));
