import type { FormattedSpan, TextBlock, TextRange } from '../articles/blocks';
import {
  isBoilerplateLine,
  isReadMoreLabel,
  removeBoilerplate,
  removeSignature,
} from './omissions/matchBoilerplate';
import { segmentSentences } from './segmentSentences';
import { joinWrappedLines } from './sentences/joinWrappedLines';
import { cleanSpokenText } from './wording/cleanSpokenText';
import { readDateline } from './wording/readDateline';
import {
  applyRewordings,
  getSpanText,
  isFootnoteMark,
  listRewordings,
  maskRewordings,
} from './wording/readFormatting';

export interface Sentence extends TextRange {
  /** What the voice is given for the range. */
  text: string;
}

interface BlockContext {
  blockIndex: number;
  language: string;
  /** Whether the block is near enough to the start of the story to have a dateline. */
  isOpening?: boolean;
}

const POINTER_PATTERN = /^[^,]{0,60} (?:here|hier|ici|aqu[ií]|qui)[.!]?$/i;
const NUMBERED_TEXT_PATTERN = /^(?:\p{L}+ )?\(?\d+[.):]/u;

/** Lists what the voice says for `block`, without the sentences that are boilerplate. */
export function listSentences(block: TextBlock, context: BlockContext): Sentence[] {
  const { blockIndex, language, isOpening } = context;
  const isParagraph = block.tag === 'p' && block.listMarker === null;
  const dateline = isOpening && isParagraph ? readDateline(block.text) : null;
  const bodyOffset = dateline?.length ?? 0;
  const text = joinWrappedLines(blankUnspokenSpans(block));
  const rewordings = listRewordings(block, language);
  const body = maskRewordings(text, rewordings).slice(bodyOffset);

  function buildSentence(startOffset: number, endOffset: number): Sentence {
    const words = applyRewordings(text, { startOffset, endOffset }, rewordings);
    const spokenText = cleanSpokenText(removeBoilerplate(words), language);
    return { blockIndex, startOffset, endOffset, text: spokenText };
  }

  const sentences = [...body.matchAll(/.+/g)]
    .filter(([line]) => !isBoilerplateLine(line))
    .flatMap(({ 0: line, index: lineOffset }) =>
      segmentSentences(removeSignature(line), language).map(({ startOffset, endOffset }) =>
        buildSentence(bodyOffset + lineOffset + startOffset, bodyOffset + lineOffset + endOffset),
      ),
    );
  if (dateline) {
    sentences.unshift({ blockIndex, startOffset: 0, endOffset: bodyOffset, text: dateline.text });
  }
  return addItemNumber(
    sentences.filter((sentence) => sentence.text !== '' && !isPointerToLink(sentence, block)),
    block,
  );
}

/** As in "The full report is here.", which a listener cannot follow. */
function isPointerToLink({ text, endOffset }: Sentence, { spans }: TextBlock): boolean {
  const offset = endOffset - 2;
  return (
    POINTER_PATTERN.test(text) &&
    spans.some(
      (span) => span.href !== null && span.startOffset <= offset && offset < span.endOffset,
    )
  );
}

function addItemNumber(sentences: Sentence[], { listMarker }: TextBlock): Sentence[] {
  const [first, ...others] = sentences;
  if (!first || !listMarker?.endsWith('.') || NUMBERED_TEXT_PATTERN.test(first.text)) {
    return sentences;
  }
  return [{ ...first, text: `${listMarker} ${first.text}` }, ...others];
}

/** Replaces deleted text and footnote marks with spaces, which keeps every offset valid. */
function blankUnspokenSpans({ text, spans }: TextBlock): string {
  return spans
    .map((span) =>
      span.marks.includes('del') || isFootnoteMark(span, text) || isReadMoreLink(span, text)
        ? ' '.repeat(span.endOffset - span.startOffset)
        : getSpanText(span, text),
    )
    .join('');
}

function isReadMoreLink({ href, startOffset, endOffset }: FormattedSpan, text: string): boolean {
  return href !== null && endOffset === text.length && isReadMoreLabel(text.slice(startOffset));
}
