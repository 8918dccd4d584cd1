import { ARTICLE_COLUMN, createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },

  banner: { ...ARTICLE_COLUMN, paddingBottom: SPACING.md },
  header: { gap: SPACING.lg },
  footer: { alignItems: 'flex-start', gap: SPACING.lg },

  textSource: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  skeleton: { gap: SPACING.lg },
  paddedSkeleton: { padding: SPACING.gutter },
  skeletonLine: { height: 14, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },

  divider: { borderTopWidth: 1, borderColor: colors.outline },
  passageControls: { gap: SPACING.md, minHeight: 82, paddingHorizontal: SPACING.gutter },
}));
