import type { RuleSet } from '../applyRules';
import { getFinalStop, WORD_END } from './grammar';

/** None of these is also a word, a name or an initialism. */
// prettier-ignore
const WORD_EXPANSIONS: Record<string, string> = {
  vs: 'versus', Vs: 'versus', approx: 'approximately', Approx: 'Approximately', aka: 'also known as', etc: 'et cetera',
  'et al': 'and others', avg: 'average', Avg: 'Average', govt: 'government', Govt: 'Government', Ctrl: 'Control',
  Cmd: 'Command', 'per hr': 'per hour', 'per lb': 'per pound', 'per kg': 'per kilogram', 'per kWh': 'per kilowatt-hour',
  'per sq ft': 'per square foot', YoY: 'year over year', QoQ: 'quarter over quarter', Ltd: 'Limited', 'b&w': 'black and white',
  Ave: 'Avenue', Rd: 'Road', Hwy: 'Highway', Blvd: 'Boulevard', Pkwy: 'Parkway',
  btw: 'by the way', BTW: 'By the way', imho: 'in my humble opinion', IMHO: 'in my humble opinion',
  imo: 'in my opinion', esp: 'especially', tbh: 'to be honest', TBH: 'to be honest', FWIW: 'for what it’s worth',
  IIRC: 'if I recall correctly', AFAIK: 'as far as I know', ICYMI: 'in case you missed it',
};
const WORD = `\\b(${Object.keys(WORD_EXPANSIONS).join('|')})${WORD_END}`;
/** The lookarounds exclude an address, "Ave Maria" and the round "Rd 3". */
const WORD_PATTERN = new RegExp(
  `(?<![./@]|slash )${WORD}(?!\\.[a-z]|(?<=etc)\\.| Maria|(?<=Rd)\\.? \\d\\d?\\b)\\.?`,
  'g',
);

/** Writes out the English abbreviations that need no full stop. */
export const ENGLISH_WORD_RULES: RuleSet[] = [
  {
    trigger: new RegExp(WORD),
    rules: [
      [WORD_PATTERN, (match) => `${WORD_EXPANSIONS[match.groups.join('')]}${getFinalStop(match)}`],
    ],
  },
  {
    // British copy writes a rank without its full stop. With one, the rules of abbreviations expand it.
    trigger: /\b(?:Lt|Sgt|Capt|Cpl|Insp|Supt|Cllr|Prof) /,
    rules: [
      [/\b(?:Lt|Sgt|Capt|Cpl|Det|Insp|Supt|Cllr|Prof|(?<=Lt )(?:Col|Gen))(?= [A-Z][a-z])/g, '$&.'],
    ],
  },
];
