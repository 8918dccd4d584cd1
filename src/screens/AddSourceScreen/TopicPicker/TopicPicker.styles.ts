import { CENTERED_COLUMN, createStyleHook, RADII, SPACING } from '../../../theme';

const MARK_SIZE = 30;

export const useStyles = createStyleHook((colors) => ({
  title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  selectedMark: { backgroundColor: colors.primary },
  footer: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
