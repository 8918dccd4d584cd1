import type { RuleMatch, RuleSet } from '../applyRules';
import { getFinalStop, isAttributive } from './grammar';

const DIRECTION_NAMES: Record<string, string> = { N: 'North', S: 'South', E: 'East', W: 'West' };
// prettier-ignore
const KEY_NAMES: Record<string, string> = { '⌘': 'Command', '⌥': 'Option', '⇧': 'Shift', '⌃': 'Control' };
// prettier-ignore
const SLASH_ABBREVIATIONS: Record<string, string> = {
  'b/c': 'because', 'c/o': 'care of', 'h/t': 'hat tip', 'n/a': 'not applicable', 'w/o': 'without', 'y/y': 'year over year',
};

/** "St" after a house number and a name. Before a name it is a saint, and after a state a university. */
const STREET_PATTERN =
  /St(?<=(?:(?:\d| on| off)(?: [A-Z\d]\w{0,20}){1,3}|High|Main|Wall) St)(?![\wÀ-ž-]|\.? ?[A-Z][a-z])\.?/g;
/** The "W." of "12 W. Quay Street". */
const STREET_DIRECTION_PATTERN =
  /(?<=\d )([NSEW])\.?(?=(?: \w+){1,2} (?:St|Street|Avenue|Road|Boulevard|Drive|Way)\b)/g;

function readDirection({ groups: [letter = ''] }: RuleMatch): string {
  return DIRECTION_NAMES[letter] ?? letter;
}

/** "TL;DR" opens a summary, or is a noun inside a sentence. */
function readSummaryLabel({ before, after }: RuleMatch): string {
  return /\w ?$/.test(before) || /^ (?:of|version)/.test(after) ? 'summary' : 'In short';
}

function readStarRating(match: RuleMatch): string {
  return `${match.groups[0]}${isAttributive(match) ? '-star' : ' stars'}`;
}

/** Writes out the pictographs that stand for an English word. The others are decoration. */
export const ENGLISH_PICTOGRAPH_RULES: RuleSet[] = [
  {
    trigger: /[↑-⭐]|<3/,
    rules: [
      [/(?<=\b(?:I|[Ww]e) )(?:[❤♥]\ufe0f?|<3)(?= \w)/g, 'love'],
      // "Pets on deck: ✅".
      [/(?<=: )[✓✔✅]\ufe0f?(?! ?\w)/g, 'yes'],
      [/(?<=: )[✗✘✖❌]\ufe0f?(?! ?\w)/g, 'no'],
      [/\b(\d(?:\.\d)?)[★⭐](?!\ufe0f?[★☆⭐])\ufe0f?/g, readStarRating],
      // A key's symbol is silent after its name.
      [/ ?\([⌘⌥⇧⌃]\)/g, ''],
      [/([⌘⌥⇧⌃])[-+]?/g, ({ groups: [key = ''] }) => `${KEY_NAMES[key]} `],
      [/[↑▲](?= ?[\d.]{1,8}%)/g, ' up '],
      [/[↓▼](?= ?[\d.]{1,8}%)/g, ' down '],
      [/(?<=[A-G])♭/g, ' flat'],
    ],
  },
];

