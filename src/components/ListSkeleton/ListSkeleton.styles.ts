import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.lg,
  },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.md },
  line: { height: 16, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },
  metadataLine: { width: '40%', height: 12 },
  lastLine: { width: '70%' },
  thumbnail: {
    width: 84,
    height: 84,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
}));
