export { createStyleHook } from './createStyleHook';
export {
  ARTICLE_COLUMN,
  CENTERED_COLUMN,
  FLOATING_SHADOW,
  LAYOUT,
  OPACITY,
  RADII,
  SPACING,
} from './metrics';
export { ACCENT_COLORS, type ColorName, type Colors, FIXED_COLORS, PALETTES } from './palettes';
export {
  type FontStyleName,
  LINE_SPACINGS,
  type ReadingStyle,
  ReadingStyleContext,
  type Typeface,
  TYPEFACES,
} from './readingStyle';
export { getAccentTint, getPageTint, getPlayerPalette } from './tints';
export { ThemeContext, useColors } from './themeContext';
export { FONT_ASSETS, FONTS, type TextVariant, TYPOGRAPHY } from './typography';
