import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_400Regular_Italic } from '@expo-google-fonts/dm-sans/400Regular_Italic';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_600SemiBold } from '@expo-google-fonts/newsreader/600SemiBold';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_400Regular_Italic,
  DMSans_500Medium,
  DMSans_600SemiBold,
  JetBrainsMono_500Medium,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
  Newsreader_600SemiBold,
};

/** Each weight is its own family: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  sans: 'DMSans_400Regular',
  sansItalic: 'DMSans_400Regular_Italic',
  sansMedium: 'DMSans_500Medium',
  sansBold: 'DMSans_600SemiBold',
  mono: 'JetBrainsMono_500Medium',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
  serifBold: 'Newsreader_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 38, lineHeight: 48 },
  tabTitle: { fontFamily: FONTS.serifMedium, fontSize: 32, lineHeight: 38 },
  articleTitle: { fontFamily: FONTS.serifMedium, fontSize: 28, lineHeight: 33 },
  sheetTitle: { fontFamily: FONTS.serifMedium, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: FONTS.serifMedium, fontSize: 18, lineHeight: 23 },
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
