import { createStyleHook, FONTS, LAYOUT, RADII } from '../../../theme';

export const useStyles = createStyleHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    flexGrow: 1,
    flexBasis: '16%',
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  selectedCell: { backgroundColor: colors.primary },
  digits: { fontFamily: FONTS.mono },
}));
