import { CENTERED_COLUMN, createStyleHook, LAYOUT, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  column: { flex: 1, ...CENTERED_COLUMN },
  filter: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: LAYOUT.miniPlayerClearance },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    marginTop: SPACING.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  folderRow: { flexDirection: 'row', alignItems: 'center' },
  folderToggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  folderName: { flex: 1 },
}));
