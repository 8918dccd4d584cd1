import { ATTRIBUTION_LINES, READ_MORE_LABELS } from '../../articles/feedText/footerPhrases';
import { SYMBOL_CLASS } from '../buildComparisonKey';
import {
  AFFILIATE_DISCLOSURE_PATTERN,
  BOX_HEADINGS,
  CALLS_TO_ACTION,
  CONTROL_LABELS,
  CREDIT_OPENINGS,
  LABELS,
  LINE_PREFIXES,
  NOTE_HEADINGS,
  NOTICE_PATTERN,
  SECTION_HEADINGS,
  SENTENCE_OPENINGS,
} from './boilerplatePhrases';
import { readsAsProse } from './readsAsProse';

/** A longer line is prose, whatever it starts with. */
const MAX_LINE_LENGTH = 300;
const MAX_HEADING_LENGTH = 80;
/** A longer line that ends with a full stop is no label, which spares most prose the largest pattern. */
const MAX_LABEL_SENTENCE_LENGTH = 80;
const MAX_PREFIX_LENGTH = 50;
const MAX_NOTICE_LENGTH = 600;

const SYMBOLS = `${SYMBOL_CLASS}{0,12}`;

function compilePhrases(phrases: string[], ending: string): RegExp {
  return new RegExp(`^${SYMBOLS}(?:${phrases.join('|')})${ending}`, 'i');
}

const LINE_PATTERNS = [
  compilePhrases(LABELS, `${SYMBOLS}$`),
  // The issuer of a press release.
  /^SOURCE [A-Z][a-z].{0,60}$/,
  /^\s*(?:#\p{L}[^\s#]*\s*)+$/u,
];
const ATTRIBUTION_PATTERN = compilePhrases(ATTRIBUTION_LINES, `${SYMBOLS}$`);
const SEPARATOR_PATTERN = /[:：|»>]/;
const LINE_PREFIX_PATTERN = compilePhrases(LINE_PREFIXES, '\\s?(?:[:：|»]|>>)');
/** "Related: the fog was thick." A headline or a name after the label would start with a capital. */
const LABELLED_SENTENCE_PATTERN = /^(?:Sources|Watch|Related|Recommended|More): (?:[a-z]+|I) .*\.$/;
/** The words of a stock phrase in quotation marks are speech, or the subject of the sentence. */
const QUOTATION_START_PATTERN = /^["“„‘]/;
/** A control has no full stop, unlike "Next." */
const ONE_WORD_SENTENCE_PATTERN = /^\w+\.$/;
/** "Why trust science?" has a common noun where a publisher has its name. */
const TRUSTED_TOPIC_PATTERN = / trust (?!us|me|my|our|this)[a-z]+\W?$/;
const SENTENCE_PATTERNS = [
  compilePhrases(SENTENCE_OPENINGS, ''),
  compilePhrases(READ_MORE_LABELS, `${SYMBOLS}$`),
  AFFILIATE_DISCLOSURE_PATTERN,
];
const CREDIT_OPENING_PATTERN = compilePhrases(CREDIT_OPENINGS, '');
const CONTROL_LABEL_PATTERN = compilePhrases(CONTROL_LABELS, `${SYMBOLS}$`);
const SECTION_HEADING_PATTERN = compilePhrases(SECTION_HEADINGS, `${SYMBOLS}$`);
const NOTE_HEADING_PATTERN = compilePhrases(NOTE_HEADINGS, `${SYMBOLS}$`);
const BOX_HEADING_PATTERN = compilePhrases(BOX_HEADINGS, `${SYMBOLS}$`);
const READ_MORE_PATTERN = compilePhrases(READ_MORE_LABELS, '(?![a-zà-ÿ])');
const CALL_TO_ACTION_PATTERN = compilePhrases(CALLS_TO_ACTION, '\\s');
const READ_MORE_ENDING_PATTERN = new RegExp(
  `(…|\\.\\.\\.)\\]? ?\\[?(?:${READ_MORE_LABELS.join('|')})\\W*$`,
  'i',
);
const SIGNATURE_PATTERN =
  /([.!?]["“”»]?) ?(?:\((?!sic|yet|not|lol)(?:[a-z]{2,3}|A[FN]?PA?|Reuters)(?:[/,] ?[A-Za-z]{2,8})*\)|\([\w.]{2,40}@[\w.-]{3,40}\)|\([^()]{2,80}\bdoi: ?[^\s()]{1,80}\)|\([^()]{2,80}, \d\d?\.\d\d?\.\d{4}\)| (?:AFP|ANI|AP|IANS|PTI|dpa)|(?<=[a-z]{4}\.["”]?) [A-Z]{2,3}|(?<=(?:[a-z]{4}|\))\.["”“]?) [a-z]{2,3}(?:\/[a-z]{2,4}){0,3})$/;

function isCredit(text: string): boolean {
  const opening = CREDIT_OPENING_PATTERN.exec(text)?.[0];
  return opening !== undefined && !readsAsProse(text.slice(opening.length));
}

export function isBoilerplateLine(line: string): boolean {
  if (line.length > MAX_LINE_LENGTH) return false;
  const isSentence = line.length > MAX_LABEL_SENTENCE_LENGTH && line.endsWith('.');
  return (
    (!isSentence && LINE_PATTERNS.some((pattern) => pattern.test(line))) ||
    ATTRIBUTION_PATTERN.test(line) ||
    isCredit(line) ||
    (SEPARATOR_PATTERN.test(line.slice(0, MAX_PREFIX_LENGTH)) &&
      LINE_PREFIX_PATTERN.test(line) &&
      !LABELLED_SENTENCE_PATTERN.test(line))
  );
}

export function isControlLabel(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    CONTROL_LABEL_PATTERN.test(text) &&
    !QUOTATION_START_PATTERN.test(text) &&
    !ONE_WORD_SENTENCE_PATTERN.test(text)
  );
}

export function isNotice(text: string): boolean {
  return text.length <= MAX_NOTICE_LENGTH && NOTICE_PATTERN.test(text);
}

export function isBoilerplateHeading(text: string): boolean {
  return text.length <= MAX_HEADING_LENGTH && SECTION_HEADING_PATTERN.test(text);
}

export function isNoteHeading(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    NOTE_HEADING_PATTERN.test(text) &&
    !TRUSTED_TOPIC_PATTERN.test(text)
  );
}

export function isBoxHeading(text: string): boolean {
  return (
    text.length <= MAX_HEADING_LENGTH &&
    BOX_HEADING_PATTERN.test(text) &&
    !TRUSTED_TOPIC_PATTERN.test(text)
  );
}

export function isReadMoreLabel(text: string): boolean {
  return READ_MORE_PATTERN.test(text);
}

export function isCallToAction(text: string): boolean {
  return CALL_TO_ACTION_PATTERN.test(text);
}

/** Removes the initials or the agency that sign a report, such as "(dpa/kas)". */
export function removeSignature(line: string): string {
  return line.replace(SIGNATURE_PATTERN, '$1');
}

/** Returns what remains of `sentence`, which may be nothing. */
export function removeBoilerplate(sentence: string): string {
  const isStockPhrase =
    isCredit(sentence) || SENTENCE_PATTERNS.some((pattern) => pattern.test(sentence));
  if (isStockPhrase && !QUOTATION_START_PATTERN.test(sentence)) return '';
  return sentence.replace(READ_MORE_ENDING_PATTERN, '$1');
}
