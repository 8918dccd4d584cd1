import { createStyleHook, SPACING } from '../../theme';

const ROW_MAX_WIDTH = 440;

export const useStyles = createStyleHook((colors) => ({
  bar: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: ROW_MAX_WIDTH,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
}));
