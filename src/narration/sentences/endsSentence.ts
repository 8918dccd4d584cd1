import { isAbbreviation, isFinalAbbreviation, isPrefixAbbreviation } from './abbreviations';
import { startsWithOpeningWord } from './openingWords';

/** Punctuation that may end a sentence, with the text around it. */
export interface Boundary {
  /** Of the sentence that would end. */
  firstCharacter: string;
  before: string;
  terminator: string;
  /** Closing quotation marks and brackets. */
  closers: string;
  space: string;
  after: string;
}

/** These write "19th" as "19.". */
// prettier-ignore
const DOTTED_ORDINAL_LANGUAGES = [
  'cs', 'da', 'de', 'et', 'fi', 'hr', 'hu', 'is', 'lv', 'no', 'pl', 'sk', 'sl', 'sr', 'tr',
];
const ORDINAL_PATTERN = /^(?:\d{1,3}|\d\d?\.\d\d?|[IVX]{1,5})$/;
/** All that precedes the full stop is the label of an item, as in "2.1", "IV", "b" and "Q3". */
const LIST_MARKER_PATTERN =
  /^[^\wÀ-ӿ]{0,2}(?:\d{1,3}(?:\.\d\d?){0,3}|[IVX]{1,4}|[a-z]|[QA]\d{0,2}|Ans)$|[:;] 1$/;
