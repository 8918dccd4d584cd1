import { difference } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { countWords } from '../../utils/countWords';
import { buildComparisonKey } from '../buildComparisonKey';
import { listMatches, type Segment, sliceSegment, splitSentences } from './segments';
import { ADDRESS_PATTERN, CREDIT_PATTERN, PROMOTION_PATTERN } from './videoPhrases';

interface DescriptionLine {
  line: Segment;
  /** The sentences and chapters of `line` that do not describe the video. */
  promotions: Segment[];
  proseWordCount: number;
}

/** A shorter line that is not a sentence is a label, a name or an entry of a list. */
const MIN_UNPUNCTUATED_WORD_COUNT = 15;
const MIN_SUMMARY_WORD_COUNT = 4;
/** Fewer words beside a promotion or above an address are usually part of it. */
const MIN_INDEPENDENT_WORD_COUNT = 30;

const SENTENCE_END_PATTERN = /(?:[^\s.]{2}\.|[!?…。！？]|\.{3})[^\p{L}\d]{0,12}$/u;
const URL_LINE_PATTERN = /^[^\p{L}\d]{0,8}(?:https?:\/\/|www\.)\S+$/u;
/** A line that starts or ends with a time, or the rest of a line from the first of three times. */
const CHAPTERS_PATTERN =
  /^\W{0,4}\d\d?:\d\d.*|^.{1,60} \(?\d\d?(?::\d\d){1,2}\)?$|(?<!\S)0\d?:\d\d(?:.{1,200}? \d\d?:\d\d){2}.*/g;

/**
 * Finds everything in a video's description but its prose. Most of such a text is links, sponsors,
 * chapters and credits.
 */
export function findVideoPromotions(
  lines: Segment[],
  language: string,
  boilerplateKeys: ReadonlySet<string>,
): Segment[] {
  const candidates = lines.filter(
    (line, index) =>
      isProseLine(line, lines[index + 1], index === 0) &&
      !boilerplateKeys.has(buildComparisonKey(line.text)),
  );
  const descriptions = candidates.map((line) => describeLine(line, language));
  const longestWordCount = Math.max(1, ...descriptions.map((line) => line.proseWordCount));
  const minWordCount = Math.min(longestWordCount, MIN_INDEPENDENT_WORD_COUNT);
  const otherLines = new Set(difference(lines, candidates));
  // A short sentence under a label or an address belongs to it.
  const strayLines = lines.filter(
    ({ text }, index) =>
      countWords(text) < Math.min(longestWordCount / 2, MIN_UNPUNCTUATED_WORD_COUNT) &&
      lines.slice(Math.max(0, index - 1), index).some((previous) => otherLines.has(previous)),
  );
  return [
    ...otherLines,
    ...strayLines,
    ...descriptions.flatMap(({ line, promotions, proseWordCount }) =>
      promotions.length > 0 && proseWordCount < minWordCount ? line : promotions,
    ),
  ];
}

function isProseLine({ text }: Segment, nextLine: Segment | undefined, isFirst: boolean): boolean {
  const wordCount = countWords(text);
  if (CREDIT_PATTERN.test(text) || isNameList(text)) return false;
  if (wordCount >= MIN_INDEPENDENT_WORD_COUNT) return true;
  if (URL_LINE_PATTERN.test(nextLine?.text ?? '') && !text.endsWith('.')) return false;
  const canBeShort = isFirst || SENTENCE_END_PATTERN.test(text);
  return wordCount >= (canBeShort ? MIN_SUMMARY_WORD_COUNT : MIN_UNPUNCTUATED_WORD_COUNT);
}

/** A list of supporters or of keywords has a comma after every few words. */
function isNameList(text: string): boolean {
  const entryCount = text.split(', ').length;
  return entryCount >= 8 && countWords(text) <= 3 * entryCount && !text.endsWith('.');
}

function describeLine(line: Segment, language: string): DescriptionLine {
  const chapters = listMatches(line, CHAPTERS_PATTERN);
  const proseLength = line.text.length - (chapters[0]?.text.length ?? 0);
  const sentences = splitSentences(sliceSegment(line, 0, proseLength), language);
  const isPromotion = (text = ''): boolean =>
    text.endsWith(':') || ADDRESS_PATTERN.test(text) || PROMOTION_PATTERN.test(text);
  const promotions = sentences.filter(
    ({ text }, index) =>
      isPromotion(text) || (isOffer(text) && isPromotion(sentences[index + 1]?.text)),
  );
  const proseWordCount = sumBy(difference(sentences, promotions), ({ text }) => countWords(text));
  return { line, promotions: [...promotions, ...chapters], proseWordCount };
}

/** As in "Want a mug?", which is asked only for the next sentence to answer it. */
function isOffer(sentence: string): boolean {
  return (
    /^(?:(?:do|did|would) you )?(?:want|need|like|love|enjoy|looking|interested|got)/i.test(
      sentence,
    ) && sentence.endsWith('?')
  );
}
