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
  /^(?:401[kK]|[48][kK] (?!followers|stars|steps|subscribers|users|views)|3M (?:customers|employees|shares|workers))/;
const LENGTH_SUFFIX_PATTERN =
  /^ (?:apart|away|backstroke|breaststroke|butterfly|deep|final|freestyle|high|hurdles|long|medley|race|relay|sprint|tall|underground|wide)(?![\w-])/;
const LENGTH_PREFIX_PATTERN =
  /\b(?:altitude|depth|distance|elevation|height|radius|width)\b[a-z: ]{1,12}$/i;

/** The letter of "10k" or "9m" can also name a race, a product or a length, so a noun must decide. */
function readLetter({ text, groups: [number, letter], before, after }: RuleMatch): string | null {
  if (NAME_PATTERN.test(text + after)) return null;
  const isLength = LENGTH_SUFFIX_PATTERN.test(after) || LENGTH_PREFIX_PATTERN.test(before);
  // With a space before it, the rules of units take "m" for meters.
  if (letter === 'm' && isLength) return `${number} m`;
  return COUNTED_NOUN_PATTERN.test(after) ? formatQuantity(number, letter) : null;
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
  // A voice reads a long number digit by digit unless commas group it.
  { trigger: /\d{5}/, rules: [[/(?<![^ ($£€])[1-9]\d{4,11}\b/g, groupDigits]] },
];
