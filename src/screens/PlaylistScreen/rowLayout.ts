import { useWindowDimensions } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../theme';

export const ARTWORK_SIZE = 52;
export const TITLE_LINE_COUNT = 2;

const { headline, metadata } = TYPOGRAPHY;
const TEXT_HEIGHT = TITLE_LINE_COUNT * headline.lineHeight + metadata.lineHeight;
const TEXT_SPACING = headline.paddingTop + SPACING.xxs;

/** Every upcoming and played row has this height, so the list knows its layout without mounting the rows. */
export function useRowHeight(): number {
  const textHeight = Math.ceil(TEXT_HEIGHT * useWindowDimensions().fontScale) + TEXT_SPACING;
  return Math.max(textHeight, ARTWORK_SIZE) + 2 * SPACING.sm;
}
