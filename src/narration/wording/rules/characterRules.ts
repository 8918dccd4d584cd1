import { decodeHTMLStrict } from 'entities';
import type { RuleSet } from '../applyRules';

/** Control, format and private characters, trademark signs, and a joiner outside an emoji or a word. */
const SILENT_CHARACTER_PATTERN =
  /[\u0080-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ue000-\uf8ff\ufeff\ufffc\ufffd®™℠]|\u034f|(?<=^|[\s!-~])[\u200c\u200d]+/g;

/** Replaces the characters that are invisible, escaped, or chosen for their looks. */
export const CHARACTER_RULES: RuleSet[] = [
  {
    // An entity that was escaped more than once.
    trigger: /&#?\w+;/,
    rules: [[/&(?:amp;){0,3}(#?\w{2,8};)/g, ({ groups: [name] }) => decodeHTMLStrict(`&${name}`)]],
  },
  {
    trigger: /[^ -~À-ž–—‘’“”„…]/,
    rules: [
      [SILENT_CHARACTER_PATTERN, ''],
      [/[‐‑]/g, '-'],
      [/[‒―]/g, '–'],
      [/⁄/g, '/'],
      [/♯/g, '#'],
      [/[º˚](?= ?[CF]\b)/g, '°'],
      [/([a-z])´(?=[a-z])/gi, '$1’'],
      // The emoji of a digit numbers an item.
      [/(\d)\ufe0f?\u20e3/g, '$1.'],
      // A footnote mark that is lowered.
      [/([.,])[₀-₉]{1,3}/g, '$1'],
      // Subscripts, ligatures, and the mathematical alphabets that posts use as bold type.
      [/[₀-₉℃℉ﬀ-ﬆ\u{1d400}-\u{1d7ff}]+|\bCO²/gu, ({ text }) => text.normalize('NFKC')],
      [/[a-z][\u0300-\u036f]/gi, ({ text }) => text.normalize()],
    ],
  },
];
