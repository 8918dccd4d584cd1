import { createStyleHook, LAYOUT } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LAYOUT.listPaneWidth, borderEndWidth: 1, borderColor: colors.outline },
  fillingPane: { flex: 1 },
}));
