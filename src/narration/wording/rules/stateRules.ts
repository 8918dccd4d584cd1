import type { RuleMatch, RuleSet } from '../applyRules';
import { getStateName, LARGEST_CITIES } from '../vocabulary/stateNames';
import { getFinalStop } from './grammar';

const PARTY_NAMES: Record<string, string> = { D: 'Democrat', R: 'Republican', I: 'independent' };
const OFFICE_PATTERN =
  /\b(?:Attorney|Congress\w*|Del|Delegate|Gov|Governor|Leader|Mayor|Rep|Representative|Secretary|Sen|Senator|Speaker)\b/;

const ABBREVIATION = '(?:W\\. ?Va|[A-Z]\\.[A-Z]|[A-Z][a-z]{1,4})\\.';
/** "D-Calif.", "R-TX" or "R., Ohio", after a name. */
const PARTY_TAG_PATTERN = new RegExp(
  `(?<=, |\\()([DRI])(?:[-–]|\\., )(${ABBREVIATION}|[A-Z]{2}\\b|[A-Z][a-z]+(?: [A-Z][a-z]+)?)`,
  'g',
);
/** The town does not start its sentence, as "Thanks" does in "Thanks, Pa.". */
const TOWN_PATTERN = / [A-Z][A-Za-z]+$/;
const LOCATED_TOWN_PATTERN = /\b(?:[Ii]n|near|outside|downtown)(?: [A-Z][A-Za-z.]+){1,3}$/;
/** These codes are also words, initialisms or degrees: "In May, CT scans rose", "Ada Marsh, MD". */
const AMBIGUOUS_CODE_PATTERN =
  /AB|AL|AR|CA|CO|CT|DE|GA|HI|ID|IN|LA|MA|MD|ME|MI|MS|MT|ND|NE|OK|ON|OR|PA|QC|SC|SD|VA|WA/;

function readPartyTag(match: RuleMatch): string | null {
  const [party = '', state = ''] = match.groups;
  const stateName = getStateName(state);
  return stateName ? `${PARTY_NAMES[party]} of ${stateName}${getFinalStop(match)}` : null;
}

function readAbbreviation(match: RuleMatch): string | null {
  const stateName = TOWN_PATTERN.test(match.before) && getStateName(match.groups.join(''));
  return stateName ? `, ${stateName}${getFinalStop(match)}` : null;
}

function isPostalCode({ groups: [code = ''], before, after }: RuleMatch): boolean {
  if (/^ \d{5}\b/.test(after) || !AMBIGUOUS_CODE_PATTERN.test(code)) return true;
  if (LARGEST_CITIES[code]?.split(', ').some((city) => before.endsWith(city))) return true;
  // "LA" is also a city, and "WA" a state of Australia.
  return LOCATED_TOWN_PATTERN.test(before) && /^(?:[,.;)]|$)/.test(after) && !/LA|WA/.test(code);
}

function readPostalCode(match: RuleMatch): string | null {
  const stateName = isPostalCode(match) && getStateName(match.groups.join(''));
  return stateName ? `, ${stateName}` : null;
}

/** Without an office before the name, "(R)" is a position in a photograph or a trademark. */
function readPartyLetter({ groups: [party = ''], before }: RuleMatch): string | null {
  return OFFICE_PATTERN.test(before) ? ` (${PARTY_NAMES[party]})` : null;
}

/** Writes out "in Dayton, Tenn.", "Austin, TX" and "D-Calif.". */
export const STATE_RULES: RuleSet[] = [
  { trigger: /\([DR]\)/, rules: [[/ \(([DR])\)/g, readPartyLetter]] },
  {
    trigger: /, [A-Z](?:[A-Z]\b|[a-z]{0,4}\.)|\b[DRI](?:[-–]|\., )[A-Z]/,
    rules: [
      [PARTY_TAG_PATTERN, readPartyTag],
      [new RegExp(`, (${ABBREVIATION})(?! [A-Z][a-z]|[A-Z])`, 'g'), readAbbreviation],
      [/,(?<=\b[A-Z][a-z]{1,20},) ([A-Z]{2})\b(?! [A-Z]|[&/-])/g, readPostalCode],
    ],
  },
];
