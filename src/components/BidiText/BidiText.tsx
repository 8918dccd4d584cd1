import type { ComponentProps, ReactNode } from 'react';
import { isRightToLeft } from '../../articles/isRightToLeft';
import { Text } from '../Text';
import { styles } from './BidiText.styles';

interface BidiTextProps extends ComponentProps<typeof Text> {
  /** `children` as plain text, and their default. */
  text: string;
}

/** Android ignores `writingDirection`, and takes the direction from the first character. */
const RIGHT_TO_LEFT_MARK = '\u200f';

/** A publisher's text in its own direction. React Native would align it by the app's. */
export function BidiText({ text, children = text, style, ...textProps }: BidiTextProps): ReactNode {
  const isReversed = isRightToLeft(text);
  return (
    <Text {...textProps} style={[isReversed && styles.rightToLeft, style]}>
      {isReversed && RIGHT_TO_LEFT_MARK}
      {children}
    </Text>
  );
}
