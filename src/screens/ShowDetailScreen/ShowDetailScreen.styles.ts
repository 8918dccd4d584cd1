import {
  CENTERED_COLUMN,
  createStyleHook,
  FLOATING_SHADOW,
  LAYOUT,
  RADII,
  SPACING,
} from '../../theme';

export const COVER_SIZE = 140;
/** At the description, the tint has faded enough for secondary text. */
export const TINT_HEIGHT = 300;

export const useStyles = createStyleHook((colors) => ({
  content: { flex: 1 },
  hairline: { position: 'absolute', top: 0, left: 0, right: 0 },
  list: { paddingBottom: LAYOUT.miniPlayerClearance },
  header: { ...CENTERED_COLUMN, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  identity: { alignItems: 'center', gap: SPACING.sm },
  cover: { borderRadius: RADII.thumbnail, ...FLOATING_SHADOW },
  centeredText: { textAlign: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '48%' },
  filters: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  coverSkeleton: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignSelf: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.surfaceVariant,
  },
  lineSkeleton: { height: 16, borderRadius: RADII.small, backgroundColor: colors.surfaceVariant },
  titleSkeleton: { width: '50%', height: 28, alignSelf: 'center' },
  buttonSkeleton: { height: 44, borderRadius: RADII.pill },
  metadataSkeleton: { width: '40%', height: 12, marginTop: SPACING.gutter },
}));
