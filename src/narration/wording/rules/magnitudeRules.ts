import type { RuleMatch, RuleSet } from '../applyRules';
import { formatQuantity } from './amountRules';
import { buildNumberPattern } from './grammar';

const COUNTED_NOUN_PATTERN = new RegExp(
  '^\\+|^ (?:[a-z]+ )?(?:accounts|adults|barrels|businesses|bytes|cars|cases|children|clicks|contacts|copies|customers|' +
    'devices|dollars|doses|downloads|emails|employees|euros|fans|followers|homes|households|' +
    'impressions|installs|jobs|likes|listeners|members|miles|parameters?|passengers|people|players|' +
    'pounds|readers|records|requests|residents|results|reviews|rows|shares|stars|steps|stores|students|' +
    'subscribers|tokens?|tonnes|tons|units|users|viewers|views|visitors|visits|votes|words|workers|' +
    'vehicles|voters|years)\\b',
  'i',
);
/** A pension plan, a resolution and a company: "401k accounts", "4K players", "3M employees". */
const NAME_PATTERN =
  /^(?:401k|[48]k (?!followers|stars|steps|subscribers|users|views)|3M (?:customers|employees|shares|workers))/i;
/** "1.6M", "50k" and "236k" count the word that follows, unless they name a race or a product. */
const COUNT_PATTERN = /^(?:\d+\.\d+[kKMB]\b(?! [A-Z])|(?:[2-9][05]|\d{3})[kK] (?![A-Z][a-z]))/;
const ESTIMATE_PREFIX_PATTERN =
  /\b(?:about|almost|approximately|around|nearly|over|roughly|than) $/i;
const NAME_PREFIX_PATTERN = /\b(?!About|Almost|Nearly|Only|Over)[A-Z][a-z]+ $/;
const RACE_OR_VIDEO_PATTERN =
  /\b(?:camera|display|distance|marathon|race|ran\b|resolution|run|screen|trail|ultra|video)/i;
const LENGTH_SUFFIX_PATTERN =
  /^ (?:above|apart|away|backstroke|below|breaststroke|butterfly|deep|final|freestyle|high|hurdles|long|medley|race|relay|repeats|sprint|tall|underground|wide)\b/;
const LENGTH_PREFIX_PATTERN =
  /\b(?:altitude|depth|distance|elevation|height|length|(?:wo)?men['’]s|radius|resistan\w+|waterproof|width|within)\b[a-z: ]{1,12}$/i;
const COLOR_TEMPERATURE_PATTERN = /^[1-9],?\d00K$/;

function readLetter({ text, groups, before, after }: RuleMatch): string | null {
  const [number, letter] = groups;
  if (NAME_PATTERN.test(text + after)) return null;
  const canBeName = NAME_PREFIX_PATTERN.test(before) || RACE_OR_VIDEO_PATTERN.test(before + after);
  const isCount =
    COUNTED_NOUN_PATTERN.test(after) ||
    (ESTIMATE_PREFIX_PATTERN.test(before) &&
      /^(?![2458][kK]|10[kK]).*[^m]$/.test(text) &&
      !canBeName) ||
    (COUNT_PATTERN.test(text + after) && !canBeName);
  if (isCount) return formatQuantity(number, letter);
  if (COLOR_TEMPERATURE_PATTERN.test(text)) return `${number} kelvin`;
  const isLength = LENGTH_SUFFIX_PATTERN.test(after) || LENGTH_PREFIX_PATTERN.test(before);
  // With a space before it, the rules of units take "m" for meters.
  return letter === 'm' && isLength ? `${number} m` : null;
}

/** A number that is no amount and counts nothing is a code, such as "ISO 27001". */
function groupDigits({ text, before, after }: RuleMatch): string | null {
  const isQuantity =
    /[$£€]$/.test(before) || (COUNTED_NOUN_PATTERN.test(after) && !/[A-Z] $/.test(before));
  return isQuantity ? text.replace(/\B(?=(?:\d{3})+$)/g, ',') : null;
}

/** Makes the magnitude of an English number audible, where its context shows the meaning. */
export const MAGNITUDE_RULES: RuleSet[] = [
  {
    trigger: /\d ?[bkKmMBt](?:l?n)?\b/,
    rules: [
      [buildNumberPattern(' ?(bn|tn|mn|mln|bln)\\b'), ({ groups }) => formatQuantity(...groups)],
      [buildNumberPattern('([kKmMB])\\b'), readLetter],
    ],
  },
  {
    // A voice reads a long number digit by digit unless commas group it.
    trigger: /\d{5}|\d\.\d{3}\.\d|\d, 000/,
    rules: [
      [/(?<![^ ($£€])[1-9]\d{4,11}\b/g, groupDigits],
      [/(?<![\w.])([1-9]\d{0,2})\.(\d{3})\.(\d\d0)(?!\w|\.\d)/g, '$1,$2,$3'],
      [/(?<=\d,) (?=000\b)/g, ''],
    ],
  },
];
