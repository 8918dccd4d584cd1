import { createStyleHook, LAYOUT, RADII, SPACING } from '../../../theme';

export const useStyles = createStyleHook((colors) => ({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  position: { flex: 1, textAlign: 'center' },
  headerButton: { width: LAYOUT.touchTarget },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl },
  neighbor: { minHeight: LAYOUT.touchTarget, gap: SPACING.xxs, padding: SPACING.sm },
  card: {
    gap: SPACING.md,
    marginVertical: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceVariant,
  },
  source: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  sourceText: { flex: 1 },
  spokenTitle: { backgroundColor: colors.highlight },
  controls: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.gutter },
  sideControls: { width: '50%', justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  hint: { textAlign: 'center' },
}));
