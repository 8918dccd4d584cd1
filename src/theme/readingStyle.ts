import { createContext } from 'react';
import type { TextStyle } from 'react-native';
import type { Settings } from '../stores/settingsStore';
import { FONTS, TYPOGRAPHY } from './typography';

export type ReadingStyle = Pick<Settings, 'typeface' | 'lineSpacing'>;
export type Typeface = Settings['typeface'];
export type FontStyleName = 'regular' | 'italic' | 'medium' | 'bold' | 'boldItalic';

function buildFontStyles(family: 'serif' | 'sans'): Record<FontStyleName, TextStyle> {
  return {
    regular: { fontFamily: FONTS[family] },
    italic: { fontFamily: FONTS[`${family}Italic`] },
    medium: { fontFamily: FONTS[`${family}Medium`] },
    bold: { fontFamily: FONTS[`${family}Bold`] },
    boldItalic: { fontFamily: FONTS[`${family}BoldItalic`] },
  };
}

export const TYPEFACES: Record<Typeface, Record<FontStyleName, TextStyle>> = {
  serif: buildFontStyles('serif'),
  sans: buildFontStyles('sans'),
  // Android has no family of this name, and so uses its default one.
  system: {
    regular: { fontFamily: 'System' },
    italic: { fontFamily: 'System', fontStyle: 'italic' },
    medium: { fontFamily: 'System', fontWeight: '500' },
    bold: { fontFamily: 'System', fontWeight: '700' },
    boldItalic: { fontFamily: 'System', fontWeight: '700', fontStyle: 'italic' },
  },
};

/** The line height of body text, relative to its font size. */
export const LINE_SPACINGS: Record<Settings['lineSpacing'], number> = {
  tight: 1.4,
  normal: TYPOGRAPHY.articleBody.lineHeight / TYPOGRAPHY.articleBody.fontSize,
  open: 1.8,
};

/** Outside a provider, as in the Player's transcript, text has the default style. */
export const ReadingStyleContext = createContext<ReadingStyle>({
  typeface: 'serif',
  lineSpacing: 'normal',
});
