import { createStyleHook, FONTS, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  chip: { maxWidth: 220, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.outline },
  selectedChip: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  content: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1, fontFamily: FONTS.sansMedium, paddingHorizontal: SPACING.xxs },
}));
