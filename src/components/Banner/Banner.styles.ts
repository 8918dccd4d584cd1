import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
