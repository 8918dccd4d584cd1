import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { FormattedSpan } from '../../articles/blocks';
import { convertToSuperscript } from '../../articles/convertToSuperscript';
import { useOpenLink } from '../../hooks/useOpenLink';
import { getMarkStyles, type Typeface, useStyles } from './TextSpans.styles';

interface TextSpansProps {
  /** The text that the offsets of `spans` refer to. */
  text: string;
  spans: FormattedSpan[];
  fontSize: number;
  typeface?: Typeface;
}

/** Formatted text and links, for nesting inside a `Text`. */
export function TextSpans({
  text,
  spans,
  fontSize,
  typeface = 'serif',
}: TextSpansProps): ReactNode {
  const styles = useStyles();
  const markStyles = getMarkStyles(typeface, fontSize);
  const openLink = useOpenLink();

  return spans.map(({ startOffset, endOffset, marks, href }) => {
    const spanText = text.slice(startOffset, endOffset);
    if (marks.length === 0 && !href) return spanText;
    return (
      <Text
        key={startOffset}
        role={href ? 'link' : undefined}
        onPress={href ? () => openLink(href) : undefined}
        style={[marks.map((mark) => markStyles[mark]), href !== null && styles.link]}
      >
        {/* Nested text cannot shift its baseline. */}
        {marks.includes('sup') ? convertToSuperscript(spanText) : spanText}
      </Text>
    );
  });
}
