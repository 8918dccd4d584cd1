import type { PhraseLanguage } from '../../phrases/buildPhrase';
import type { Rule, RuleMatch, RuleSet } from '../applyRules';
import { NUMERAL_WORDS, ORDINAL_NAMES } from '../vocabulary/numeralWords';
import { getFinalStop } from './grammar';

const DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50 };
const NUMERAL_PATTERN = /^(?:XL|L?X{0,3})(?:IX|IV|V?I{0,3})$/;
/** The first group is the word before the numeral. "I'm", "X-ray" and "V.I.P." are no numerals. */
const WORD_AND_NUMERAL_PATTERN =
  / (?=[IVXL])(?<=([A-Za-zÀ-ž]{2,20}) )([IVXL]{1,7})(?![\wÀ-ž&/-]|['’][^s]|\.\w)(\.?)/g;
/** A preposition or an article of the case, up to two titles, and the name. */
const GERMAN_DATIVE_PATTERN =
  /\b(?:[Aa]us|[Bb]ei|dem|ihre[mr]|seine[mr]|[Mm]it|[Nn]ach|[Ss]eit|[Uu]nter|[Vv]o[mn]|[Zz]u) (?:[A-ZÄÖÜ]\S+ ){0,2}\S+$/;
const GERMAN_ACCUSATIVE_PATTERN =
  /(?:^| )(?:an|auf|den|ihren|seinen|durch|[Ff]ür|[Gg]egen|ohne|über|um) (?:[A-ZÄÖÜ]\S+ ){0,2}\S+$/;

/** Returns null if `numeral` is not well formed. */
export function parseRomanNumeral(numeral = ''): number | null {
  if (!NUMERAL_PATTERN.test(numeral)) return null;
  const values = [...numeral].map((digit) => DIGIT_VALUES[digit] ?? 0);
  return values.reduce(
    (total, value, index) => total + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

/** "The XXth Games" and "XIXe siècle". */
const ORDINAL_RULE: Rule = [
  /\b[IVX]{1,6}(?=th\b|(?:e|ème) siècle)/g,
  ({ text }) => `${parseRomanNumeral(text) ?? text}`,
];

function canBePronoun({ groups: [, numeral, fullStop], after }: RuleMatch): boolean {
  return numeral === 'I' && !fullStop && /^ (?!(?:and|of|or|study|trials?) )/.test(after);
}

/** One letter can also be an initial or a variable, and "XL" a size. */
function isLabelNumber({ groups: [word = '', numeral = ''], after }: RuleMatch): boolean {
  if (!NUMERAL_WORDS.labels.includes(word.toLowerCase()) || numeral === 'XL') return false;
  if (numeral.length > 1) return true;
  return /[IV]/.test(numeral) && /^(?!Mark)[A-Z]/.test(word) && !/^ [A-Z]/.test(after);
}

function isRegnalNumber({ groups, before, after }: RuleMatch): boolean {
  const [name = '', numeral = '', fullStop] = groups;
  const precedingWords = before.split(' ').slice(-3, -1);
  const hasTitle = precedingWords.some((word) => NUMERAL_WORDS.titles.includes(word));
  const isKnownName = [...NUMERAL_WORDS.kings, ...NUMERAL_WORDS.queens].includes(name);
  if (numeral.length > 1) return isKnownName || (hasTitle && /^[A-Z]/.test(name));
  if (hasTitle) return isKnownName;
  return isKnownName && numeral !== 'I' && !(fullStop && /^ [A-Z]/.test(after));
}

/** The article and the ending follow the case that a preposition before the name calls for. */
function inflectGermanOrdinal(ordinal: string, { groups: [name = ''], before }: RuleMatch): string {
  const isFeminine = NUMERAL_WORDS.queens.includes(name);
  if (GERMAN_DATIVE_PATTERN.test(before)) return `${isFeminine ? 'der' : 'dem'} ${ordinal}n`;
  if (isFeminine) return `die ${ordinal}`;
  return GERMAN_ACCUSATIVE_PATTERN.test(before) ? `den ${ordinal}n` : `der ${ordinal}`;
}

/** Writes out the Roman numerals that the word beside them identifies. A voice spells them. */
export function buildNumeralRules(language: PhraseLanguage): RuleSet[] {
  function readNumeral(match: RuleMatch): string | null {
    const [, numeral, fullStop] = match.groups;
    const value = parseRomanNumeral(numeral);
    if (!value || (language === 'en' && canBePronoun(match))) return null;
    if (isLabelNumber(match)) return ` ${value}${fullStop}`;
    const ordinal = ORDINAL_NAMES[language]?.[value - 1];
    if (!ordinal || !isRegnalNumber(match)) return null;
    if (language === 'en') return ` the ${ordinal}${fullStop}`;
    return ` ${inflectGermanOrdinal(ordinal, match)}${getFinalStop(match)}`;
  }

  const rules: Rule[] = [
    [/\bMk\.? ?(?=[IVX]{1,4}\b)/g, 'Mark '],
    [WORD_AND_NUMERAL_PATTERN, readNumeral],
    ORDINAL_RULE,
  ];
  return [{ trigger: /[IVX](?:L|th|e|ème)?\b/, rules }];
}
