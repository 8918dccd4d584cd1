import type { RichText, TextFormat, FormattedSpan } from '../blocks';

/** Collects the inline content of one block and collapses its whitespace as a browser does. */
export interface TextBuffer {
  appendText(source: string, format: TextFormat): void;
  appendLineBreak(): void;
  endsWithLineBreak(): boolean;
  /** Empties the buffer. */
  takeContent(): RichText;
}

function isSameFormat(first: TextFormat, second: TextFormat): boolean {
  return first.href === second.href && first.marks.join() === second.marks.join();
}

export function createTextBuffer(): TextBuffer {
  let text = '';
  let spans: FormattedSpan[] = [];
  // Whitespace is written only once more text follows it, so a block never needs trimming.
  let separator: { character: ' ' | '\n'; format?: TextFormat } | null = null;

  function writeFragment(fragment: string, format: TextFormat): void {
    const startOffset = text.length;
    const lastSpan = spans.at(-1);
    text += fragment;
    if (lastSpan && isSameFormat(lastSpan, format)) lastSpan.endOffset = text.length;
    else spans.push({ ...format, startOffset, endOffset: text.length });
  }

  return {
    appendText(source, format) {
      const collapsedText = source.replace(/\s{2,}|[\t\n\f\r]/g, ' ');
      const words = collapsedText.trim();
      if (/^\s/.test(collapsedText)) separator ??= { character: ' ', format };
      if (!words) return;
      if (separator && text) writeFragment(separator.character, separator.format ?? format);
      writeFragment(words, format);
      separator = collapsedText.endsWith(words) ? null : { character: ' ', format };
    },
    appendLineBreak() {
      separator = { character: '\n' };
    },
    endsWithLineBreak: () => separator?.character === '\n',
    takeContent() {
      const content = { text, spans };
      text = '';
      spans = [];
      separator = null;
      return content;
    },
  };
}
