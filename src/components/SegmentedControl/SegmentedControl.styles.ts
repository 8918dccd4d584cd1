import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xxs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.sheet,
  },
  selectedSegment: { backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
