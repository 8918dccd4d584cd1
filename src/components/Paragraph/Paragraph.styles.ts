import type { TextStyle } from 'react-native';
import type { TextBlock } from '../../articles/blocks';
import {
  createStyleHook,
  type FontStyleName,
  LINE_SPACINGS,
  type ReadingStyle,
  SPACING,
  TYPEFACES,
} from '../../theme';

/** `scale` is relative to the body's font size, and `lineHeight` to the tag's own. */
const FONTS_BY_TAG: Record<
  TextBlock['tag'],
  { font: FontStyleName; scale: number; lineHeight?: number }
> = {
  p: { font: 'regular', scale: 1 },
  h2: { font: 'medium', scale: 1.25, lineHeight: 1.35 },
  h3: { font: 'bold', scale: 1.1, lineHeight: 1.35 },
  h4: { font: 'bold', scale: 1, lineHeight: 1.35 },
};

/** A sans-serif typeface has a larger x-height, and at this scale looks as large as the serif. */
const SANS_SCALE = 0.9;

export function isQuoted({ containers }: TextBlock): boolean {
  return containers.some(({ tag }) => tag === 'blockquote');
}

export function getBlockFont(block: TextBlock): FontStyleName {
  return isQuoted(block) ? 'italic' : FONTS_BY_TAG[block.tag].font;
}

export function getFontStyle(
  block: TextBlock,
  bodyFontSize: number,
  { typeface, lineSpacing }: ReadingStyle,
): TextStyle {
  const { scale, lineHeight = LINE_SPACINGS[lineSpacing] } = FONTS_BY_TAG[block.tag];
  const fontSize = Math.round(bodyFontSize * scale * (typeface === 'serif' ? 1 : SANS_SCALE));
  return {
    ...TYPEFACES[typeface][getBlockFont(block)],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeight),
  };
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
  text: { flex: 1 },
}));
