import { CENTERED_COLUMN, createStyleHook, LAYOUT, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  banners: { ...CENTERED_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  // The chips' touch targets extend into their padding, which the margin cancels.
  body: { flex: 1, marginTop: -SPACING.sm, overflow: 'hidden' },
  chipBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.background,
  },
  hairline: { height: 1 },
  visibleHairline: { backgroundColor: colors.outline },
  dayHeading: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  refreshProgress: { position: 'absolute', left: 0, right: 0, top: 0, zIndex: 2, height: 2 },
  list: { paddingBottom: LAYOUT.miniPlayerClearance },
  emptyList: { flexGrow: 1, paddingBottom: LAYOUT.miniPlayerClearance },
}));
