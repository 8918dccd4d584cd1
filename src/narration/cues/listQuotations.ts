import { countWords } from '../../utils/countWords';
import type { SpokenBlock } from '../addCues';
import type { Sentence } from '../listSentences';
import { getQuoteId, isItalic, type SpokenParagraph } from '../omissions/paragraphs';
import { findAttribution } from './findAttribution';
import { isQuotation } from './isQuotation';

/** Indexes of paragraphs. `endIndex` is exclusive. */
interface QuoteRange {
  startIndex: number;
  endIndex: number;
}

/** Around a shorter quote, the cues would be a large part of what is heard. */
const MIN_LONG_QUOTE_WORD_COUNT = 15;
/** One pair of quotation marks around a whole text. */
const QUOTED_TEXT_PATTERN = /^["“„«][^"“”«»]+["”“»]\.?$/;
/** A quote that ends with its speaker, as in `…,” said Ames.`, needs no cue. */
const REPORTED_SPEECH_PATTERN =
  /(?:,["”]|[“«»],) [^"“”]{0,80}\b(?:said|says|added|explained|told|wrote|sagte?|erklärte?)\b[^"“”]{0,200}$/;
const OPENING_MARK_PATTERN = /^["“„«»‘'「]/;
const SINGULAR_SPEAKER_PATTERN = /\b(?:I(?= [a-z]|['’])|[Mm]y|[Ii]ch|[Ii]k|[Yy]o)\b/;
const PLURAL_SPEAKER_PATTERN = /\b(?:we|our|wir)\b/i;

/** Lists the sentences of each quotation that a listener could take for the author's own words. */
export function listQuotations(spokenBlocks: SpokenBlock[], language: string): Sentence[][] {
  const paragraphs = spokenBlocks.filter(
    (spokenBlock): spokenBlock is SpokenParagraph => spokenBlock.block.type === 'text',
  );
  return [
    ...listBlockQuotations(paragraphs, language),
    ...listTestimonials(paragraphs),
    ...listEpigraphs(paragraphs),
  ];
}

function isPlainParagraph({ block }: SpokenParagraph): boolean {
  return block.tag === 'p' && getQuoteId(block) === undefined;
}

/** Lists the quotation that opens a story, before anything has named its speaker. */
function listEpigraphs([first, second]: SpokenParagraph[]): Sentence[][] {
  if (!first || !second || !isPlainParagraph(first)) return [];
  const isEpigraph =
    QUOTED_TEXT_PATTERN.test(first.block.text) &&
    countWords(first.block.text) >= MIN_LONG_QUOTE_WORD_COUNT &&
    !OPENING_MARK_PATTERN.test(second.block.text);
  return isEpigraph ? [first.sentences] : [];
}

function listBlockQuotations(paragraphs: SpokenParagraph[], language: string): Sentence[][] {
  const ranges = listQuoteRanges(paragraphs);
  if (ranges.length === 0) return [];
  const authorParagraphs = paragraphs.filter(
    (paragraph) => isPlainParagraph(paragraph) && !/["“„«]/.test(paragraph.block.text),
  );
  const otherSpeakerPatterns = [SINGULAR_SPEAKER_PATTERN, PLURAL_SPEAKER_PATTERN].filter(
    (pattern) => !authorParagraphs.some(({ block }) => pattern.test(block.text)),
  );
  return ranges.flatMap(({ startIndex, endIndex }) => {
    const quote = paragraphs.slice(startIndex, endIndex);
    const allSentences = quote.flatMap(({ sentences }) => sentences);
    const attribution = findAttribution(quote.at(-1), quote.at(-2));
    const sentences = allSentences.slice(0, allSentences.length - attribution.length);
    const text = sentences.map((sentence) => sentence.text).join('\n');
    const next = paragraphs[endIndex];
    const isAttributed =
      attribution.length > 0 ||
      findAttribution(next, quote.at(-1)).length === next?.sentences.length;
    if (!isAttributed && countWords(text) < MIN_LONG_QUOTE_WORD_COUNT) return [];
    if (OPENING_MARK_PATTERN.test(text) && REPORTED_SPEECH_PATTERN.test(text)) return [];
    const evidence = {
      text,
      blocks: quote.map(({ block }) => block),
      previous: paragraphs[startIndex - 1]?.block,
      isAttributed,
      hasOwnSpeaker: otherSpeakerPatterns.some((pattern) => pattern.test(text)),
    };
    return isQuotation(evidence, language) ? [sentences] : [];
  });
}

function listQuoteRanges(paragraphs: SpokenParagraph[]): QuoteRange[] {
  const ranges: QuoteRange[] = [];
  for (const [index, { block, blockIndex }] of paragraphs.entries()) {
    const quoteId = getQuoteId(block);
    if (quoteId === undefined) continue;
    const range = ranges.at(-1);
    const previous = paragraphs[index - 1];
    // Some editors give each paragraph of a quote its own `blockquote`. A quote that is complete
    // ends with a quotation mark or its speaker's name.
    const isSplit = previous?.blockIndex === blockIndex - 1 && previous.block.text.endsWith('.');
    const isContinued = isSplit || (previous && getQuoteId(previous.block) === quoteId);
    if (range?.endIndex === index && isContinued) range.endIndex += 1;
    else ranges.push({ startIndex: index, endIndex: index + 1 });
  }
  return ranges;
}

/** Lists the signed statements that are in no `blockquote`, such as a customer's testimonial. */
function listTestimonials(paragraphs: SpokenParagraph[]): Sentence[][] {
  return paragraphs.flatMap((paragraph, index) => {
    const previous = paragraphs[index - 1];
    const attribution = findAttribution(paragraph, previous);
    if (attribution.length === 0) return [];
    const ownSentences = paragraph.sentences.slice(0, -attribution.length);
    const statement =
      ownSentences.length > 0 ? { ...paragraph, sentences: ownSentences } : previous;
    if (!statement || !isPlainParagraph(statement)) return [];

    const { block, sentences } = statement;
    const text = sentences.map((sentence) => sentence.text).join(' ');
    // Without a role or a company, the name is the author's own signature.
    const isSignedByOther =
      attribution.some((sentence) => sentence.text.includes(', ')) &&
      index < paragraphs.length - 1 &&
      SINGULAR_SPEAKER_PATTERN.test(text) &&
      (ownSentences.length > 0 || isItalic(block));
    return isSignedByOther || QUOTED_TEXT_PATTERN.test(text) ? [sentences] : [];
  });
}
