import { useWindowDimensions } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../theme';

export const ARTWORK_SIZE = 52;
export const TITLE_LINE_COUNT = 2;

const TEXT_HEIGHT =
  TITLE_LINE_COUNT * TYPOGRAPHY.headline.lineHeight + TYPOGRAPHY.metadata.lineHeight;

/** Every upcoming row has this height, so the list knows its layout without mounting the rows. */
export function useRowHeight(): number {
  const textHeight = Math.ceil(TEXT_HEIGHT * useWindowDimensions().fontScale) + SPACING.xxs;
  return Math.max(textHeight, ARTWORK_SIZE) + 2 * SPACING.sm;
}
