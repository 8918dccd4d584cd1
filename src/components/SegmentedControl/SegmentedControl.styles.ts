import { createStyleHook, RADII, SPACING } from '../../theme';
import { isDarkPalette } from '../../theme/libraryThemes';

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
  selectedSegment: {
    backgroundColor: isDarkPalette(colors) ? colors.primaryContainer : colors.surface,
  },
  label: { textAlign: 'center' },
}));
