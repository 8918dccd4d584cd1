import { countWords } from '../../utils/countWords';
import type { Paragraph } from './paragraphs';

type Line = Pick<Paragraph, 'block'>;

export const MAX_NAME_COUNT = 10;
const MAX_NAME_WORD_COUNT = 5;
const MIN_LEAD_IN_WORD_COUNT = 8;
/** A lead-in with one of these words presents links as links. */
const NAVIGATION_PATTERN =
  /\b(?:more|related|other|read|check out|jump|skip|click|links|mehr|weitere|aussi|más|anche|mais|meer)\b[^.!?]{0,150}$/i;

/** Whether `list` is the names with which the author's `leadIn` ends, even though they are links. */
export function completesSentence(list: Line[], leadIn: Line | undefined): boolean {
  const text = leadIn?.block.text ?? '';
  return (
    text.endsWith(':') &&
    list.length <= MAX_NAME_COUNT &&
    list.every(({ block }) => countWords(block.text) <= MAX_NAME_WORD_COUNT) &&
    countWords(text) >= MIN_LEAD_IN_WORD_COUNT &&
    !NAVIGATION_PATTERN.test(text)
  );
}
