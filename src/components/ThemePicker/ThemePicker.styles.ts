import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: { flex: 1, alignItems: 'center', gap: SPACING.sm },
  swatch: {
    minHeight: 54,
    alignSelf: 'stretch',
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selectedSwatch: { borderWidth: 2, borderColor: colors.primary },
  leftHalf: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingTop: SPACING.xs },
  rightHalf: { flex: 1, justifyContent: 'center', paddingTop: SPACING.xs },
}));
