import { takeWhile } from 'es-toolkit/array';
import type { FormattedSpan, TextBlock, TextRange } from '../articles/blocks';
import {
  isBoilerplateLine,
  isReadMoreLabel,
  removeBoilerplate,
  removeSignature,
} from './omissions/matchBoilerplate';
import { segmentSentences } from './segmentSentences';
import { joinWrappedLines } from './sentences/joinWrappedLines';
import { splitIntoLines } from './structure/splitIntoLines';
import { cleanSpokenText } from './wording/cleanSpokenText';
import { readDateline } from './wording/readDateline';
import {
  applyRewordings,
  getSpanText,
  isFootnoteMark,
  listRewordings,
  maskRewordings,
} from './wording/readFormatting';
import { listPointerLinks, removeLinkPointer } from './wording/removeLinkPointer';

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

/** Lists what the voice says for `block`, without the sentences that are boilerplate. */
export function listSentences(block: TextBlock, context: BlockContext): Sentence[] {
  const { blockIndex, language, isOpening } = context;
  const isParagraph = block.tag === 'p' && block.listMarker === null;
  const dateline = isOpening && isParagraph ? readDateline(block.text) : null;
  const bodyOffset = dateline?.length ?? 0;
  const text = joinWrappedLines(blankUnspokenSpans(block), language);
  const rewordings = listRewordings(block, language);
  const pointerLinks = listPointerLinks(block);
  const body = maskRewordings(text, rewordings).slice(bodyOffset).padStart(text.length, '\n');

  function buildSentence(startOffset: number, endOffset: number): Sentence {
    // The sentences come in order, so each takes its own from the start of `rewordings`.
    const rewordingCount = takeWhile(rewordings, (item) => item.startOffset < endOffset).length;
    const range = { startOffset, endOffset };
    const words = applyRewordings(text, range, rewordings.splice(0, rewordingCount));
    const spokenText = cleanSpokenText(removeBoilerplate(words), language);
    return { blockIndex, ...range, text: removeLinkPointer(spokenText, range, pointerLinks) };
  }

  const sentences = splitIntoLines(body, block, language)
    .filter((line) => !isBoilerplateLine(line.text))
    .flatMap((line) =>
      segmentSentences(removeSignature(line.text), language).map(({ startOffset, endOffset }) =>
        buildSentence(line.startOffset + startOffset, line.startOffset + endOffset),
      ),
    );
  if (dateline) {
    sentences.unshift({ blockIndex, startOffset: 0, endOffset: bodyOffset, text: dateline.text });
  }
  return sentences.filter((sentence) => sentence.text !== '');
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
