import { createStyleHook, LAYOUT, RADII } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  target: {
    minWidth: LAYOUT.touchTarget,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  tonalCircle: { backgroundColor: colors.primaryContainer },
}));
