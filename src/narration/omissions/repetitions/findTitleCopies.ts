import { buildComparisonKey } from '../../buildComparisonKey';
import { getItemNumber, isHeading, isInList, type Paragraph } from '../paragraphs';
import { listWords, measureOverlap } from './measureOverlap';

const MIN_TITLE_WORD_COUNT = 4;
const MIN_PART_KEY_LENGTH = 30;
const MIN_OVERLAP = 0.7;
/** As a multiple of the title's length. A longer line says more than the title. */
const MAX_COPY_LENGTH_RATIO = 1.6;
/** A second headline is among these. */
const OPENING_PARAGRAPH_COUNT = 2;
const HEADER_PARAGRAPH_COUNT = 5;
/** The end of a sentence, or a third line, which a headline does not have. */
const PROSE_PATTERN = /[.!…:。।]["”“»]?$|[a-zß-ÿ]{3}\. |\n.*\n/;

/** Finds the headings that equal `title`, and an opening line that has a few words more or fewer. */
export function findTitleCopies(paragraphs: Paragraph[], title: string): Paragraph[] {
  const titleKey = buildComparisonKey(title);
  const titleWords = listWords(title);
  return paragraphs.filter(({ block, key }, index) => {
    const { text } = block;
    if (index >= OPENING_PARAGRAPH_COUNT) {
      // A list of frequent questions often has the one in the title.
      if (key !== titleKey || text.endsWith('?')) return false;
      return isHeading(block) || (index < HEADER_PARAGRAPH_COUNT && text === title);
    }
    if (isInList(block)) return false;
    if (key === titleKey) return true;
    const isPart = titleKey.includes(key) && key.length >= MIN_PART_KEY_LENGTH;
    const asksAboutTitle = text.endsWith('?') && !title.includes('?');
    return (
      titleWords.length >= MIN_TITLE_WORD_COUNT &&
      key.length <= titleKey.length * MAX_COPY_LENGTH_RATIO &&
      !asksAboutTitle &&
      !PROSE_PATTERN.test(text) &&
      getItemNumber(text) === undefined &&
      (isPart || measureOverlap(titleWords, key) >= MIN_OVERLAP)
    );
  });
}
