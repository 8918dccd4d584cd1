import { CENTERED_COLUMN, createStyleHook, RADII, SPACING } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  content: {
    flexGrow: 1,
    ...CENTERED_COLUMN,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  logo: { width: 40, height: 40, borderRadius: RADII.thumbnail },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  taglineEnd: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  highlight: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
    backgroundColor: colors.highlight,
  },
}));
