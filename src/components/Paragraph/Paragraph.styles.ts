import type { TextStyle } from 'react-native';
import type { TextBlock } from '../../articles/blocks';
import { createStyleHook, FONTS, SPACING, TYPOGRAPHY } from '../../theme';

const BODY_LINE_HEIGHT = TYPOGRAPHY.articleBody.lineHeight / TYPOGRAPHY.articleBody.fontSize;

/** `scale` is relative to the body's font size, and `lineHeight` to the tag's own. */
const FONTS_BY_TAG = {
  p: { fontFamily: FONTS.serif, scale: 1, lineHeight: BODY_LINE_HEIGHT },
  h2: { fontFamily: FONTS.serifMedium, scale: 1.25, lineHeight: 1.25 },
  h3: { fontFamily: FONTS.serifBold, scale: 1.1, lineHeight: 1.3 },
  h4: { fontFamily: FONTS.serifBold, scale: 1, lineHeight: 1.35 },
};

export function getFontStyle(tag: TextBlock['tag'], bodyFontSize: number): TextStyle {
  const { fontFamily, scale, lineHeight } = FONTS_BY_TAG[tag];
  const fontSize = Math.round(bodyFontSize * scale);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeight) };
}

export const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row' },
  rightToLeftRow: { flexDirection: 'row-reverse' },
  headingRow: { paddingTop: SPACING.sm },
  quoteIndent: { width: SPACING.gutter },
  quoteBar: { width: 3, backgroundColor: colors.primary },
  // Extends through the gap between two blocks.
  continuedQuoteBar: { marginTop: -SPACING.lg },
  marker: { justifyContent: 'flex-end', paddingHorizontal: SPACING.sm },
  text: { flex: 1, minWidth: 0 },
  quotedText: { fontFamily: FONTS.serifItalic },
}));
