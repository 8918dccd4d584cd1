import type { StyleProp, TextStyle } from 'react-native';
import type { Mark } from '../../articles/blocks';
import { createStyleHook, FONTS, type FontStyleName, type Typeface, TYPEFACES } from '../../theme';

const CODE_FONT_SCALE = 0.8;
const SUBSCRIPT_FONT_SCALE = 0.65;

/** Each combination of weight and slant is its own font, so that of the parent must be repeated. */
function getSpanFont(marks: Mark[], parentFont: FontStyleName): FontStyleName {
  const isItalic = marks.includes('em') || parentFont === 'italic';
  if (marks.includes('strong') || parentFont === 'bold') return isItalic ? 'boldItalic' : 'bold';
  return isItalic ? 'italic' : parentFont;
}

export function getSpanStyle(
  marks: Mark[],
  parent: { typeface: Typeface; font: FontStyleName; fontSize: number },
): StyleProp<TextStyle> {
  return [
    TYPEFACES[parent.typeface][getSpanFont(marks, parent.font)],
    marks.includes('del') && { textDecorationLine: 'line-through' },
    marks.includes('code') && {
      fontFamily: FONTS.mono,
      fontSize: parent.fontSize * CODE_FONT_SCALE,
    },
    marks.includes('sub') && { fontSize: parent.fontSize * SUBSCRIPT_FONT_SCALE },
  ];
}

export const useStyles = createStyleHook((colors) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' },
}));
