import { startsWithOpeningWord } from './openingWords';
import { hasOpenEnding, SENTENCE_END_PATTERN } from './textEndings';

/** Prose is wrapped at about this length or more. Verse, addresses and lists have shorter lines. */
const MIN_WRAPPED_LINE_LENGTH = 50;
/** How many lines ahead the end of a sentence is sought. */
const MAX_SENTENCE_LINE_COUNT = 8;

/** An address, a list's marker, or the label of a field or a speaker. */
const ENTRY_START_PATTERN =
  /^(?:https?:|www\.|\S+@|(?:\d\d?|\w)[.)] |[-–•*] |(?:[A-Z]\S* )?\S{1,20}[:>](?!\d))/;
const LOWER_CASE_START_PATTERN = /^\p{Ll}(?!\p{Lu})/u;
const INNER_SENTENCE_END_PATTERN = / \S{0,30}[a-zß-ž]{2}[.!?]["”“]? /;

/** Whether the sentence at the end of `line` continues in the first of `nextLines`. */
function isWrapped(
  line: string,
  nextLines: string[],
  { isVerse, language }: { isVerse: boolean; language: string },
): boolean {
  const [nextLine = ''] = nextLines;
  if (SENTENCE_END_PATTERN.test(line) || /[:…]$/.test(line)) return false;
  if (ENTRY_START_PATTERN.test(nextLine)) return false;
  if (hasOpenEnding(line, language)) return true;
  const isLong = line.length >= MIN_WRAPPED_LINE_LENGTH;
  if (LOWER_CASE_START_PATTERN.test(nextLine)) {
    return isLong || (!isVerse && completesSentence(nextLines));
  }
  // Before a name or a number, only the sentences on both sides show that the lines are prose.
  return (
    isLong &&
    INNER_SENTENCE_END_PATTERN.test(line) &&
    INNER_SENTENCE_END_PATTERN.test(`${nextLine} `) &&
    !startsWithOpeningWord(nextLine, language)
  );
}

/** Whether `lines` start in lower case until one of them ends a sentence. */
function completesSentence(lines: string[]): boolean {
  const lastIndex = lines.findIndex(
    (line) => SENTENCE_END_PATTERN.test(line) || INNER_SENTENCE_END_PATTERN.test(line),
  );
  return (
    lastIndex >= 0 &&
    lines.slice(0, lastIndex + 1).every((line) => LOWER_CASE_START_PATTERN.test(line))
  );
}

/** Replaces each line break in the middle of a sentence with a space, which keeps every offset. */
export function joinWrappedLines(text: string, language: string): string {
  if (!text.includes('\n')) return text;
  const lines = text.split('\n');
  const trimmedLines = lines.map((line) => line.trim());
  const isVerse =
    trimmedLines.every(({ length }) => length < MIN_WRAPPED_LINE_LENGTH) &&
    trimmedLines.filter((line) => line.endsWith(',')).length > 1;
  return lines.reduce((joinedText, line, index) => {
    // A footnote mark can leave a blank line.
    const previousLine = trimmedLines[index - 1] || (trimmedLines[index - 2] ?? '');
    const nextLines = trimmedLines.slice(index, index + MAX_SENTENCE_LINE_COUNT);
    return (
      joinedText + (isWrapped(previousLine, nextLines, { isVerse, language }) ? ' ' : '\n') + line
    );
  });
}
