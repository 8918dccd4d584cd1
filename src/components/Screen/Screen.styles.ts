import { createStyleHook } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
