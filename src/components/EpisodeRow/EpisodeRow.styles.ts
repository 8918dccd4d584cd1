import { createStyleHook, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingEnd: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: SPACING.xs },
}));