/** Writes out the English shorthand that has a symbol in it. */
export const ENGLISH_SHORTHAND_RULES: RuleSet[] = [
  {
    trigger: /[⁰¹²³⁴-⁹ⁿ^]|\d\*\*\d/,
    rules: [
      // A single "m" is the unit, which has its own name.
      [/(\b[a-ln-zA-Z]|\bmc|[|)])(?:²|\^2\b)/g, '$1 squared'],
      [/\b([a-ln-zA-Z])³/g, '$1 cubed'],
      // The raised digits of a price are its cents.
      [
        /(?<=\d|\b[a-ln-z]|[a-z](?=⁻))(?<![$£€][\d,]{1,9})⁻?[⁰¹²³⁴-⁹ⁿ]+/g,
        ({ text }) => ` to the power of ${text.normalize('NFKC')}`,
      ],
      // "2^16", "e^x" and "2**8".
      [
        /(?<=[\d)]|\b[A-Za-z]{1,2})\^(?=[-−]?[\w(])|(?<=\d)(?: \^ |\*\*)(?=\d)/g,
        ' to the power of ',
      ],
    ],
  },
  {
    trigger: /\//,
    rules: [
      [
        /(?<![\w/])[a-z]\/[a-z](?![\w/])/gi,
        ({ text }) => SLASH_ABBREVIATIONS[text.replace('N/A', 'n/a')] ?? null,
      ],
      [/(?<![\w/]|\d )([wW])\/(?=out\b)/g, '$1ith'],
      [/(?<![\w/]|\d )([wW])\/(?: |(?=\w\w))/g, '$1ith '],
      // A forum or its user: "r/sailing".
      [/(?<![\w/])\/?([ru])\/(?=[A-Za-z]\w\w)/g, '$1 slash '],
      [/\b(K|BB|HR?)\/9\b/g, '$1 per nine'],
      // An aperture: "f/2.8".
      [/\bf\/(?=\d)/g, 'f '],
    ],
  },
  { trigger: /[lL];/, rules: [[/\btl; ?dn?r\b/gi, readSummaryLabel]] },
  {
    trigger: /\((?:-?s\)|[bd]\.|ex|at\)|\$[$)])/,
    rules: [
      [/(?<=[a-z]{2})\(-?s\)/g, 's'],
      [/\(([bd])\.(?= \d{4})/g, ({ groups: [letter] }) => (letter === 'b' ? '(born' : '(died')],
      [/\(ex[.:] (?!VAT|GST)/g, '(for example '],
      [/ ?\(at\) ?(?=[\w-]+\.)/g, ' at '],
      [/(?<=\()\${2,5}(?=\))/g, ({ text }) => `price level ${text.length}`],
    ],
  },
  // A command's option, unless the dashes open an aside.
  { trigger: /--[a-z]/, rules: [[/(?<=^|[ (“"])--(?=[a-z]{2})(?!.{0,80}\w-- )/g, 'dash dash ']] },
  {
    trigger: / [A-D]-(?!\w)/,
    rules: [[/((?:grade:?|rating:?|rated) [A-D])-(?!\w)/gi, '$1 minus']],
  },
  { trigger: / @ /, rules: [[/ @ /g, ' at ']] },
  {
    trigger: /\bv[ .\d]/,
    rules: [
      [/(?<=[A-Z][\w.]{1,20}) v\.? (?=[A-Z])/g, ' versus '],
      [/(?<![\w/.-])(?:[Vv]ersion )?v(?=\d+\.\d)/g, 'version '],
    ],
  },
  {
    trigger: /\w\*|__/,
    rules: [
      [/(?<=\b[A-Za-z])\*(?=word)/g, '-'],
      // A word with asterisks for some of its letters.
      [
        /\b(?:[a-z]{1,2}\*{2,6}[a-z]{1,4}\b(?!\*)|(?:f\*c?k|sh\*t|b\*tch|d\*mn)[a-z]*|(?:f|sh)\*{2,6})/gi,
        '(expletive)',
      ],
      // A hotel's rating or a grade, unless the asterisk closes an emphasis.
      [/\b([1-5A])\*(?= [a-z]{2})(?<!\*\w[^*]{0,80}\*)/g, '$1-star'],
      [/(?<=[a-z,:] ?)_{3,80}(?=[ .,?!”"])/g, ' blank'],
    ],
  },
  {
    trigger: /\d/,
    rules: [
      // British copy writes "No 10" without a full stop.
      [/No(?<=[a-z\d,:] No)(?= \d{1,3}\b(?![.,]\d|[%-]))/g, 'Number'],
      // After a verb, "no." ends a sentence.
      [/no\.(?<=(?:\(|[,–—] |[A-Z][a-z]{2,20} )no\.) ?(?=\d)/g, 'number '],
      [/\bFY ?['’]?(?:20)?([0-4]\d)\b/g, 'fiscal year 20$1'],
    ],
  },
  {
    trigger: / St\b|\d [NSEW]\b/,
    rules: [
      [STREET_DIRECTION_PATTERN, readDirection],
      [STREET_PATTERN, (match) => `Street${getFinalStop(match)}`],
    ],
  },
];
