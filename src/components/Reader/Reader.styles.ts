import { createStyleHook, LAYOUT, RADII, SPACING } from '../../theme';

const CONTROLS_MAX_WIDTH = 440;

export const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },

  banner: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: LAYOUT.columnWidth + 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  header: { gap: SPACING.sm },
  leadImage: { marginTop: SPACING.sm },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },

  skeleton: { gap: SPACING.lg },
  paddedSkeleton: { padding: SPACING.gutter },
  skeletonLine: { height: 14, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },

  bar: { backgroundColor: colors.surface },
  progress: { height: 3, borderRadius: 0 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTROLS_MAX_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  control: { flex: 1, alignItems: 'center' },

  passageBar: { borderTopWidth: 1, borderColor: colors.outline },
  passageControls: { gap: SPACING.md, minHeight: 82, paddingHorizontal: SPACING.gutter },
}));
