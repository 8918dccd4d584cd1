import { createStyleHook, RADII, SPACING, TYPOGRAPHY } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  caption: { paddingHorizontal: SPACING.xs },
  input: { fontSize: TYPOGRAPHY.body.fontSize, backgroundColor: colors.surface },
  outline: { borderRadius: RADII.field },
}));
