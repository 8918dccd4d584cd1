import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  badge: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
  compactBadge: { paddingHorizontal: SPACING.xs, paddingVertical: 0 },
  compactText: { fontSize: 9, letterSpacing: 0.4 },
}));
