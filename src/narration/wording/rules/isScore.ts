import type { RuleMatch } from '../applyRules';

/** No side scores 150, and few a round hundred. */
const PLAUSIBLE_SCORE_PATTERN = /^(?:\d\d?|1[0-4]\d)-(?:\d\d?|1[0-4][1-9])$/;
const RANGE_PREFIX_PATTERN = new RegExp(
  '(?:^|: |\\b(?:about|aged?s?|approximately|around|between|chapters|days?|episodes|every|from|' +
    'grades|levels|makes|pages|pp\\.|range of|roughly|scale of|serves|sizes?|steps|typically|' +
    'usually|weeks?|within|years?|January|February|March|April|May|June|July|August|September|' +
    'October|November|December) )$',
  'i',
);
const RESULT_PREFIX_PATTERN =
  /\b(?:defeated|failed|lost|passed|rejected|[Ss]core:?|voted|vote of|won) $/;
const SCORE_SUFFIX =
  'after|against|and|as|at|attacks|away|before|but|by|decision|defeat|defense|deficit|despite|' +
  'down|draw|during|early|finish|for|from|heading|home|in|last|late|lead|loss|majority|mark|' +
  'midway|on|over|overall|punch|record|road|ruling|run|score|season|series|since|split|start|' +
  'store|team|this|through|to|today|tonight|under|victory|vote|when|while|win|with|yesterday';
/** The second number with a unit or a noun that it counts. */
const QUANTITY_PATTERN = new RegExp(
  `^\\d+(?:[%+°"”″/A-Za-z]|[ -](?:[A-Z]{1,2}\\b|[A-Z][a-z]+s\\b|Tb?sp|[GM](?:Hz|Wh|bps)|(?!(?:${SCORE_SUFFIX})\\b)[a-z%]))`,
);
/** From this number on, a bare pair is more often an age group, unless a contest is near. */
const MIN_ADULT_AGE = 18;
const CONTEST_PATTERN =
  /\b(?:defeat|fell|finish|game|lead|los[st]|overall|record|season|trail|vot|went|w[io]n)|[A-Z][a-z]+s \(\d/;

/**
 * Whether `pair` is a score or a team's record that would be misread as a range. The other languages
 * write a score differently, or read both alike. `after` starts with the second number.
 */
export function isScore(pair: string, { before, after }: RuleMatch, language: string): boolean {
  if (language === 'en' && RESULT_PREFIX_PATTERN.test(before) && /^\d+-\d+$/.test(pair)) {
    return !QUANTITY_PATTERN.test(after);
  }
  if (!PLAUSIBLE_SCORE_PATTERN.test(pair)) return false;
  if (language === 'nl') return /(?:\b(?:de|met|op|stond|werd) |\()$/i.test(before);
  if (language !== 'en') return false;
  if (RANGE_PREFIX_PATTERN.test(before) || QUANTITY_PATTERN.test(after)) return false;
  return parseInt(pair, 10) < MIN_ADULT_AGE || CONTEST_PATTERN.test(before + after);
}
