import { createStyleHook, RADII } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
