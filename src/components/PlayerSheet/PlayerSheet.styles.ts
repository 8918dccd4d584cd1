import { createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  content: { flex: 1, overflow: 'hidden' },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.gutter,
    paddingEnd: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
  cover: { flex: 1, gap: SPACING.xxs, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.lg },
  artworkArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
  },
  centeredText: { textAlign: 'center' },
  upNext: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
}));
