import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  text: { flex: 1, marginEnd: SPACING.sm },
}));
