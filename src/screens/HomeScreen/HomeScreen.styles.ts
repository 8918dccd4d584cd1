import { createStyleHook, LAYOUT, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  banners: { gap: SPACING.md, marginHorizontal: SPACING.lg },
  // The chips' touch targets extend into the padding, which the margin cancels.
  chipBar: { marginTop: -SPACING.sm, borderBottomWidth: 1, borderColor: colors.outline },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  refreshProgress: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 2 },
  list: { paddingBottom: LAYOUT.miniPlayerClearance },
  emptyList: { flexGrow: 1, paddingBottom: LAYOUT.miniPlayerClearance },
}));
