import { createStyleHook } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  highlight: { color: colors.onHighlight, backgroundColor: colors.highlight },
}));
