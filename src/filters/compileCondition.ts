import { escapeRegExp } from 'es-toolkit/string';
import type * as Re2js from 're2js';
import type { FilterRule } from '../types';
import { convertHtmlToText } from '../utils/convertHtmlToText';
import { UserError } from '../utils/userError';
import { compileSubstring } from './compileSubstring';
import { listRequiredLiterals } from './listRequiredLiterals';

export type FilterCondition = Pick<FilterRule, 'field' | 'op' | 'value'>;

type TextPredicate = (text: string) => boolean;

const MAX_VALUE_LENGTH = 200;
/** Matching time is proportional to the program's size, which counted repetition multiplies. */
const MAX_PROGRAM_SIZE = 500;

/**
 * Returns a predicate for the stored value of `condition.field`. Throws a `UserError` that names
 * the fault if `condition.value` is invalid.
 */
export function compileCondition({
  field,
  op,
  value,
}: FilterCondition): (fieldValue: string | null, displayedTitle?: string) => boolean {
  if (value.trim() === '') throw new UserError('Enter the text to look for.');
  if (value.length > MAX_VALUE_LENGTH) {
    throw new UserError(`Use at most ${MAX_VALUE_LENGTH} characters.`);
  }
  const isFoundIn = op === 'regex' ? compileRegex(value) : compileSubstring(value);

  return (fieldValue, displayedTitle = fieldValue ?? '') => {
    const storedText = fieldValue ?? '';
    const isFound = isFoundIn(field === 'content' ? convertHtmlToText(storedText) : storedText);
    // `notContains` ignores a translation, because it acts on a new article before one exists.
    if (op === 'notContains') return !isFound;
    const isTranslatedTitle = field === 'title' && displayedTitle !== storedText;
    return isFound || (isTranslatedTitle && isFoundIn(displayedTitle));
  };
}

function compileRegex(pattern: string): TextPredicate {
  const regex = parseRegex(pattern);
  if (regex.programSize() > MAX_PROGRAM_SIZE) {
    throw new UserError('This pattern is too complex. Use smaller repeat counts.');
  }
  // re2js is interpreted, so a native search for literals first excludes most texts.
  const prefilter = new RegExp(listRequiredLiterals(pattern).map(escapeRegExp).join('|'), 'iu');
  // `regex.test` gives wrong results on Hermes.
  return (text) => prefilter.test(text) && regex.matcher(text).find();
}

function parseRegex(pattern: string): Re2js.RE2JS {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Its 290 kB would delay startup.
  const { RE2JS, RE2JSSyntaxException }: typeof Re2js = require('re2js');
  try {
    return RE2JS.compile(pattern, RE2JS.CASE_INSENSITIVE);
  } catch (error) {
    if (!(error instanceof RE2JSSyntaxException)) throw error;
    const isUnsupported = /\(\?<?[=!]|\\[1-9]/.test(pattern);
    throw new UserError(
      isUnsupported
        ? 'Lookahead, lookbehind and backreferences are not supported.'
        : `Not a valid pattern: ${error.getDescription()}`,
    );
  }
}
