import { sumBy } from 'es-toolkit/math';
import { countWords } from '../../utils/countWords';
import { segmentSentences } from '../segmentSentences';
import { SENTENCE_END_PATTERN } from '../sentences/textEndings';
import { buildCutKey, CUT_MARK_PATTERN, ELLIPSIS_KEY } from './boilerplateKeys';
import { type Segment, sliceSegment, splitSentences } from './segments';

/** No feed cuts a shorter text, so its ellipsis is the author's. */
const MIN_CUT_WORD_COUNT = 14;
/** Fewer words in whole sentences say too little without the unfinished one. */
const MIN_REMAINING_WORD_COUNT = 6;
/** A longer clause can have the main verb. */
const MAX_CLAUSE_WORD_COUNT = 12;

/** An author's ellipsis has neither brackets nor a space before it. */
const DETACHED_MARK_PATTERN = /[[(\s](?:…|\.{3}) ?[\])]?\.?$/;
/** No sentence ends with a comma, an article or one of these conjunctions. */
const OPEN_ENDING_PATTERN =
  /(?:,| (?:an?|the|and|or|und|oder|eine[mnrs]?|une|et|het|een))(?:…|\.{3})?$/;
const CUT_START_PATTERN = /^(?:…|\.{3}) ?\p{Ll}/u;
const CLAUSE_END_PATTERN = /[,;:] | [-–] | ?—|[，、；]/g;
/** The last word may be cut too, and the short words before it lead to nothing. */
const LAST_WORDS_PATTERN = /(?: \p{Ll}{1,3}){0,3} \S{1,30}$/u;

/** Finds the partial sentences that remain where an excerpt was cut from its story. */
export function findCutOffSentences(
  lines: Segment[],
  language: string,
  boilerplateKeys: ReadonlySet<string>,
): Segment[] {
  const [firstLine] = lines;
  const lastLine = lines.at(-1);
  const wordCount = sumBy(lines, ({ text }) => countWords(text));
  if (!firstLine || !lastLine || wordCount < MIN_CUT_WORD_COUNT) return [];

  const isCut = boilerplateKeys.has(buildCutKey(lastLine.block.text)) || showsCut(lastLine, lines);
  // Unless the source cuts its texts, an opening ellipsis continues the title.
  const startsWithCut =
    CUT_START_PATTERN.test(firstLine.text) && (isCut || boilerplateKeys.has(ELLIPSIS_KEY));
  const opening = startsWithCut ? splitSentences(firstLine, language).slice(0, 1) : [];
  const ending = isCut ? findUnfinishedSentence(lastLine, language) : [];
  const sentences = [...opening, ...ending];
  const remainingWordCount = wordCount - sumBy(sentences, ({ text }) => countWords(text));
  return remainingWordCount >= MIN_REMAINING_WORD_COUNT
    ? sentences
    : ending.flatMap(findUnfinishedClause);
}

/** A feed that cuts a text usually joins its paragraphs too. */
function showsCut({ text }: Segment, lines: Segment[]): boolean {
  const markPattern = lines.length === 1 ? CUT_MARK_PATTERN : DETACHED_MARK_PATTERN;
  return markPattern.test(text) || OPEN_ENDING_PATTERN.test(text);
}

/** If the cut fell between two sentences, the result is only its mark. */
function findUnfinishedSentence(line: Segment, language: string): Segment[] {
  const markIndex = CUT_MARK_PATTERN.exec(line.text)?.index ?? line.text.length;
  const sentence = splitSentences(sliceSegment(line, 0, markIndex), language).at(-1);
  const isUnfinished = sentence && !isFinished(sentence.text, language);
  return [sliceSegment(line, isUnfinished ? sentence.startOffset - line.startOffset : markIndex)];
}

/** The full stop of "said Dr." would not end the sentence if a name followed it. */
function isFinished(sentence: string, language: string): boolean {
  if (!sentence.endsWith('.')) return SENTENCE_END_PATTERN.test(sentence);
  return segmentSentences(`${sentence} Name`, language).length > 1;
}

function findUnfinishedClause(sentence: Segment): Segment[] {
  const text = sentence.text.replace(CUT_MARK_PATTERN, '');
  const clauseEndIndex = [...text.matchAll(CLAUSE_END_PATTERN)].at(-1)?.index ?? 0;
  const isMinorClause =
    clauseEndIndex > text.length / 2 &&
    countWords(text.slice(clauseEndIndex)) <= MAX_CLAUSE_WORD_COUNT;
  if (isMinorClause) return [sliceSegment(sentence, clauseEndIndex)];
  const lastWords = LAST_WORDS_PATTERN.exec(text);
  return lastWords ? [sliceSegment(sentence, lastWords.index, text.length)] : [];
}
