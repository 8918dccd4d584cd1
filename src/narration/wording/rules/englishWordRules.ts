import { escapeRegExp } from 'es-toolkit/string';
import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop, WORD_END } from './grammar';

// prettier-ignore
const WORD_EXPANSIONS: Record<string, string> = {
  vs: 'versus', Vs: 'versus', approx: 'approximately', Approx: 'Approximately', aka: 'also known as',
  etc: 'et cetera', 'et al': 'and others', avg: 'average',
  Ctrl: 'Control', Cmd: 'Command', 'per hr': 'per hour', 'per lb': 'per pound', 'per kg': 'per kilogram',
  'per kWh': 'per kilowatt-hour', 'per sq ft': 'per square foot', 'per sq. ft': 'per square foot', govt: 'government', Govt: 'Government', YoY: 'year over year', QoQ: 'quarter over quarter',
  MoM: 'month over month', Ave: 'Avenue', Rd: 'Road', Hwy: 'Highway', Blvd: 'Boulevard', Ltd: 'Limited',
  btw: 'by the way', BTW: 'By the way', imho: 'in my humble opinion', IMHO: 'in my humble opinion',
  imo: 'in my opinion', tbh: 'to be honest', TBH: 'to be honest', FWIW: 'for what it’s worth',
  IIRC: 'if I recall correctly', AFAIK: 'as far as I know', ICYMI: 'in case you missed it',
  Imho: 'In my humble opinion', Btw: 'By the way', Tbh: 'To be honest', fwiw: 'for what it’s worth',
  iirc: 'if I recall correctly', afaik: 'as far as I know', AFAICT: 'as far as I can tell', YMMV: 'your mileage may vary',
  idk: 'I don’t know', IDK: 'I don’t know', irl: 'in real life', pov: 'point of view', WIP: 'work in progress',
  TIFU: 'Today I messed up', ELI5: 'Explain like I’m five', IANAL: 'I am not a lawyer', OTOH: 'on the other hand',
  wrt: 'with respect to', ppl: 'people', pls: 'please', thx: 'thanks', esp: 'especially', mgmt: 'management',
  bldg: 'building', flr: 'floor', Apts: 'Apartments', pcm: 'per month', Pkwy: 'Parkway',
};
// prettier-ignore
const SIZE_NAMES: Record<string, string> = {
  XXS: 'double extra small', XS: 'extra small', S: 'small', M: 'medium', L: 'large', XL: 'extra large', XXL: 'double XL',
};
const WORD_SOURCE = `\\b(${Object.keys(WORD_EXPANSIONS).map(escapeRegExp).join('|')})${WORD_END}`;
const CREDENTIAL_PATTERN = /\b(?:CFP|CPT|CSCS|DPT|FA[A-Z]{2,3}|LCSW|MBA|MPH|MSN|PhD|RDN?|RN)\b/;

/** Omits a run of degrees and licences after a name, unless it is a list that goes on. */
function removeCredentials({ text, after }: RuleMatch): string | null {
  return CREDENTIAL_PATTERN.test(text) && !/^,? (?:and|or) [A-Z]{2}/.test(after) ? '' : null;
}

/** Writes out the English abbreviations that need no full stop. */
// prettier-ignore
export const ENGLISH_WORD_RULES: RuleSet[] = [
  {
    trigger: new RegExp(WORD_SOURCE),
    rules: [
      [
        new RegExp(
          `(?<![./@]|slash )${WORD_SOURCE}(?!\\.[a-z]|(?<=etc)\\.| Maria|(?<=Rd)\\.? \\d\\d?\\b)\\.?`,
          'g',
        ),
        (match) => `${WORD_EXPANSIONS[match.groups.join('')]}${getFinalStop(match)}`,
      ],
    ],
  },
  {
    trigger: /\b(?:TIL|Lt|Sgt|Maj|Capt|Cpl|Det|Insp|Supt|Cllr|Prof|Rev)\b|X[SL]\b/,
    rules: [
      [/^TIL\b:?(?= [A-Za-z][a-z ])/g, 'Today I learned:'],
      // British copy writes a rank without its full stop. The rules of abbreviations expand it.
      [/\b(?:Lt|Sgt|Capt|Cpl|Insp|Supt|Cllr|Prof|Det(?= (?:Insp|Sgt|Supt))|Maj(?= Gen)|(?<=(?:Lt|Maj|Sgt) )(?:Col|Gen|Maj)|(?<=[Tt]he )Rev)(?= [A-Z][a-z])/g, '$&.'],
      [/\b(\d?X{0,2}S|M) ?[-–] ?(\d?X{1,3}L|(?<=XS.{1,3})(?:\dX|L))\b/g, ({ groups }) => groups.map((size) => SIZE_NAMES[size] ?? size).join(' to ')],
    ],
  },
  { trigger: /, [A-Z][A-Zh]{1,4}, [A-Z]{2}/, rules: [[/(?<=[A-Z][a-z]{1,20} [A-Z][a-z]{1,20})(?:, (?:PhD|[A-Z]{2,5})\b){3,8}/g, removeCredentials]] },
];
