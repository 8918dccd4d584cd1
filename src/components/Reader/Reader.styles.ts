import { ARTICLE_COLUMN, createStyleHook, LAYOUT, RADII, SPACING } from '../../theme';

export const APP_BAR_HEIGHT = LAYOUT.touchTarget + 2 * SPACING.sm;
export const CONTROL_BAR_HEIGHT = 82;

export const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },

  reader: { flex: 1, overflow: 'hidden' },
  slidingBar: {
    position: 'absolute',
    start: 0,
    end: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  standardArticle: { flex: 1, paddingTop: APP_BAR_HEIGHT },
  banner: { ...ARTICLE_COLUMN, paddingTop: SPACING.md },
  header: { gap: SPACING.lg },
  footer: { gap: SPACING.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingTop: SPACING.sm },

  textSource: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  skeleton: { gap: SPACING.lg },
  paddedSkeleton: { padding: SPACING.gutter },
  skeletonLine: { height: 14, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },

  divider: { borderTopWidth: 1, borderColor: colors.outline },
  otherItemControls: {
    maxWidth: LAYOUT.columnWidth,
    paddingVertical: SPACING.xs,
    paddingEnd: SPACING.lg,
  },
  listControls: { justifyContent: 'space-between', paddingHorizontal: SPACING.gutter },
  passageControls: {
    gap: SPACING.md,
    minHeight: CONTROL_BAR_HEIGHT,
    paddingHorizontal: SPACING.gutter,
  },
}));
