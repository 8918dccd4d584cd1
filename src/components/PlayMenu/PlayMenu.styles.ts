import { createStyleHook, OPACITY, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  splitButton: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: colors.primary },
  mainButton: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.md,
  },
  divider: { width: 1, backgroundColor: colors.onPrimary, opacity: OPACITY.disabled },
  menuButton: {
    width: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingEnd: SPACING.xxs,
  },
}));
