import { createStyleHook, FLOATING_SHADOW, FONTS, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  toast: {
    ...FLOATING_SHADOW,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderRadius: RADII.sheet,
    backgroundColor: colors.onSurface,
  },
  message: { flexShrink: 1, fontFamily: FONTS.sansMedium },
  action: { textDecorationLine: 'underline' },
}));
