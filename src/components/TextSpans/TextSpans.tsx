import { type ReactNode, use } from 'react';
import { Text } from 'react-native';
import type { FormattedSpan } from '../../articles/blocks';
import { convertToSuperscript } from '../../articles/convertToSuperscript';
import { useOpenLink } from '../../hooks/useOpenLink';
import { type FontStyleName, ReadingStyleContext, type Typeface } from '../../theme';
import { getSpanStyle, useStyles } from './TextSpans.styles';

interface TextSpansProps {
  /** The text that the offsets of `spans` refer to. */
  text: string;
  spans: FormattedSpan[];
  fontSize: number;
  /** That of the enclosing text, like `fontSize` and `typeface`. */
  font?: FontStyleName;
  /** By default, that of `ReadingStyleContext`. */
  typeface?: Typeface;
}

/** Formatted text and links, for nesting inside a `Text`. */
export function TextSpans({
  text,
  spans,
  fontSize,
  font = 'regular',
  typeface,
}: TextSpansProps): ReactNode {
  const styles = useStyles();
  const parent = { typeface: typeface ?? use(ReadingStyleContext).typeface, font, fontSize };
  const openLink = useOpenLink();

  return spans.map(({ startOffset, endOffset, marks, href }) => {
    const spanText = text.slice(startOffset, endOffset);
    if (marks.length === 0 && !href) return spanText;
    return (
      <Text
        key={startOffset}
        role={href ? 'link' : undefined}
        onPress={href ? () => openLink(href) : undefined}
        style={[getSpanStyle(marks, parent), href !== null && styles.link]}
      >
        {/* Nested text cannot shift its baseline. */}
        {marks.includes('sup') ? convertToSuperscript(spanText) : spanText}
      </Text>
    );
  });
}
