import { countBy, takeRightWhile, takeWhile } from 'es-toolkit/array';
import { countWords } from '../../utils/countWords';
import { EMOJI_PATTERN } from '../emojiPattern';
import { removeSignature } from './matchBoilerplate';
import { isHeading, isInList, isLink, listRuns, type Paragraph } from './paragraphs';
import { readsAsClause } from './readsAsProse';

/** In a story with no paragraph this long, such as a poem, short lines are the text. */
const MIN_PROSE_LENGTH = 150;
const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_CELL_WORD_COUNT = 9;
const MIN_WIDGET_FRAGMENT_COUNT = 4;
const MIN_TAB_COUNT = 3;
const MIN_QUESTION_COUNT = 3;
const HEADER_PARAGRAPH_COUNT = 4;

const SENTENCE_END_PATTERN = /[.!?…:,;。！？：।॥؟۔።။]["'”’»“)」]*$/;
/** A price or a percentage. A plain number could be a quantity in a recipe. */
const FIGURE_PATTERN = /^(?:[$£€] ?\d[\d.,]*|\d[\d.,]* ?[%€])$/;
const RATING_PATTERN = /^(?:\d\.\d|N\/A)$/;
/** The name of a tab, a column or a series of a chart. */
const TAB_PATTERN = /^[A-Z][A-Za-z-]*(?: [A-Za-z-]+)?$/;
const LIST_INTRODUCTION_PATTERN = /\b(?:here|these|following|below|list|include)\b/i;
/** The verdict of a review, the yield of a recipe or the result of a match. */
const RESULT_PATTERN =
  /^(?:(?:final |my |overall )?(?:rating|verdict|grade|score)|fazit|wertung):(?!.*vote)|^(?:serves|makes) \d|^\D+ \d\d?, \D+ \d\d?$/i;
/** A deadline, the date of an event or a price. */
const FACT_PATTERN =
  /^(?:\w* ?deadline|due|when|starts|ends|(?:closing|event|release) date|price|cost|\w*frist|\w+schluss|termin|wann|preis):/im;
const DEDICATION_PATTERN =
  /^(?:dedicated to|in (?:loving )?memory of|in memoriam|gewidmet|dédié à|dedica[dt][oa] a)/i;
const DATE =
  /(?:\d\d?[./]\d\d?[./]\d{4}|\d{4}-\d\d-\d\d|\d\d?\.? [A-Za-zÀ-ž]+\.?,? \d{4}|[A-Za-z]+\.? \d\d?, \d{4})/
    .source;
/** At the end of a story, a date without such a label is that of an event. */
const STAMP_LABEL_PATTERN =
  /^(?:(?:first |last )?(?:published|posted|updated|edited)|stand|veröffentlicht|aktualisiert)\b/i;
const TIMESTAMP_PATTERNS = [
  // A date after at most a label and a weekday.
  new RegExp(`^(?:[A-Za-zÀ-ž]+[,:]? ){0,3}${DATE}$`),
  // A date and a time in a short line that is not a sentence.
  new RegExp(`^.{0,30}${DATE}.{1,6}\\d\\d?[:.]\\d\\d.{0,40}(?<![a-z]{3}[.!?])$`),
];

function isFragment({ block }: Paragraph, maxWordCount = MAX_FRAGMENT_WORD_COUNT): boolean {
  return (
    block.tag === 'p' &&
    block.containers.length === 0 &&
    block.text.length < MIN_PROSE_LENGTH &&
    !SENTENCE_END_PATTERN.test(block.text) &&
    countWords(block.text) <= maxWordCount &&
    removeSignature(block.text) === block.text &&
    !block.text.match(EMOJI_PATTERN) &&
    !/[:;]-?[)D]/.test(block.text)
  );
}

/** Whether `text` is the author's, although it is as short and unpunctuated as a label. */
export function isStoryLine(text: string): boolean {
  return FACT_PATTERN.test(text) || DEDICATION_PATTERN.test(text) || readsAsClause(text);
}

