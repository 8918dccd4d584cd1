import { countWords } from '../../utils/countWords';
import type { SpokenBlock } from '../addCues';
import type { Sentence } from '../listSentences';
import { getQuoteId, isItalic, type SpokenParagraph } from '../omissions/paragraphs';
import { findAttribution } from './findAttribution';
import { FIRST_PERSON_PATTERN, isQuotation, OPENING_MARK_PATTERN } from './isQuotation';

/** Around a shorter quote, the cues would be a large part of what is heard. */
const MIN_LONG_QUOTE_WORD_COUNT = 15;
const QUOTED_TEXT_PATTERN = /^["“„«][^"“”«»]+["”“»]\.?$/;
/** A quote that ends with its speaker needs no cue. */
const REPORTED_SPEECH_PATTERN =
  /(?:,["”]|[“«»],) [^"“”]{0,80}\b(?:said|says|added|explained|told|wrote|sagte?|erklärte?)\b[^"“”]{0,200}$/;

/** Lists the sentences of each quotation that a listener could take for the author's own words. */
export function listQuotations(spokenBlocks: SpokenBlock[]): Sentence[][] {
  const paragraphs = spokenBlocks.filter(
    (spokenBlock): spokenBlock is SpokenParagraph => spokenBlock.block.type === 'text',
  );
  return [
    ...listBlockQuotations(paragraphs),
    ...listTestimonials(paragraphs),
    ...listEpigraphs(paragraphs),
  ];
}

/** Lists the quotation that opens a story, before anything has named its speaker. */
function listEpigraphs([first, second]: SpokenParagraph[]): Sentence[][] {
  const isEpigraph =
    first?.block.tag === 'p' &&
    getQuoteId(first.block) === undefined &&
    QUOTED_TEXT_PATTERN.test(first.block.text) &&
    countWords(first.block.text) >= MIN_LONG_QUOTE_WORD_COUNT;
  return isEpigraph && second && !OPENING_MARK_PATTERN.test(second.block.text)
    ? [first.sentences]
    : [];
}

function listBlockQuotations(paragraphs: SpokenParagraph[]): Sentence[][] {
  const ranges = listQuoteRanges(paragraphs);
  if (ranges.length === 0) return [];
  const isFirstPersonStory = paragraphs.some(
    ({ block }) =>
      getQuoteId(block) === undefined &&
      FIRST_PERSON_PATTERN.test(block.text) &&
      !/["“„«]/.test(block.text),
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
    const needsCues =
      (isAttributed || countWords(text) >= MIN_LONG_QUOTE_WORD_COUNT) &&
      !(OPENING_MARK_PATTERN.test(text) && REPORTED_SPEECH_PATTERN.test(text)) &&
      isQuotation({
        text,
        blocks: quote.map(({ block }) => block),
        previous: paragraphs[startIndex - 1]?.block,
        isAttributed,
        isFirstPersonStory,
      });
    return needsCues ? [sentences] : [];
  });
}

/** Lists the indexes of each `blockquote` in `paragraphs`. `endIndex` is exclusive. */
function listQuoteRanges(
  paragraphs: SpokenParagraph[],
): { startIndex: number; endIndex: number }[] {
  const ranges: ReturnType<typeof listQuoteRanges> = [];
  for (const [index, paragraph] of paragraphs.entries()) {
    if (getQuoteId(paragraph.block) === undefined) continue;
    const range = ranges.at(-1);
    if (range?.endIndex === index && continuesQuote(paragraph, paragraphs[index - 1])) {
      range.endIndex += 1;
    } else ranges.push({ startIndex: index, endIndex: index + 1 });
  }
  return ranges;
}

/**
 * Some editors give each paragraph of a quote its own `blockquote`. A quote that is complete ends
 * with a quotation mark or its speaker's name.
 */
function continuesQuote(
  { block, blockIndex }: SpokenParagraph,
  previous?: SpokenParagraph,
): boolean {
  if (!previous) return false;
  return (
    getQuoteId(block) === getQuoteId(previous.block) ||
    (blockIndex === previous.blockIndex + 1 && previous.block.text.endsWith('.'))
  );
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
    if (statement?.block.tag !== 'p' || getQuoteId(statement.block) !== undefined) return [];

    const { block, sentences } = statement;
    const text = sentences.map((sentence) => sentence.text).join(' ');
    // Without a role or a company, the name is the author's own signature.
    const isSignedByOther =
      attribution.some((sentence) => sentence.text.includes(', ')) &&
      index < paragraphs.length - 1 &&
      FIRST_PERSON_PATTERN.test(text) &&
      (ownSentences.length > 0 || isItalic(block));
    return isSignedByOther || QUOTED_TEXT_PATTERN.test(text) ? [sentences] : [];
  });
}
