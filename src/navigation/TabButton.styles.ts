import { createStyleHook, RADII, SPACING } from '../theme';

export const useStyles = createStyleHook((colors) => ({
  tab: { alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
