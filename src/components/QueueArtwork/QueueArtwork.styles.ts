import { createStyleHook, RADII } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));
