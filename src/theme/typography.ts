import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_400Regular_Italic } from '@expo-google-fonts/dm-sans/400Regular_Italic';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_600SemiBold_Italic } from '@expo-google-fonts/dm-sans/600SemiBold_Italic';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import { Newsreader_600SemiBold_Italic } from '@expo-google-fonts/newsreader/600SemiBold_Italic';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_400Regular_Italic,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_600SemiBold_Italic,
  JetBrainsMono_500Medium,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
  Newsreader_600SemiBold,
  Newsreader_600SemiBold_Italic,
};

/** Each weight is its own family: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  sans: 'DMSans_400Regular',
  sansItalic: 'DMSans_400Regular_Italic',
  sansMedium: 'DMSans_500Medium',
  sansBold: 'DMSans_600SemiBold',
  sansBoldItalic: 'DMSans_600SemiBold_Italic',
  mono: 'JetBrainsMono_500Medium',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  serifBold: 'Newsreader_600SemiBold',
  serifBoldItalic: 'Newsreader_600SemiBold_Italic',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

/** In ems. Newsreader's accented capitals rise this far above its declared ascent. */
const ACCENT_OVERSHOOT = 0.2;

/** A phone clips text to its box, so the padding adds the room that half the leading does not give. */
function buildTitleStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): Record<'fontSize' | 'lineHeight' | 'paddingTop', number> & { fontFamily: string } {
  const paddingTop = Math.round(fontSize * ACCENT_OVERSHOOT - (lineHeight - fontSize) / 2);
  return { fontFamily, fontSize, lineHeight, paddingTop };
}

export const TYPOGRAPHY = {
  display: buildTitleStyle(FONTS.serif, 38, 48),
  tabTitle: buildTitleStyle(FONTS.serifMedium, 32, 38),
  articleTitle: buildTitleStyle(FONTS.serifMedium, 28, 33),
  sheetTitle: buildTitleStyle(FONTS.serifMedium, 22, 28),
  headline: buildTitleStyle(FONTS.serifMedium, 18, 23),
  articleBody: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 30 },
  transcript: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 37 },
  appBarTitle: { fontFamily: FONTS.sansBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.sans, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.sansMedium, fontSize: 15, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.sansBold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: FONTS.sans, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.sansBold, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: FONTS.sansMedium, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.sansBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  numeric: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
