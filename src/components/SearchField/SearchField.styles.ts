import { createStyleHook, FONTS, LAYOUT, RADII, SPACING, TYPOGRAPHY } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  input: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    fontFamily: FONTS.sans,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.onSurface,
  },
}));
