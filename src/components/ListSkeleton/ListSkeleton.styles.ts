import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  articleRow: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  listRow: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  line: { height: 16, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },
  metadataLine: { width: '40%', height: 12 },
  shortLine: { width: '70%' },
  thumbnail: {
    width: 84,
    height: 84,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  artwork: { width: 40, height: 40 },
}));
