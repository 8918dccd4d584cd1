import type { RuleMatch, RuleSet } from '../applyRules';
import { inflectNoun, isAttributive, NUMBER, precedesNoun } from './grammar';

// prettier-ignore
const CURRENCY_NAMES: Record<string, string> = {
  $: 'dollar(s)', US$: 'US dollar(s)', USD: 'US dollar(s)',
  A$: 'Australian dollar(s)', AU$: 'Australian dollar(s)', AUD: 'Australian dollar(s)',
  C$: 'Canadian dollar(s)', CA$: 'Canadian dollar(s)', CAD: 'Canadian dollar(s)',
  HK$: 'Hong Kong dollar(s)', HKD: 'Hong Kong dollar(s)', S$: 'Singapore dollar(s)', SGD: 'Singapore dollar(s)',
  NZ$: 'New Zealand dollar(s)', NZD: 'New Zealand dollar(s)', NT$: 'Taiwan dollar(s)', R$: 'real|reais',
  '£': 'pound(s)', GBP: 'pound(s)', '€': 'euro(s)', EUR: 'euro(s)', CHF: 'Swiss franc(s)',
  '₹': 'rupee(s)', RS: 'rupee(s)', INR: 'rupee(s)', '¥': 'yen', JPY: 'yen', CNY: 'yuan', RMB: 'yuan', '₩': 'won',
  '₦': 'naira', '₱': 'peso(s)', AED: 'dirham(s)', ZAR: 'rand', R: 'rand', N: 'naira', RM: 'ringgit',
};
// prettier-ignore
const MAGNITUDE_NAMES: Record<string, string> = {
  k: 'thousand', m: 'million', mm: 'million', mn: 'million', mln: 'million', b: 'billion', bn: 'billion',
  bln: 'billion', t: 'trillion', tn: 'trillion', trn: 'trillion', cr: 'crore',
};

const CODE = 'USD|AUD|CAD|HKD|SGD|NZD|GBP|EUR|CHF|INR|JPY|CNY|RMB|AED|ZAR';
const SYMBOL = '[$£€¥₹₩₦₱]';
/** "R5" and "N95" are amounts only before "million" or the like. */
const LETTER_SYMBOL = `\\b(?:RM?|N)(?=${NUMBER}(?: ?[mb]illion| ?bn|m\\b))`;
const CURRENCY = `\\b(?:U[Ss]|AU?|CA?|HK|NZ|NT|S|R)\\$|${SYMBOL}|\\b(?:${CODE}|Rs)|${LETTER_SYMBOL}`;
const MAGNITUDE =
  '[ -]?(?:[MmBb]illion|[Tt]rillion|thousand|lakh crore|lakh|crore)| ?(?:[MmBb]l?n|tr?n|[Cc]r)|MM|[kmbtKMBT]';
const QUANTITY = `(${NUMBER})(${MAGNITUDE})?\\b`;
/** In "$5m to 20 charities" and "$5m - 20% more", the second number is no amount. */
const RANGE_SEPARATOR = `[-–]${SYMBOL}?| [-–] ${SYMBOL}|(?<=\\d) (?:[-–]|to) (?=${NUMBER}(?:${MAGNITUDE}))`;
/** "$12.9bn", "USD 40", "$10 CAD", "$500+", or a range such as "$50k-$80k" or "€2-3m". */
const AMOUNT_PATTERN = new RegExp(
  `(${CURRENCY})(?:(?<=Rs)\\.)? ?\\$?(?:${QUANTITY}(?:${RANGE_SEPARATOR}))?${QUANTITY}(\\+(?!\\$?\\d))?(?: (?:dollars?|pounds|euros)\\b| ?(${CODE})\\b| \\((${CODE})\\))?`,
  'g',
);

export function formatQuantity(number = '', magnitude = ''): string {
  const word = magnitude.replace(/^[ -]/, '').toLowerCase();
  return `${number} ${MAGNITUDE_NAMES[word] ?? word}`.trim();
}

/** A noun follows an amount directly only if the amount describes it. A verb can follow too. */
function describesNoun(match: RuleMatch): boolean {
  const { before, after } = match;
  if (isAttributive(match) || /^-[a-z]/.test(after)) return true;
  if (/\ban? $/i.test(before)) return /^,? [a-z]/.test(after);
  return precedesNoun(match) && !/^ (?:\d|\w+(?:ed|ing|[^s]s)\b)/.test(after);
}

function readAmount(match: RuleMatch): string | null {
  const [symbol = '', lowNumber, lowMagnitude, number, magnitude, plusSign, ...codes] =
    match.groups;
  const currency = codes.find(Boolean) ?? symbol;
  // Engines read "$5" correctly.
  if (/^[$£€¥]$/.test(currency) && !magnitude && !lowMagnitude) return null;
  // "CAD 2024" is a product.
  if (/^[A-Z]{3} 20[1-9]\d$/.test(match.text)) return null;
  const isDescending = parseFloat(lowNumber ?? '') >= parseFloat(number ?? '');
  // "It paid $50 to 2 million people."
  if (isDescending && !lowMagnitude && match.text.includes(' to ')) return null;
  const rangeStart = lowNumber ? `${formatQuantity(lowNumber, lowMagnitude)} to ` : '';
  const quantity = formatQuantity(number, magnitude);
  const isSingular = quantity === '1' || describesNoun(match);
  const unit = inflectNoun(CURRENCY_NAMES[currency.toUpperCase()] ?? currency, isSingular);
  const suffix = plusSign && (isSingular ? '-plus' : ' or more');
  return `${rangeStart}${quantity} ${unit}${suffix}`;
}

/** Writes out English amounts of money. */
export const AMOUNT_RULES: RuleSet[] = [
  {
    trigger: new RegExp(`${SYMBOL}|${CODE}|\\b(?:Rs|(?:RM?|N)\\d)`),
    rules: [
      // "$795USD" and "$380+ billion" take the usual form.
      [new RegExp(`(?<=\\d)(?=(?:${CODE})\\b)`, 'g'), ' '],
      [/(?<=\d)\+( (?:[mb]|tr)illion)/g, '$1+'],
      [AMOUNT_PATTERN, readAmount],
      // "$50 dollars" names its currency twice.
      [/\$(?=[\d.,]{1,15} (?:bucks|dollars)\b)/g, ''],
    ],
  },
];
