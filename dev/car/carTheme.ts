import type { TextStyle } from 'react-native';
import { FONTS, PALETTES } from '../../src/theme';

export const CAR_COLORS = PALETTES.amoled;

/** Android's design guidelines for cars require targets of at least 76 dp. */
export const CAR_TOUCH_TARGET = 76;

export const CAR_TYPOGRAPHY = {
  title: { fontFamily: FONTS.sansBold, fontSize: 32, lineHeight: 40 },
  primary: { fontFamily: FONTS.sansMedium, fontSize: 24, lineHeight: 32 },
  secondary: { fontFamily: FONTS.sans, fontSize: 19, lineHeight: 26 },
} satisfies Record<string, TextStyle>;
