import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextSpan } from '../../articles/blocks';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useStyles } from './TextSpans.styles';

interface TextSpansProps {
  /** The text that the offsets of `spans` refer to. */
  text: string;
  spans: TextSpan[];
  fontSize: number;
}

const CODE_FONT_SCALE = 0.8;
// Nested text cannot shift its baseline, so raised and lowered digits are characters of their own.
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

function getSpanText(text: string, { startOffset, endOffset, marks }: TextSpan): string {
  const spanText = text.slice(startOffset, endOffset);
  const isShifted = marks.includes('sup') || marks.includes('sub');
  if (!isShifted || /[^\d, ]/.test(spanText)) return spanText;
  const digits = marks.includes('sup') ? SUPERSCRIPT_DIGITS : SUBSCRIPT_DIGITS;
  return spanText.replace(/\d/g, (digit) => digits.charAt(Number(digit)));
}

/** Formatted text and links, for nesting inside a `Text`. */
export function TextSpans({ text, spans, fontSize }: TextSpansProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();

  return spans.map((span) => {
    const { marks, href } = span;
    const spanText = getSpanText(text, span);
    if (marks.length === 0 && !href) return spanText;
    return (
      <Text
        key={span.startOffset}
        role={href ? 'link' : undefined}
        onPress={href ? () => openLink(href) : undefined}
        style={[
          marks.includes('em') && styles.emphasis,
          marks.includes('strong') && styles.strong,
          marks.includes('code') && [styles.code, { fontSize: fontSize * CODE_FONT_SCALE }],
          href !== null && styles.link,
        ]}
      >
        {spanText}
      </Text>
    );
  });
}
