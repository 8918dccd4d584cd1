import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.outline },
}));
