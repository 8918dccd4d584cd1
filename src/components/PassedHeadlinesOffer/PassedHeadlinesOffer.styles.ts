import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
