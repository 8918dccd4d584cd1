import { createStyleHook, OPACITY, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  activeRow: { backgroundColor: colors.surfaceVariant },
  text: { flex: 1, gap: SPACING.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs },
  sourceName: { flexShrink: 1, marginStart: SPACING.xxs },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  readThumbnail: { opacity: OPACITY.pressed },
}));
