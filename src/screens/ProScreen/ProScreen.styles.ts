import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  header: { alignItems: 'flex-start', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  features: { gap: SPACING.md, padding: SPACING.xs },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureLabel: { flex: 1 },
  tiers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tier: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTier: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  purchaseActions: { gap: SPACING.xs },
  note: { textAlign: 'center', paddingHorizontal: SPACING.lg },
}));