const WORD_SEPARATOR_PATTERN = /[\s([/„“”«»"‘‑–—-]/;
/** No sentence starts with these. */
const CONTINUATION_PATTERN = /^(?:[,)\]=%&、，]|[;:@](?!\S)|[.?!](?!\w|\.\.))/;
/** Punctuation, and a remark such as "[laughter]" or "(1998)". */
const LEADING_MARKS_PATTERN = /^(?:\[[a-z.… ]+\]|\([^().!?]+\)(?= \w)|[\s"'“„‘«»([.…–—-])+/;
/** Names that end with an exclamation mark. */
const EXCLAMATORY_NAME_PATTERN =
  /(?:^|\W)(?:E|Yahoo|Yum|Jeopardy|Joomla|Kahoot|Wham|Panic|FRITZ|HELLO|Mamma Mia|Moulin Rouge|Democracy Now|Live)$/;
/** The narrator's "I asked" after a quotation. */
const ATTRIBUTION_PATTERN =
  /^I(?:['’]d)? (?:ask|sa[iy]|repl|respond|shout|yell|cr[iy]|wonder|th[io]|t[eo]l|exclaim|whisper)/;
/** "today.The" lacks a space, unlike "Rocket.Chat", "fmt.Print", "ferry.Sail()" and addresses. */
const PROSE_ENDING_PATTERN = /(?:^|\s)(?=\S*[aeiouyà-ӿ])[a-zß-žа-џ'’-]{3,}$|\s\d{4}$/;
const PROSE_START_PATTERN = /^\(?[A-ZÀ-ÞЀ-Я][a-zß-žа-џ]+[ ,:'’]/;
/** The word before and the word after a full stop that only adds emphasis: "Best. Day. Ever." */
const SINGLE_WORD_BEFORE_PATTERN = /(?:^|\. )[^\s.]+$/;
const SINGLE_WORD_AFTER_PATTERN = /^[^\s\d.]+(?:[.!]+(?: |$)|$)/;
/** Hebrew, Arabic, the Indic scripts, Thai and Hangul, which have no capitals. */
const CASELESS_START_PATTERN = /^[\u0590-\u0e7f\uac00-\ud7af]/;

/**
 * Whether a sentence ends at `boundary`. A doubtful one does not: a speech engine still pauses at a
 * full stop inside its text, but cannot join two texts.
 */
export function endsSentence(boundary: Boundary, languageCode: string): boolean {
  const { before, terminator, closers, space, after } = boundary;
  if (before === '' || CONTINUATION_PATTERN.test(after)) return false;
  if (!/^[.!?…]/.test(terminator)) return endsWithOtherTerminator(boundary);
  if (space === '') return lacksSpace(boundary, languageCode);
  // An editor's "(!)" or "[…]".
  if (/[([]$/.test(before)) return false;

  const nextText = after.replace(LEADING_MARKS_PATTERN, '');
  if (/^[”’]?$/.test(nextText)) return false;
  // Without capitals, nothing tells a new sentence from the attribution of a quotation.
  if (closers && CASELESS_START_PATTERN.test(after)) return false;
  const isBracketed = closers.includes(')') || closers.includes(']');
  if (isBracketed && !'(['.includes(boundary.firstCharacter)) {
    return startsWithOpeningWord(nextText, languageCode) && !LIST_MARKER_PATTERN.test(before);
  }
  if (terminator === '.') return endsWithFullStop(boundary, nextText, languageCode);
  if (startsInLowerCase(nextText)) return false;
  if (/…|\. ?\. ?\./.test(terminator)) return !/^I\b/.test(nextText);
  // In English, the speaker's name can follow a quotation.
  if (EXCLAMATORY_NAME_PATTERN.test(before) || (closers && languageCode === 'en' && !isBracketed)) {
    if (nextText !== after) return /^["“]/.test(after);
    return startsWithOpeningWord(nextText, languageCode) && !ATTRIBUTION_PATTERN.test(nextText);
  }
  return true;
}

/** A name such as "iPhone" or "harbor.test" has no capital even at the start of a sentence. */
function startsInLowerCase(text: string): boolean {
  const letter = text.charAt(0);
  return letter !== letter.toUpperCase() && !/^[a-z]{1,3}[A-Z]|^[\w-]{3,}[.@:][a-z/]{2}/.test(text);
}

function endsWithFullStop(
  { before, closers }: Boundary,
  nextText: string,
  languageCode: string,
): boolean {
  const lastToken = before.slice(before.lastIndexOf(' ') + 1);
  const word = lastToken.split(WORD_SEPARATOR_PATTERN).at(-1) ?? '';
  if (LIST_MARKER_PATTERN.test(before) || isPrefixAbbreviation(word, languageCode)) return false;
  if (SINGLE_WORD_AFTER_PATTERN.test(nextText) && SINGLE_WORD_BEFORE_PATTERN.test(before)) {
    return false;
  }
  // A short word before a lower-case one is an abbreviation, whether a list has it or not.
  if (startsInLowerCase(nextText)) return /^[^\d.]{7,}$/.test(word) && closers === '';
  const isOrdinal = ORDINAL_PATTERN.test(word) && DOTTED_ORDINAL_LANGUAGES.includes(languageCode);
  if (!isOrdinal && !isAbbreviation(word, nextText, languageCode)) return true;
  // In a heading such as "Why the U.S. Is Late", a capital shows nothing.
  if (languageCode === 'en' && !/ [a-z]{4}|[a-z]\.(?: |$)/.test(`${before} ${nextText}`)) {
    return false;
  }
  return startsWithOpeningWord(nextText, languageCode) || isFinalAbbreviation(before, nextText);
}

/** These need no space after them. A quotation is followed directly by its attribution. */
function endsWithOtherTerminator({ before, terminator, closers, space, after }: Boundary): boolean {
  const isInNumber = '．:'.includes(terminator) && /^[\d０-９]{2}/.test(before.slice(-1) + after);
  return !isInNumber && (closers === '' || space !== '' || /^[「“]/.test(after));
}

function lacksSpace(
  { before, terminator, closers, after }: Boundary,
  languageCode: string,
): boolean {
  if (closers || !/^[.!?]$/.test(terminator)) return false;
  if (/^[\u3040-\u9fff]/.test(after)) return terminator !== '.';
  const isCertainStart =
    startsWithOpeningWord(after, languageCode) || /^(?:[DHM]r|Mr?s)\. /.test(after);
  if (isCertainStart) return /(?:^|\s)[^\s./]{2,}$/.test(before);
  return PROSE_START_PATTERN.test(after) && PROSE_ENDING_PATTERN.test(before);
}
