import type { RuleMatch, RuleSet } from '../applyRules';
import { formatQuantity } from './amountRules';
import { isAttributive, NUMBER, NUMBER_START } from './grammar';

/** Before these, "5m" and "4K" are counts, not a length and a resolution. */
const COUNTED_NOUN_PATTERN =
  /^\+|^ (?:[a-z]+ )?(?:accounts|adults|barrels|businesses|children|clicks|copies|customers|devices|dollars|doses|downloads|emails|employees|euros|fans|followers|homes|households|impressions|installs|jobs|likes|listeners|members|miles|parameters?|passengers|people|players|pounds|readers|records|requests|residents|reviews|rows|shares|stars|steps|students|subscribers|tokens?|tonnes|tons|units|users|viewers|views|visitors|visits|votes|words|workers|years)\b/i;
const LENGTH_SUFFIX_PATTERN =
  /^ (?:above|apart|away|backstroke|below|breaststroke|butterfly|deep|final|freestyle|high|hurdles|long|medley|race|relay|repeats|sprint|tall|underground|wide)\b/;
const LENGTH_PREFIX_PATTERN =
  /\b(?:altitude|depth|distance|elevation|height|length|men['’]s|radius|resistan\w+|waterproof|width|within)\b[a-z: ]{1,12}$/i;
const RACE_OR_VIDEO_PATTERN =
  /\b(?:camera|display|distance|marathon|race|ran\b|resolution|run|screen|trail|ultra|video)/i;
const TEMPERATURE_PATTERN = /bake|boil|cold|cook|cool|fever|freez|heat|hot\b|oven|roast|temp|warm/i;
const RATE_CONTEXT_PATTERN = /\b(?:cut|hike|margin|rate|spread|yield)/i;
const TEMPERATURE_SCALES: Record<string, string> = { C: 'Celsius', F: 'Fahrenheit' };

function buildNumberPattern(suffix: string): RegExp {
  return new RegExp(`${NUMBER_START}(${NUMBER})${suffix}`, 'g');
}

function readMagnitude({ groups: [number = '', letter], before, after }: RuleMatch): string | null {
  if (letter === 'K' && /^[1-9],?\d00$/.test(number)) return `${number} kelvin`;
  const isLength = LENGTH_SUFFIX_PATTERN.test(after) || LENGTH_PREFIX_PATTERN.test(before);
  if (letter === 'm' && isLength && !COUNTED_NOUN_PATTERN.test(after)) return `${number} m`;
  const isName = /^(?:401k|[48]k (?!f|s|u|v)|3M [ce])/i.test(`${number}${letter}${after}`);
  const isCount =
    COUNTED_NOUN_PATTERN.test(after) ||
    (/^(?:\d+\.\d+[kKMB]|(?:[2-9][05]|\d{3})[kK])$/.test(number + letter) &&
      !/^ [A-Z]/.test(after) && !RACE_OR_VIDEO_PATTERN.test(before + after)) ||
    (letter === 'M' && /^\d{2,3}$/.test(number) && /^ [a-z]{3,}s\b/.test(after) && !isLength);
  return isCount && !isName ? formatQuantity(number, letter) : null;
}

/** A mark after a number closes a quotation if one is open. */
function readInchMark({ groups: [number, mark], before, after }: RuleMatch): string | null {
  const isInQuotation = /(?:“|(?:^|[\s(])")[^"”]*$/.test(before);
  const endsSentence = /^[.,]?$|^ (?:s?he|they|said)\b/.test(after);
  const isInches = mark === '″' || (!isInQuotation && !endsSentence && Number(number) < 200);
  return isInches ? `${number}inch` : null;
}

function readMultiplier(match: RuleMatch): string | null {
  const [number = '', sign] = match.groups;
  // "777x" and "the 4X genre" are names.
  const isName =
    /^\d{2,}[1-46-9]$|^\d\d?[1-9]\d\d$/.test(number) ||
    (sign === 'X' && !/^ (?:[a-z]+er|more|less|as|the|growth|increase)\b/i.test(match.after));
  if (isName) return null;
  return isAttributive(match) &&
    /^ (?:boost|drop|gain|growth|improvement|increase|jump|reduction|rise)/.test(match.after)
    ? `${number}-fold`
    : `${number} times`;
}

function readTemperature({
  groups: [number, letter = ''],
  before,
  after,
}: RuleMatch): string | null {
  return TEMPERATURE_PATTERN.test(before + after)
    ? `${number}° ${TEMPERATURE_SCALES[letter]}`
    : null;
}

/** Rewrites the English notations of quantities. The rules of units then name their symbols. */
// prettier-ignore
export const QUANTITY_RULES: RuleSet[] = [
  {
    trigger: /\d ?['’′"”″]/,
    rules: [
      [/\b(\d)['’′] ?(\d\d?(?:\.\d)?)(?:["”″]|['’]{2}|\b(?!\d))/g, '$1 foot $2'],
      [buildNumberPattern('(["”″]|\'\')(?=\\W|[xWHDL]\\b|x\\d|$)'), readInchMark],
      [buildNumberPattern("(?:′|['’](?= ?[x×] ?\\d| (?:deep|high|long|tall|wide)\\b)|['’](?<=[\\d'’ t][x×] ?[\\d.]+.)(?!\\w))"), '$1ft'],
    ],
  },
  {
    trigger: /\d ?[bkKmMBt](?:l?n)?\b/,
    rules: [
      [buildNumberPattern(' ?(bn|tn|mn|mln|bln)\\b'), ({ groups }) => formatQuantity(...groups)],
      [buildNumberPattern('([kKmMB])\\b'), readMagnitude],
    ],
  },
  { trigger: /\d[xX×]/, rules: [[buildNumberPattern('([xX×])(?!\\w| ?[$£€]?\\d)'), readMultiplier]] },
  {
    trigger: /[\d° ][CF]\b/,
    rules: [
      [/(?:° ?| degrees? )([CF])\b/g, ({ groups: [letter = ''] }) => `° ${TEMPERATURE_SCALES[letter]}`],
      [buildNumberPattern(' ?([CF])\\b(?![+#-])'), readTemperature],
    ],
  },
  {
    trigger: /\d[⁰¹²³⁴-⁹^:]/,
    rules: [
      [/(\d)(?:([⁰¹²³⁴-⁹]+)|\^(-?\d+))/g, ({ groups: [base, raised = '', typed] }) => `${base} to the power of ${raised.normalize('NFKC')}${typed}`],
      [/\b1:1\b(?![:.]\d)/g, 'one-to-one'],
      // After a capitalized word, such a pair is a chapter and a verse.
      [buildNumberPattern(':(\\d|10(?<=16:10)|1?000?(?<!:00))(?![\\w:–-]|\\.\\d)(?<!(?:[A-Z][a-z]+ |[:;])[\\d,]+:\\d+)'), '$1 to $2'],
    ],
  },
  {
    trigger: /\d(?:pp| ?bps| c\.)/,
    rules: [
      [buildNumberPattern('pp\\b'), ({ groups: [number], before }) => `${number} ${/[$£€]$/.test(before) ? 'per person' : 'percentage points'}`],
      [buildNumberPattern(' ?bps\\b'), ({ groups: [number], before, after }) => (RATE_CONTEXT_PATTERN.test(before + after) ? `${number} basis points` : null)],
      [/(?<=\d\/\d) c\.(?= [a-z])/g, ' cup'],
    ],
  },
  { trigger: /\+/, rules: [[/\b((?:over|more than|at least) [$£€]?[\d.,]{1,15}(?:%| [a-z]+ion| thousand)?)\+/gi, '$1']] },
];
