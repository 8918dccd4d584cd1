import { translatePhrase, type Translations } from '../phrases/buildPhrase';
import { applyReplacements } from './applyReplacements';
import { expandStateNames } from './stateNames';

// prettier-ignore
const WORDS_BY_NUMBER_PREFIX: Record<string, Translations> = {
  '~': { en: 'about', de: 'etwa', fr: 'environ', es: 'aproximadamente', it: 'circa', pt: 'cerca de', nl: 'ongeveer' },
  '<': { en: 'less than', de: 'weniger als', fr: 'moins de', es: 'menos de', it: 'meno di', pt: 'menos de', nl: 'minder dan' },
  '>': { en: 'more than', de: 'mehr als', fr: 'plus de', es: 'más de', it: 'più di', pt: 'mais de', nl: 'meer dan' },
  '#': { en: 'number', de: 'Nummer', fr: 'numéro', es: 'número', it: 'numero', pt: 'número', nl: 'nummer' },
};
const NUMBER_PREFIX_PATTERN =
  /(?:~(?<![^\s(].) ?|[<>](?<![^\s(].))(?=[$£€]?\d)|#(?<![^\s(].)(?=\d+\b)/g;

// prettier-ignore
const CURRENCY_NAMES: Record<string, string> = {
  $: 'dollars', US$: 'US dollars', A$: 'Australian dollars', AU$: 'Australian dollars',
  C$: 'Canadian dollars', CA$: 'Canadian dollars', HK$: 'Hong Kong dollars',
  NZ$: 'New Zealand dollars', S$: 'Singapore dollars', R$: 'reais',
  '£': 'pounds', '€': 'euros', '₹': 'rupees',
};
// prettier-ignore
const MAGNITUDE_NAMES: Record<string, string> = {
  k: 'thousand', m: 'million', mn: 'million', mln: 'million', b: 'billion', bn: 'billion',
  bln: 'billion', t: 'trillion', tn: 'trillion', trn: 'trillion',
};

const CURRENCY = '(?:\\b(?:US|AU?|CA?|HK|NZ|S|R))?\\$|[£€₹]';
const NUMBER = '\\d+(?:[.,]\\d+)*';
const MAGNITUDE = '[ -](?:[mb]illion|trillion)| ?(?:[mb]l?n|tr?n)|[kmbt]';
/** "$12.9bn", "£5 million", or a range such as "$50k-$80k" or "€2-3m". */
const AMOUNT_PATTERN = new RegExp(
  `(?<![a-z])(${CURRENCY}) ?(?:(${NUMBER})(${MAGNITUDE})?(?: ?[-–] ?| to )[$£€₹]?)?(${NUMBER})(${MAGNITUDE})\\b(?: (?:dollars?|pounds|euros))?`,
  'gi',
);
/** After these, an amount describes a noun: "a 5 million dollar grant". */
const DETERMINER_PATTERN = /\b(?:an?|its|his|their) $/i;
/** So it does before these. */
const DESCRIBED_NOUN_PATTERN =
  /^ (?:acquisition|bid|budget|contract|deal|fine|fund|grant|industry|investment|lawsuit|loan|loss|market|offer|order|package|plan|program|project|round|settlement|valuation)\b/i;

// prettier-ignore
const ENGLISH_REPLACEMENTS: [RegExp, string][] = [
  [/\b(\d\.\d) ?\/ ?(5|10)\b(?![./]\d)/g, '$1 out of $2'],
  [/(?<=\d) ?bn\b/g, ' billion'],
  [/(?<=\d|user|seat) ?\/ ?mo(?:nth)?\b/g, ' per month'],
  [/(?<=\d|user|seat) ?\/ ?(?:yr|year)\b/g, ' per year'],
  [/(?<=\d) ?\/ ?(?:hr|hour)\b/g, ' per hour'],
  [/(?<=\d|month|year) ?\/ ?(day|week|night|user|seat|person)\b/g, ' per $1'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\/(?= )/g, 'with'],
  [/\bb\/c\b/g, 'because'],
  [/\b[hH]\/[tT]\b/g, 'hat tip'],
  [/⌘-?/g, 'Command '], [/⌥-?/g, 'Option '], [/⇧-?/g, 'Shift '], [/⌃-?/g, 'Control '],
  [/\btl;dr\b/gi, 'In short'],
];

const EXPONENT_PATTERN = /(\d)([⁰¹²³⁴-⁹]+)/g;

/** Part of every match of `ENGLISH_REPLACEMENTS`, which are slow to try on each sentence. */
const ENGLISH_SHORTHAND_PATTERN = /[/;⌘⌥⇧⌃]|bn/;

function formatQuantity(number: string, magnitude = ''): string {
  const word = magnitude.replace(/^[ -]/, '').toLowerCase();
  return `${number} ${MAGNITUDE_NAMES[word] ?? word}`.trim();
}

function expandAmounts(text: string): string {
  if (!/[$£€₹]/.test(text)) return text;
  return text.replace(
    AMOUNT_PATTERN,
    (
      amount,
      symbol: string,
      lowNumber,
      lowMagnitude,
      number: string,
      magnitude,
      offset: number,
    ) => {
      const rangeStart = lowNumber ? `${formatQuantity(lowNumber, lowMagnitude)} to ` : '';
      const currency = CURRENCY_NAMES[symbol.toUpperCase()] ?? '';
      const isAttributive =
        DETERMINER_PATTERN.test(text.slice(0, offset)) ||
        DESCRIBED_NOUN_PATTERN.test(text.slice(offset + amount.length));
      const unit = isAttributive ? currency.replace(/s$/, '') : currency;
      return `${rangeStart}${formatQuantity(number, magnitude)} ${unit}`;
    },
  );
}

/** Writes out the shorthand that speech engines misread. They read "$5" and "40%" correctly. */
export function expandShorthand(sentence: string, language: string): string {
  const text = sentence.replace(NUMBER_PREFIX_PATTERN, (prefix) => {
    const words = translatePhrase(WORDS_BY_NUMBER_PREFIX[prefix.trim()] ?? {}, language);
    return words ? `${words} ` : prefix;
  });
  if (language !== 'en') return text;
  const words = expandStateNames(expandAmounts(text)).replace(
    EXPONENT_PATTERN,
    (_, base: string, exponent: string) => `${base} to the power of ${exponent.normalize('NFKC')}`,
  );
  return ENGLISH_SHORTHAND_PATTERN.test(words)
    ? applyReplacements(words, ENGLISH_REPLACEMENTS)
    : words;
}
