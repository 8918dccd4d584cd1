import type { ComponentProps, ReactNode } from 'react';
import type { RichText } from '../../articles/blocks';
import { TYPOGRAPHY } from '../../theme';
import { BidiText } from '../BidiText';
import type { Text } from '../Text';
import { TextSpans } from '../TextSpans';

interface RichTextViewProps extends ComponentProps<typeof Text> {
  content: RichText;
}

/** A caption, table cell or post, with its links and emphasis. */
export function RichTextView({
  content: { text, spans },
  variant = 'body',
  ...textProps
}: RichTextViewProps): ReactNode {
  const { fontSize } = TYPOGRAPHY[variant];
  return (
    <BidiText {...textProps} text={text} variant={variant}>
      <TextSpans text={text} spans={spans} fontSize={fontSize} typeface="sans" />
    </BidiText>
  );
}
