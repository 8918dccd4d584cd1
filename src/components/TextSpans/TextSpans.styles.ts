import type { TextStyle } from 'react-native';
import type { Mark } from '../../articles/blocks';
import { createStyleHook, FONTS } from '../../theme';

export type Typeface = 'serif' | 'sans';

const CODE_FONT_SCALE = 0.8;
const SUBSCRIPT_FONT_SCALE = 0.65;

export function getMarkStyles(typeface: Typeface, fontSize: number): Record<Mark, TextStyle> {
  return {
    em: { fontFamily: FONTS[`${typeface}Italic`] },
    strong: { fontFamily: FONTS[`${typeface}Bold`] },
    del: { textDecorationLine: 'line-through' },
    code: { fontFamily: FONTS.mono, fontSize: fontSize * CODE_FONT_SCALE },
    sub: { fontSize: fontSize * SUBSCRIPT_FONT_SCALE },
    sup: {},
  };
}

export const useStyles = createStyleHook((colors) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
