import { createStyleHook, LAYOUT, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  menu: { borderRadius: RADII.card, borderWidth: 1, borderColor: colors.outline },
  item: {
    minWidth: 200,
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xl,
  },
  text: { flexShrink: 1, paddingVertical: SPACING.sm },
}));
