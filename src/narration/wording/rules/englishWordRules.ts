import type { RuleMatch, RuleSet } from '../applyRules';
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
  Imho: 'In my humble opinion', pov: 'point of view', WIP: 'work in progress', TIFU: 'Today I messed up', Apts: 'Apartments',
};
const WORD = `\\b(${Object.keys(WORD_EXPANSIONS).join('|')})${WORD_END}`;
/** The lookarounds exclude an address, "Ave Maria" and the round "Rd 3". */
const WORD_PATTERN = new RegExp(
  `(?<![./@]|slash )${WORD}(?!\\.[a-z]|(?<=etc)\\.| Maria|(?<=Rd)\\.? \\d\\d?\\b)\\.?`,
  'g',
);

// prettier-ignore
const SIZE_NAMES: Record<string, string> = {
  XXS: 'double extra small', XS: 'extra small', S: 'small', M: 'medium', L: 'large', XL: 'extra large', XXL: 'double XL',
};
const CREDENTIAL_PATTERN = /\b(?:CFP|CPT|CSCS|DPT|FA[A-Z]{2,3}|LCSW|MBA|MPH|MSN|PhD|RDN?|RN)\b/;

/** Omits a run of degrees and licences after a name, unless it is a list that goes on. */
function removeCredentials({ text, after }: RuleMatch): string | null {
  return CREDENTIAL_PATTERN.test(text) && !/^,? (?:and|or) [A-Z]{2}/.test(after) ? '' : null;
}

/** Writes out the English abbreviations that need no full stop. */
export const ENGLISH_WORD_RULES: RuleSet[] = [
  {
    trigger: new RegExp(WORD),
    rules: [
      [WORD_PATTERN, (match) => `${WORD_EXPANSIONS[match.groups.join('')]}${getFinalStop(match)}`],
    ],
  },
  {
    trigger: /\b(?:TIL|Lt|Sgt|Capt|Cpl|Insp|Supt|Cllr|Prof)\b|X[SL]\b|[A-Z], [A-Z][A-Z]/,
    rules: [
      [/^TIL\b:?(?= [A-Za-z][a-z ])/g, 'Today I learned:'],
      // British copy writes a rank without its full stop. With one, the rules of abbreviations expand it.
      [/\b(?:Lt|Sgt|Capt|Cpl|Det|Insp|Supt|Cllr|Prof|(?<=Lt )(?:Col|Gen))(?= [A-Z][a-z])/g, '$&.'],
      // A range of sizes: "XS-XL".
      [
        /\b(\d?X{0,2}S|M) ?[-–] ?(\d?X{1,3}L|(?<=XS.{1,3})L)\b/g,
        ({ groups }) => groups.map((size) => SIZE_NAMES[size] ?? size).join(' to '),
      ],
      [/(?<=[A-Z][a-z]{1,20} [A-Z][a-z]{1,20})(?:, (?:PhD|[A-Z]{2,5})\b){3,8}/g, removeCredentials],
    ],
  },
];
