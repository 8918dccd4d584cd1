/** No list with fewer rows is too long to hear. */
export const MIN_ROW_COUNT = 6;
const MIN_GRID_CELL_COUNT = 8;
const MIN_SCHEDULE_ROW_COUNT = 12;
const MIN_ROSTER_ROW_COUNT = 40;
/** In rows that fill in one template, at most this share of the words is distinct. */
const MAX_TEMPLATE_WORD_FRACTION = 0.3;

/** A price, a score or a percentage, or a range of them. A plain number could be a recipe's. */
const FIGURE_PATTERN =
  /^(?=.*(?:[$£€%]|\d ?\/ ?(?:5|10|100)$|out of|^\d\.\d$))(?:[^a-z]|out of|to)+$/i;
/** A user name, a code name, a symbol of a program or a hash. */
const IDENTIFIER_PATTERN =
  /(?:^|[ (])(?:@\w|[a-z]+\d+[a-z\d]*\b|[a-z]{2,}[A-Z][a-z]|[\da-f]{7,}\b)|[a-z]_[a-z]|\w::\w|\(#\d+\)/;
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
 * Returns what a radio editor would call `rows` instead of reading them, or null if they are worth
 * hearing. `isMainText` is whether they are most of their story.
 */
export function classifyRows(rows: string[], isMainText: boolean): 'table' | 'list' | null {
  if (rows.length < MIN_ROW_COUNT) return null;
  const figureFraction = getMatchFraction(rows, FIGURE_PATTERN);
  if (rows.length >= MIN_GRID_CELL_COUNT && figureFraction >= 1 / 3) return 'table';
  if (getMatchFraction(rows, IDENTIFIER_PATTERN) >= 1 / 2) return 'list';

  // The rows of a timeline are sentences.
  const isSchedule =
    getMatchFraction(rows, /[a-z]{3}\.$/) < 1 / 2 &&
    getMatchFraction(rows, DATED_ROW_PATTERN) >= 3 / 4 &&
    (rows.length >= MIN_SCHEDULE_ROW_COUNT ||
      getDistinctWordFraction(rows) <= MAX_TEMPLATE_WORD_FRACTION);
  const isRoster =
    rows.length >= MIN_ROSTER_ROW_COUNT &&
    !isMainText &&
    getMatchFraction(rows, NAME_PATTERN) >= 3 / 4;
  return isSchedule || isRoster ? 'list' : null;
}
