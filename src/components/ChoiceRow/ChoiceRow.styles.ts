import { createStyleHook } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  selectedRow: { backgroundColor: colors.primaryContainer },
  pressableArea: { flex: 1 },
}));