/** Finds what remains of a page's layout around prose: labels, timestamps, sign-offs and widgets. */
export function findFragments(paragraphs: Paragraph[]): Paragraph[] {
  if (paragraphs.every(({ block }) => block.text.length < MIN_PROSE_LENGTH)) return [];
  const header = paragraphs.slice(0, HEADER_PARAGRAPH_COUNT);
  const openingLines = [
    ...takeWhile(
      header,
      (paragraph) =>
        isFragment(paragraph) && !isHeading(paragraph.block) && !isLink(paragraph.block),
    ),
    ...[
      ...header,
      ...paragraphs.slice(-1).filter(({ block }) => STAMP_LABEL_PATTERN.test(block.text)),
    ].filter(
      ({ block }) =>
        !isHeading(block) && TIMESTAMP_PATTERNS.some((pattern) => pattern.test(block.text)),
    ),
  ];
  const edgeLines = [...openingLines, ...findSignOff(paragraphs)];
  return [...edgeLines.filter(({ block }) => !isStoryLine(block.text)), ...findWidgets(paragraphs)];
}

/** Finds the runs of short lines that are the cells of a grid or a row of tabs. */
function findWidgets(paragraphs: Paragraph[]): Paragraph[] {
  return listRuns(paragraphs, (paragraph) => isFragment(paragraph, MAX_CELL_WORD_COUNT))
    .filter((run) => isGrid(run) || isTabRow(run, paragraphs))
    .flat();
}

/** A single rating heads the labelled facts of a review. */
function isGrid(run: Paragraph[]): boolean {
  return (
    run.length >= MIN_WIDGET_FRAGMENT_COUNT &&
    (run.some(({ block }) => FIGURE_PATTERN.test(block.text)) ||
      run.filter(({ block }) => RATING_PATTERN.test(block.text)).length > 1)
  );
}

/** Whether `run` is bare names that nothing introduces as a list. */
function isTabRow(run: Paragraph[], paragraphs: Paragraph[]): boolean {
  if (!run[0] || run.length < MIN_TAB_COUNT) return false;
  if (!run.every(({ block }) => TAB_PATTERN.test(block.text) && !isHeading(block))) return false;
  const index = paragraphs.indexOf(run[0]);
  const previousText = paragraphs[index - 1]?.block.text ?? '';
  const next = paragraphs[index + run.length]?.block;
  const followsProse = previousText.endsWith('.') && !LIST_INTRODUCTION_PATTERN.test(previousText);
  const headsColumns = next !== undefined && isInList(next) && !previousText.endsWith(':');
  return followsProse || headsColumns;
}

/** The fragments after a heading or a colon are a list, and those after a question its answer. */
function findSignOff(paragraphs: Paragraph[]): Paragraph[] {
  // The last item of a series has the same labelled facts as the others.
  const getLabel = ({ block: { text } }: Paragraph): string =>
    text.slice(0, text.indexOf(': ') + 1);
  const countByLabel = countBy(paragraphs, getLabel);
  const isFact = (label: string): boolean => label !== '' && (countByLabel[label] ?? 0) > 1;
  const fragments = takeRightWhile(
    paragraphs,
    (paragraph) =>
      isFragment(paragraph) &&
      !isFact(getLabel(paragraph)) &&
      !RESULT_PATTERN.test(paragraph.block.text),
  );
  const previous = paragraphs.at(-fragments.length - 1)?.block;
  if (!previous) return fragments;
  const isAnswer = previous.text.endsWith('?') && isInterview(paragraphs);
  return isAnswer || isHeading(previous) || previous.text.endsWith(':') ? [] : fragments;
}

function isInterview(paragraphs: Paragraph[]): boolean {
  return paragraphs.filter(({ block }) => block.text.endsWith('?')).length >= MIN_QUESTION_COUNT;
}
