import { createStyleHook, FONTS } from '../../theme';

export const useStyles = createStyleHook((colors) => ({
  emphasis: { fontFamily: FONTS.serifItalic },
  strong: { fontFamily: FONTS.serifBold },
  code: { fontFamily: FONTS.mono },
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
