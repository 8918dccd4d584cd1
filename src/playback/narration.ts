import {
  getBodyText,
  type TextBlock,
  type TextRange,
  type TextSpan,
  TITLE_BLOCK_INDEX,
} from '../articles/blocks';
import type { ArticleDocument } from '../articles/buildArticleDocument';
import { cleanSpokenText } from '../speech/cleanSpokenText';
import { detectLanguage } from '../speech/detectLanguage';
import { segmentSentences } from '../speech/segmentSentences';
import { countWords } from '../utils/countWords';
import { estimateSpeechSeconds } from '../utils/estimateSpeechSeconds';

/** A character of a document, as an offset into the text of one block. */
export type TextPosition = Omit<TextRange, 'endOffset'>;

interface Sentence extends TextRange {
  /** What the voice is given: the range without URLs, emoji and footnote marks. */
  text: string;
}

export interface Utterance extends Sentence {
  /** An estimate at speed 1, like `Narration.durationSec`. */
  startSec: number;
}

/** An article or a summary, prepared for the voice. */
export interface Narration {
  document: ArticleDocument;
  /** An ISO 639 code. */
  language: string;
  /** The first announces the source and the title; each of the others is a sentence. */
  utterances: Utterance[];
  durationSec: number;
}

/** `expectedLanguage` is the language to assume if the text does not show its own. */
export function detectDocumentLanguage(
  document: ArticleDocument,
  expectedLanguage: string | null,
): string {
  const sample = `${getBodyText(document.blocks)}\n${document.title}`;
  return detectLanguage(sample, document.translatedLanguage ?? expectedLanguage);
}

export function buildNarration(
  document: ArticleDocument,
  expectedLanguage: string | null,
): Narration {
  const language = detectDocumentLanguage(document, expectedLanguage);
  const sentences = document.blocks.flatMap((block, blockIndex) =>
    block.type === 'text' ? listSentences(block, blockIndex, language) : [],
  );

  const utterances: Utterance[] = [];
  let durationSec = 0;
  for (const sentence of [buildAnnouncement(document), ...sentences]) {
    utterances.push({ ...sentence, startSec: durationSec });
    durationSec += estimateSpeechSeconds(countWords(sentence.text), 1);
  }
  return { document, language, utterances, durationSec };
}

/** Speech engines limit the length of a request, and a feed does not limit that of a title. */
const MAX_ANNOUNCEMENT_LENGTH = 1000;

function buildAnnouncement({ sourceName, title }: ArticleDocument): Sentence {
  const text = cleanSpokenText(`${sourceName}. ${title}`.slice(0, MAX_ANNOUNCEMENT_LENGTH));
  return { blockIndex: TITLE_BLOCK_INDEX, startOffset: 0, endOffset: title.length, text };
}

function listSentences(block: TextBlock, blockIndex: number, language: string): Sentence[] {
  const lines = [...blankFootnoteMarks(block).matchAll(/.+/g)];
  return lines
    .flatMap(({ 0: line, index: lineOffset }) =>
      segmentSentences(line, language).map(({ startOffset, endOffset }) => ({
        blockIndex,
        startOffset: lineOffset + startOffset,
        endOffset: lineOffset + endOffset,
        text: cleanSpokenText(line.slice(startOffset, endOffset)),
      })),
    )
    .filter((sentence) => sentence.text !== '');
}

/** Replaces superscript footnote marks with spaces, which keeps every offset valid. */
function blankFootnoteMarks({ text, spans }: TextBlock): string {
  return spans
    .map((span) =>
      isFootnoteMark(span, text)
        ? ' '.repeat(span.endOffset - span.startOffset)
        : text.slice(span.startOffset, span.endOffset),
    )
    .join('');
}

/** An exponent or an ordinal's suffix is neither a link nor preceded by punctuation. */
function isFootnoteMark({ marks, href, startOffset }: TextSpan, text: string): boolean {
  return (
    marks.includes('sup') && (href !== null || /[.,;:!?”"]/.test(text.charAt(startOffset - 1)))
  );
}
