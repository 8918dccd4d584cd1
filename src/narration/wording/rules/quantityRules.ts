import type { RuleMatch, RuleSet } from '../applyRules';
import { buildNumberPattern } from './grammar';

const MAX_QUOTATION_LENGTH = 500;
/** A higher number before a quotation mark is more often a year or a model than a length. */
const MAX_INCH_COUNT = 200;

const TEMPERATURE_PATTERN =
  /bake|boil|cold|cook|cool|fever|freez|\bheat|\bhot|oven|roast|\btemp|warm|\b(?:highs?|lows?) of|\d[CF] ?[()]/i;
const COMPARISON_PATTERN = /^ (?:(?!developer|engineer|multiplier)[a-z]+er|more|less|as|the)\b/i;
const CHANGE_PATTERN = /^ (?:boost|drop|gain|growth|improvement|increase|jump|reduction|rise)/i;
const TEMPERATURE_SCALES: Record<string, string> = { C: 'Celsius', F: 'Fahrenheit' };

/** A mark after a number closes a quotation if one is open. */
function readInchMark({ groups, input, startOffset, after }: RuleMatch): string | null {
  const [number, mark] = groups;
  const before = input.slice(Math.max(0, startOffset - MAX_QUOTATION_LENGTH), startOffset);
  const isInQuotation = /(?:“|(?:^|[\s(])")[^"“”]*$/.test(before);
  const endsSentence = /^[.,]?$|^ (?:s?he|they|said)\b/.test(after);
  const canCloseQuotation = isInQuotation || endsSentence || Number(number) >= MAX_INCH_COUNT;
  return mark === '″' || !canCloseQuotation ? `${number}inch` : null;
}

/** "10x" is said as it is written in "a 10x engineer", "to 10x your sales" and "the 777X". */
function readMultiplier({ text, groups: [number], before, after }: RuleMatch): string | null {
  if (CHANGE_PATTERN.test(after)) return `${number}-fold`;
  const isWord =
    /\b(?:an?|the|their) $|@$/i.test(before) ||
    /^ (?:my|y?our)\b/.test(after) ||
    /X|\d\d[1-9]x/.test(text);
  return COMPARISON_PATTERN.test(after) || !isWord ? `${number} times` : null;
}

function readTemperature({ groups, before, after }: RuleMatch): string | null {
  const [number, letter = ''] = groups;
  const isTemperature = TEMPERATURE_PATTERN.test(before + after);
  return isTemperature ? `${number}° ${TEMPERATURE_SCALES[letter]}` : null;
}

/** Rewrites the English notations of quantities. The rules of units then name their symbols. */
export const QUANTITY_RULES: RuleSet[] = [
  {
    trigger: /\d['’′"”″]/,
    rules: [
      // A person's height: 6'2".
      [/\b(\d)['’′] ?(1[01]|\d(?:\.\d)?)(?:["”″]|['’]{2}|\b)/g, '$1 foot $2'],
      [/(?<=\d foot) 0\b(?!\.\d)/g, ''],
      [buildNumberPattern("([\"”″]|'')(?=\\W|[xWHDL]\\b|x\\d|$)"), readInchMark],
      // A prime also marks an end of a strand of DNA, and minutes after degrees.
      [/(?<=\d)′(?![ -]?(?:end|UTR|cap))(?<!° ?\d\d?′)/g, 'ft'],
      // An apostrophe is feet only in a dimension: 6' tall, 4' x 8'.
      [
        /(?<=\d)['’′](?= ?[x×] ?\d| (?:deep|high|long|tall|wide)\b|(?<=[x×] ?[\d.]{1,6}.)(?!\w))/gi,
        'ft',
      ],
    ],
  },
  { trigger: /\d[xX×]/, rules: [[buildNumberPattern('[xX×](?!\\w| ?[$£€]?\\d)'), readMultiplier]] },
  // "1/2 c. milk".
  { trigger: / c\. /, rules: [[/(\b\d|[¼-¾⅓-⅞]) c\.(?= [a-z])/g, '$1 cup']] },
  {
    trigger: /[\d° ][CF]\b/,
    rules: [
      [/(?:° ?| degrees? )([CF])\b/g, ({ groups }) => `° ${TEMPERATURE_SCALES[groups.join('')]}`],
      [buildNumberPattern(' ?([CF])\\b(?![+#-])'), readTemperature],
    ],
  },
  {
    trigger: /\d:(?:\d|10)\b/,
    rules: [
      [/\b(16|21|32):(9(?= [a-z])|10(?= (?:aspect|display|panel|screen)))/g, '$1 by $2'],
      // A ratio. After a capitalized word, such a pair is a chapter and a verse.
      [/(?<![^ (])(?<![A-Z][a-z]{1,20} |; )(\d[\d.,]{0,8}):(\d)(?![\w:–-]|\.\d)/g, '$1-to-$2'],
    ],
  },
  { trigger: /\.\d+\+/, rules: [[/(\d\.\d{1,3}\.\d{1,3})\+(?![\w+])/g, '$1 or later']] },
  // "Over 50+" says the same thing twice.
  {
    trigger: /\+/,
    rules: [
      [/\b((?:over|more than|at least) [$£€]?[\d.,]{1,15}(?:%| [a-z]+ion| thousand)?)\+/gi, '$1'],
    ],
  },
];
