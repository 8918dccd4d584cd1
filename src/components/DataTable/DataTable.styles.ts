import { createStyleHook, SPACING } from '../../theme';

export const CELL_PADDING = SPACING.md;

export const useStyles = createStyleHook((colors) => ({
  grow: { flexGrow: 1 },
  scrollHint: { alignItems: 'flex-end', paddingBottom: SPACING.xs },
  row: { flexDirection: 'row' },
  rightToLeftRow: { flexDirection: 'row-reverse' },
  separatedRow: { borderTopWidth: 1, borderColor: colors.outline },
  headerRow: { backgroundColor: colors.surfaceVariant },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: SPACING.sm },
  numericCell: { textAlign: 'right' },
}));
