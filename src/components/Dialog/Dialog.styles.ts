import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  fill: { flex: 1 },
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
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
