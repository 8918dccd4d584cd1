import { CENTERED_COLUMN, createStyleHook, LAYOUT, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  column: { flex: 1, ...CENTERED_COLUMN },
  list: { paddingBottom: LAYOUT.miniPlayerClearance },
  sectionHeader: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  currentCard: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
  currentRow: { paddingStart: SPACING.md, paddingEnd: SPACING.md, paddingVertical: SPACING.xs },
  progress: { marginTop: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
  },
  draggedRow: { backgroundColor: colors.surfaceVariant },
  rowContent: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  rowText: { flex: 1, gap: SPACING.xxs },
  accessory: {
    width: LAYOUT.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
