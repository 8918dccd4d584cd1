import { createStyleHook, FIXED_COLORS, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  scrim: { flex: 1, backgroundColor: FIXED_COLORS.scrim },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    overflow: 'hidden',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
}));
