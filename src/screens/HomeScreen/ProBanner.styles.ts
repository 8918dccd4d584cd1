import { createStyleHook, LAYOUT, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  banner: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
