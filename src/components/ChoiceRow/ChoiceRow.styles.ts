import { createStyleHook } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  selectedRow: { backgroundColor: colors.primaryContainer },
}));
