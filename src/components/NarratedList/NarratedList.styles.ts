import {
  ARTICLE_COLUMN,
  createStyleHook,
  FLOATING_SHADOW,
  LAYOUT,
  RADII,
  SPACING,
} from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  row: { ...ARTICLE_COLUMN, paddingBottom: SPACING.lg },
  // Lets the last block scroll clear of the floating controls.
  footer: { minHeight: LAYOUT.miniPlayerClearance },
  dimmedText: { color: colors.onSurfaceVariant },
  selectedText: { color: colors.onSurface, backgroundColor: colors.primaryContainer },
  followButton: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    ...FLOATING_SHADOW,
  },
}));
