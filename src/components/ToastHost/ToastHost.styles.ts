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
  // Only the action receives touches, so that the controls under the toast stay usable.
  visible: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'none' },
  messageArea: { flexShrink: 1, pointerEvents: 'none' },
  message: { fontFamily: FONTS.sansMedium },
  action: { textDecorationLine: 'underline' },
}));
