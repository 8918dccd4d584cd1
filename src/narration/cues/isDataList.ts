import { meanBy } from 'es-toolkit/math';
import { countWords } from '../../utils/countWords';

/** No list with fewer rows is too long to hear. */
export const MIN_ROW_COUNT = 6;
const MIN_SCHEDULE_ROW_COUNT = 12;
const MIN_LOG_ROW_COUNT = 20;
const MAX_HANDLE_WORD_COUNT = 3;
const MIN_ROSTER_ROW_COUNT = 40;
/** In rows that fill in one template, at most this share of the words is distinct. */
const MAX_TEMPLATE_WORD_FRACTION = 0.3;

/** A user name, a code name, a symbol of a program or a hash. */
const IDENTIFIER_PATTERN =
  /(?:^|[ (])(?:@\w|[a-z]+\d+[a-z\d]*\b|[a-z]{2,}[A-Z][a-z]|[\da-f]{7,}\b)|[a-z]_[a-z]|\w::\w|\(#\d+\)|#\d{3}/;
/** The subject of a commit, after at most the name of its component. */
const CHANGE_PATTERN =
  /^(?:\S+[:\]] )?(?:add|allow|avoid|bump|don't|drop|fix|implement|make|move|port|refactor|remove|rename|replace|revert|update|use)(?:e?[ds])? /i;
/** At least three fields in a row that is no sentence. */
const COLUMNS_PATTERN = / [-–|·] [^.]{1,40} [-–|·] .*[^.!?]$/;
const MONTH = '(?:jan|feb|m[aä]r|apr|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])';
/** A day and its month, in either order, after at most a weekday. */
const DATED_ROW_PATTERN = new RegExp(
  `^(?:[a-z]{2,10}[.,]{0,2} )?(?:\\d\\d?/\\d\\d?(?:[/:]| [–—-])|\\d\\d?\\.\\d\\d?\\.|\\d\\d?\\.? ${MONTH}|${MONTH}[a-z]*\\.? \\d\\d?\\b)`,
  'i',
);
/** One word, or a few of which the first and the last are capitalized. */
const NAME_PATTERN = /^(?:\S+|[A-ZÀ-Þ]\S*(?: \S+){0,4} [A-ZÀ-Þ]\S*)$/;

function getMatchFraction(rows: string[], pattern: RegExp): number {
  return rows.filter((row) => pattern.test(row)).length / rows.length;
}

function getDistinctWordFraction(rows: string[]): number {
  const words = rows.join(' ').toLowerCase().split(' ');
  return new Set(words).size / words.length;
}

/**
 * Whether `rows` are data that the voice names instead of reading. `isStoryOfLists` is whether lists
 * are most of their story.
 */
export function isDataList(rows: string[], isStoryOfLists: boolean): boolean {
  if (rows.length < MIN_ROW_COUNT) return false;
  return isRoster(rows, isStoryOfLists) || isIdentifierList(rows) || isSchedule(rows);
}

/** Whether `rows` are very many commits, user names, or names that their story is not about. */
function isRoster(rows: string[], isStoryOfLists: boolean): boolean {
  if (rows.length < MIN_ROSTER_ROW_COUNT) return false;
  if (getMatchFraction(rows, NAME_PATTERN) >= 3 / 4) {
    const hasUserName = rows.some((row) => /[a-z]\d/.test(row));
    return hasUserName || !isStoryOfLists;
  }
  // A list of tips has the same verbs as a changelog, but no identifiers.
  return (
    getMatchFraction(rows, CHANGE_PATTERN) >= 1 / 3 &&
    getMatchFraction(rows, IDENTIFIER_PATTERN) >= 1 / 20
  );
}

/** A few changes that are described in words are worth hearing, whatever their ticket numbers. */
function isIdentifierList(rows: string[]): boolean {
  const identifierFraction = getMatchFraction(rows, IDENTIFIER_PATTERN);
  if (identifierFraction < 1 / 4) return false;
  if (getMatchFraction(rows, COLUMNS_PATTERN) >= 1 / 3) return true;
  return (
    identifierFraction >= 1 / 2 &&
    (rows.length >= MIN_LOG_ROW_COUNT || meanBy(rows, countWords) <= MAX_HANDLE_WORD_COUNT)
  );
}

/** The dated rows of a timeline are sentences. */
function isSchedule(rows: string[]): boolean {
  return (
    getMatchFraction(rows, DATED_ROW_PATTERN) >= 3 / 4 &&
    getMatchFraction(rows, /[a-z]{3}\.$/) < 1 / 2 &&
    (rows.length >= MIN_SCHEDULE_ROW_COUNT ||
      getDistinctWordFraction(rows) <= MAX_TEMPLATE_WORD_FRACTION)
  );
}
