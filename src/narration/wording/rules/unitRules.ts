import { escapeRegExp } from 'es-toolkit/string';
import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { LINKING_WORDS } from '../vocabulary/signWords';
import { UNIT_NAMES } from '../vocabulary/unitNames';
import {
  getFinalStop,
  inflectNoun,
  isAttributive,
  NUMBER,
  NUMBER_START,
  precedesNoun,
} from './grammar';

const LENGTH_UNIT = '(?: ?(?:[cm]?m|in(?:ch(?:es)?)?|ft|feet|px)\\.?)?';
/** "4x4", "40in x 15in" or "30 × 20 cm", but not the hexadecimal "0x20". */
const DIMENSION_PATTERN = new RegExp(
  `(?<![A-Za-wyz\\d.,])(?!0x|24[x×]7\\b)(${NUMBER}${LENGTH_UNIT}(?: ?[WHDL])?)(?:[x×]| [xX×] )(?=\\d)`,
  'g',
);
/** What follows the sign of a product: an equation, a power of ten, or a measure that is no length. */
const FACTOR_PATTERN = /=|^10(?:[⁰¹²³⁴-⁹^]| to the)|^[\d.]+ ?(?:[mk]?g|m[lL]|oz|lb|[GT]B|W)\b/;
/** Two single digits with no unit are a score, "2 x 1", except for the vehicle. */
const PORTUGUESE_SCORE_PATTERN = /^(?!4 4)\d \d\b(?![.,]\d| ?[cm]?m\b| metros)/;
/** These measure ingredients, so they are plural before a noun: "200 grams flour". */
const INGREDIENT_UNIT_PATTERN = /^(?:[mk]?g|m[lL]|oz|lbs?|[tT]b?sp|k?cal)$/;

const MIN_WATT_COUNT = 45;
/** French and Spanish group thousands with a space, and a dot is a decimal point in Mexico. */
const THOUSANDS_SEPARATORS: Record<string, string | undefined> = {
  en: ',',
  de: '.',
  it: '.',
  nl: '.',
};

