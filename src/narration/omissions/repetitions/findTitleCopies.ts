import { isSubset } from 'es-toolkit/array';
import { buildComparisonKey } from '../../buildComparisonKey';
import { getItemNumber, isHeading, isInList, type Paragraph } from '../paragraphs';
import { listWords, measureOverlap } from './measureOverlap';

const MIN_TITLE_WORD_COUNT = 4;
const MIN_OVERLAP = 0.7;
const MIN_HEADING_OVERLAP = 0.8;
/** As a multiple of the title's length. A longer line says more than the title. */
const MAX_COPY_LENGTH_RATIO = 2.3;
const MAX_HEADLINE_LENGTH = 200;
/** A second headline or a standfirst is among these. */
const OPENING_PARAGRAPH_COUNT = 2;
const HEADER_PARAGRAPH_COUNT = 10;
const SENTENCE_END_PATTERN = /[.!…:。]["”“»]?$/;
/** A standfirst of several sentences can end with its author's name, and so without a full stop. */
const SENTENCE_BREAK_PATTERN = /[a-zß-ÿ]{3}\. [A-ZÀ-Þ]|[?!] (?:By|Von|Par|Por|Di|Door) [A-ZÀ-Þ]/;
/** The name of a talk or a book, whose full stop does not make it a sentence. */
const QUOTED_LINE_PATTERN = /^["“„«][^"“”„«»]+["”“»]$/m;

/** Finds the copies of `title`, which may have a few words more or fewer. */
export function findTitleCopies(paragraphs: Paragraph[], title: string): Paragraph[] {
  const titleKey = buildComparisonKey(title);
  const titleWords = listWords(title);
  return paragraphs.filter(({ block, key }, index) => {
    const { text } = block;
    if (key.length > MAX_COPY_LENGTH_RATIO * titleKey.length || isInList(block)) return false;
    // A list of frequent questions often has the one in the title.
    if (index >= HEADER_PARAGRAPH_COUNT && text.endsWith('?')) return false;
    if (key === titleKey) {
      // A title is often taken from a sentence of the story.
      return (
        index < OPENING_PARAGRAPH_COUNT || text === title || isHeading(block) || !text.endsWith('.')
      );
    }
    if (titleWords.length < MIN_TITLE_WORD_COUNT || getItemNumber(text) !== undefined) return false;

    const isOpening =
      index < OPENING_PARAGRAPH_COUNT &&
      text.length <= MAX_HEADLINE_LENGTH &&
      text.indexOf('\n') === text.lastIndexOf('\n') &&
      (!SENTENCE_BREAK_PATTERN.test(text) || SENTENCE_BREAK_PATTERN.test(title)) &&
      (!SENTENCE_END_PATTERN.test(text) || QUOTED_LINE_PATTERN.test(text));
    if (!isOpening && !isHeading(block)) return false;
    const words = listWords(text);
    const titleOverlap = measureOverlap(titleWords, key);
    // The heading of a section is often a part of the title, or a question about its subject.
    if (!isOpening || (text.endsWith('?') && !title.includes('?') && titleOverlap < 1)) {
      return titleOverlap >= MIN_HEADING_OVERLAP && isSubset(titleWords, words);
    }
    if (titleOverlap >= MIN_OVERLAP) return true;
    const hasSibling =
      block.tag !== 'p' &&
      paragraphs.some((other) => other.block.tag === block.tag && other.key !== key);
    return (
      !hasSibling &&
      words.length >= MIN_TITLE_WORD_COUNT &&
      measureOverlap(words, titleKey) >= MIN_OVERLAP
    );
  });
}
