import { createStyleHook, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  compactRow: { alignItems: 'center', paddingVertical: SPACING.sm },
  leadRow: { paddingTop: SPACING.xs },
  activeRow: { backgroundColor: colors.surfaceVariant },
  lead: { flex: 1 },
  leadText: { gap: SPACING.xs, paddingTop: SPACING.md },
  leadThumbnail: { paddingTop: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
  compactText: { flex: 1, gap: SPACING.xxs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, overflow: 'hidden' },
  wrappedByline: { flexWrap: 'wrap' },
  sourceName: { flexShrink: 1, marginStart: SPACING.xxs },
  age: { flexShrink: 0 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  inlineStatus: { flexWrap: 'nowrap', columnGap: SPACING.xs, marginStart: SPACING.xs },
}));