/** Whether a symbol that is also a word, an initial or part of a name is a unit in `match`. */
function isUnit({ groups, before, after, text }: RuleMatch, language: string): boolean {
  const [number = '', separator, symbol] = groups;
  // A price, a version, or a year before a name: "a 2019 GW study".
  if (
    /[$£€]$/.test(before) ||
    /\.\d\d?\./.test(number) ||
    /^(?:19|20)(?!00)\d\d [A-Z]/.test(text)
  ) {
    return false;
  }
  switch (symbol) {
    case 'in':
      // "4in", "4 in. wide" and "9 by 12 in.", but not "5 in 10".
      if (!text.endsWith('.')) return !separator;
      return !separator || /^ [a-z(]|^[,)]/.test(after) || /\d by $/.test(before);
    case 'm':
      // In English, "9m" can also be millions or minutes.
      return (
        language !== 'en' || separator === ' ' || /[\dm] by $/.test(before) || /^ by \d/.test(after)
      );
    case 'g':
      return !/^[2-6]$/.test(number) || !/network|phone|coverage|rollout/.test(before + after);
    case 'GB':
    case 'TB':
      // "9,000 TB cases".
      return separator !== ' ' || language !== 'en' || !/^ [a-z]{2,}[^u ]s\b/.test(after);
    case 's':
      // After a whole number, the letter also makes a plural or a model: "in her 20s", "the 5s".
      return /[.,]\d\d?$/.test(number) && /\b(?:by|in|of|to|took|um|von) $|[(+]$/.test(before);
    case 'w':
      // A small number of "w" is weeks.
      return !separator && Number(number) >= MIN_WATT_COUNT;
    case 'BA':
    case 'BD':
    case 'BR':
    case 'FPS':
    case 'Pa':
      // "The top 10 FPS games".
      return !separator;
    case 'h':
    case 'L':
    case 'V':
    case 'W':
      // An initial or a label: "12 W. Quay Street", "1L: Contracts".
      return separator ? separator === ' ' && !/^\.? [A-Z\d]/.test(after) : !after.startsWith(':');
    default:
      return true;
  }
}

function isSingular(match: RuleMatch, language: string): boolean {
  const [number, separator, symbol = ''] = match.groups;
  if (number === '1' && !match.before.endsWith('.')) return true;
  if (language !== 'en') return false;
  if (separator === '-' || match.after.startsWith('-') || isAttributive(match)) return true;
  // "16mm film" and "32GB storage", but not "10mins walk" or "20° Celsius".
  const canDescribeNoun =
    (!separator || symbol === 'mm' || symbol === 'MP') &&
    !INGREDIENT_UNIT_PATTERN.test(symbol) &&
    !/[a-z]{2}s$/.test(symbol);
  return (
    canDescribeNoun &&
    precedesNoun(match) &&
    !/^ (?:Celsius|Fahrenheit|\w+ed (?:at|by|in|on|to)\b)/.test(match.after)
  );
}

/** Names the units of measurement, which a voice spells out. */
export function buildUnitRules(language: PhraseLanguage): RuleSet[] {
  const unitNames = UNIT_NAMES[language];
  const symbols = Object.keys(unitNames).sort((first, second) => second.length - first.length);
  const unitPattern = new RegExp(
    `(${NUMBER_START}${NUMBER}|[¼-¾⅓-⅞])\\+?([ -]?)(${symbols.map(escapeRegExp).join('|')})(?![\\wÀ-ž²³&]|['’.][a-zA-Z]|[-+]\\d)(?:\\.(?! [A-ZÀ-Þ“"]|\\.))?`,
    'g',
  );

  function readUnit(match: RuleMatch): string | null {
    if (!isUnit(match, language)) return null;
    const [number, separator, symbol = ''] = match.groups;
    const forms = unitNames[symbol] ?? symbol;
    const quantity = match.text.includes('+') ? `${number}+` : number;
    // The author has written both the symbol and its name: "85° degrees".
    if (match.after.startsWith(` ${inflectNoun(forms, false)}`)) return `${quantity}`;
    const name = inflectNoun(forms, isSingular(match, language));
    return `${quantity}${separator || ' '}${name}${getFinalStop(match)}`;
  }

  /** A voice says "5 pounds (lbs)" as the same word twice. */
  function removeRepeatedSymbol({ groups: [symbol = ''], before }: RuleMatch): string | null {
    const forms = unitNames[symbol];
    return forms && before.endsWith(inflectNoun(forms, false)) ? '' : null;
  }

  function groupThousands({ text }: RuleMatch): string {
    return text.replace(/\s/g, THOUSANDS_SEPARATORS[language] ?? ' ');
  }

  function readDimension({ groups: [size], after }: RuleMatch): string {
    if (language === 'pt' && PORTUGUESE_SCORE_PATTERN.test(`${size} ${after}`)) return `${size} a `;
    return `${size} ${LINKING_WORDS[FACTOR_PATTERN.test(after) ? 'times' : 'by'][language]} `;
  }

  return [
    // A voice may read "24 000" as two numbers.
    {
      trigger: /\d\s000/,
      rules: [[/\b(?<!\d\s|[.,:/+-])[1-9]\d{0,2}(?:\s\d{3})?\s000\b(?!\s\d)/g, groupThousands]],
    },
    { trigger: /[xX×] ?\d/, rules: [[DIMENSION_PATTERN, readDimension]] },
    // "1h30m".
    { trigger: /\dh ?\d/, rules: [[/\b(\d\d?h) ?(\d\d?)m(?:in)?\b/g, '$1 $2 min']] },
    { trigger: /[\d¼-¾⅓-⅞]/, rules: [[unitPattern, readUnit]] },
    { trigger: /[a-z] \(/, rules: [[/ \(([A-Za-zµ²³/]{1,5})\.?\)/g, removeRepeatedSymbol]] },
  ];
}
