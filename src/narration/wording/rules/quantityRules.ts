import type { RuleMatch, RuleSet } from '../applyRules';
import { buildNumberPattern } from './grammar';

const MAX_QUOTATION_LENGTH = 500;
/** With a higher number, "pp" is the length of a book. */
const MAX_PERCENTAGE_POINT_COUNT = 30;

const TEMPERATURE_PATTERN =
  /bake|boil|cold|cook|cool|fever|freez|heat|hot\b|oven|roast|temp|warm|\b(?:highs?|lows?) of|\d[CF] ?[()]/i;
const MATCH_PATTERN = /\b(?:card|goal|half|header|lead|minute|penalty|scor|sub)/i;
const RATE_CONTEXT_PATTERN = /\b(?:cut|hike|margin|rate|spread|yield)/i;
const COMPARISON_PATTERN = /^ (?:(?!developer|engineer|multiplier)[a-z]+er|more|less|as|the)\b/i;
const CHANGE_PATTERN = /^ (?:boost|drop|gain|growth|improvement|increase|jump|reduction|rise)/i;
const TEMPERATURE_SCALES: Record<string, string> = { C: 'Celsius', F: 'Fahrenheit' };

/** A mark after a number closes a quotation if one is open. */
function readInchMark({
  groups: [number, mark],
  input,
  startOffset,
  after,
}: RuleMatch): string | null {
  const before = input.slice(Math.max(0, startOffset - MAX_QUOTATION_LENGTH), startOffset);
  const isInQuotation = /(?:“|(?:^|[\s(])")[^"”]*$/.test(before);
  const endsSentence = /^[.,]?$|^ (?:s?he|they|said)\b/.test(after);
  const isInches = mark === '″' || (!isInQuotation && !endsSentence && Number(number) < 200);
  return isInches ? `${number}inch` : null;
}

/** The same mark closes a quotation, and counts the minutes of a match. */
function readFootMark({ groups: [number], input, startOffset, after }: RuleMatch): string | null {
  const before = input.slice(Math.max(0, startOffset - MAX_QUOTATION_LENGTH), startOffset);
  const isOtherMark = /‘|(?:^|[\s(])'/.test(before) || MATCH_PATTERN.test(before + after);
  return isOtherMark || Number(number) > 1000 ? null : `${number}ft`;
}

function readMultiplier(match: RuleMatch): string | null {
  const [number = '', sign] = match.groups;
  // "777x" and "the 4X genre" are names.
  const isName =
    /^\d{2,}[1-46-9]$|^\d\d?[1-9]\d\d$/.test(number) ||
    (sign === 'X' && !COMPARISON_PATTERN.test(match.after) && !CHANGE_PATTERN.test(match.after));
  const isVerb =
    /^ (?:your|our|my)\b/.test(match.after) && /\b(?:can|to|will) $/.test(match.before);
  if (isName || isVerb || match.before.endsWith('@')) return null;
  if (!/\b(?:an?|the|their) $/i.test(match.before) || COMPARISON_PATTERN.test(match.after)) {
    return `${number} times`;
  }
  // People say "a 10x engineer" as it is written.
  return CHANGE_PATTERN.test(match.after) ? `${number}-fold` : null;
}

function readTemperature({
  groups: [number, letter = ''],
  before,
  after,
}: RuleMatch): string | null {
  return TEMPERATURE_PATTERN.test(before + after)
    ? `${number}° ${TEMPERATURE_SCALES[letter.toUpperCase()]}`
    : null;
}

function readPpSuffix({ groups: [number], before }: RuleMatch): string {
  if (/[$£€]$/.test(before)) return `${number} per person`;
  return `${number} ${Number(number) > MAX_PERCENTAGE_POINT_COUNT ? 'pages' : 'percentage points'}`;
}

/** Rewrites the English notations of quantities. The rules of units then name their symbols. */
// prettier-ignore
export const QUANTITY_RULES: RuleSet[] = [
  {
    trigger: /\d ?['’′"”″]/,
    rules: [
      [/\b(\d)['’′] ?(\d\d?(?:\.\d)?)(?:["”″]|['’]{2}|\b(?!\d))/g, '$1 foot $2'],
      [/(?<=\d foot) 0\b(?!\.\d)/g, ''],
      [buildNumberPattern('(["”″]|\'\')(?=\\W|[xWHDL]\\b|x\\d|$)'), readInchMark],
      [buildNumberPattern("(?:′|['’](?= ?[x×] ?\\d| (?:deep|high|long|tall|wide)\\b)|['’](?<=[\\d'’ t][x×] ?[\\d.]+.)(?!\\w))"), '$1ft'],
      [buildNumberPattern("['’](?= (?!s\\b)[a-z])"), readFootMark],
    ],
  },
  { trigger: /\d[xX×]/, rules: [[buildNumberPattern('([xX×])(?!\\w| ?[$£€]?\\d)'), readMultiplier]] },
  {
    trigger: /[\d° ][CF]\b|\d\d[cf]\b/,
    rules: [
      [/(?:° ?| degrees? )([CF])\b/g, ({ groups: [letter = ''] }) => `° ${TEMPERATURE_SCALES[letter]}`],
      [buildNumberPattern(' ?([CF]|(?<=\\d{3})[cf])\\b(?![+#-])'), readTemperature],
    ],
  },
  {
    trigger: /\d[⁰¹²³⁴-⁹⁻ᵏⁿˣ:]/,
    rules: [
      [/(\d)(⁻?[⁰¹²³⁴-⁹ᵏⁿˣ]+(?:[⁺⁻][¹²³⁴-⁹])?)/g, ({ groups: [base, raised = ''] }) => `${base} to the power of ${raised.normalize('NFKC')}`],
      [/\b(?<![:.])(16|18|19\.5|2[01]|32|9(?=:16)):(9|10(?<=16:10)(?! ?[ap]\.?m)(?<!at 16:10)|16(?= (?:aspect|format|ratio|vertical|video)))\b(?!:)(?<![A-Z][a-z]{1,20} \d\d:\d+(?! [a-z]))/g, '$1 by $2'],
      // In a range of ratios, hyphens show which numbers belong together.
      [/\b(\d\d?):1( to | and |[-–])(\d\d?):1\b/g, ({ groups: [low, joiner = '', high] }) => `${low}-to-1${joiner.includes('and') ? joiner : ' up to '}${high}-to-1`],
      // After a capitalized word, such a pair is a chapter and a verse.
      [/\b1:1\b(?![:.,–-]\d)(?<![A-Z][a-z]{1,20} 1:1)/g, 'one-to-one'],
      [buildNumberPattern(':(\\d(?:\\d{0,2},000)?|1?000?(?<!:00))(?![\\w:–-]|\\.\\d)(?<!(?:[A-Z][a-z]{1,20} |[:;])[\\d,]{1,20}:\\d+)'), '$1 to $2'],
    ],
  },
  {
    trigger: /\d(?:pp| ?bp)| c\./,
    rules: [
      [buildNumberPattern('pp\\b'), readPpSuffix],
      [buildNumberPattern(' ?bps?\\b'), ({ groups: [number], before, after }) => (RATE_CONTEXT_PATTERN.test(before + after) ? `${number} basis points` : null)],
      [/(?<=\d\/\d|[¼-¾⅓-⅞]|\b1) c\.(?= [a-z])/g, ' cup'],
      [/(?<=\b[2-9]) c\.(?= [a-z])/g, ' cups'],
    ],
  },
  { trigger: /\+/, rules: [[/(?<=\d\.\d{1,3}\.\d{1,3})\+(?![\w+])/g, ' or later'], [/\b((?:over|more than|at least) [$£€]?[\d.,]{1,15}(?:%| [a-z]+ion| thousand)?)\+/gi, '$1']] },
];
