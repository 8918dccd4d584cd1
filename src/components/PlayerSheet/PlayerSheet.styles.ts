import { createStyleHook, RADII, SPACING } from '../../theme';

export const HEADER_ARTWORK_SIZE = 64;
/** Text that scrolls under the header fades out over this height. */
export const TOP_FADE_HEIGHT = SPACING.gutter;

export const useStyles = createStyleHook((colors) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  sideControls: { width: '50%', justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  barTitle: { flex: 1, textAlign: 'center' },
  header: {
    minHeight: HEADER_ARTWORK_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.md,
  },
  tabs: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  // The last line scrolls clear of the fade.
  notes: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: SPACING.xxs },
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center', margin: SPACING.gutter },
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
