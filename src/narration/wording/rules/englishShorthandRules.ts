import type { RuleSet } from '../applyRules';
import { getFinalStop, isAttributive } from './grammar';

const DIRECTION_NAMES: Record<string, string> = { N: 'North', S: 'South', E: 'East', W: 'West' };
const RATE_EXPONENTS: Record<string, string> = { 1: '', 2: '²', 3: '³' };

/** Writes out the pictographs that stand for an English word. The others are decoration. */
// prettier-ignore
export const ENGLISH_PICTOGRAPH_RULES: RuleSet[] = [
  {
    trigger: /[★-⭐]|<3/,
    rules: [
      [/(?<=\b(?:I|[Ww]e) )(?:[❤♥]\ufe0f?|<3)(?= \w)/g, 'love'],
      [/(?<=: )[✓✔✅]\ufe0f?(?! ?\w)/g, 'yes'], [/(?<=: )[✗✘✖❌]\ufe0f?(?! ?\w)/g, 'no'],
      [/\b(\d(?:\.\d)?)[★⭐](?!\ufe0f?[★☆⭐])\ufe0f?/g, (match) => `${match.groups[0]}${isAttributive(match) ? '-star' : ' stars'}`],
    ],
  },
];

/** Writes out the English shorthand that has a symbol in it. */
// prettier-ignore
export const ENGLISH_SHORTHAND_RULES: RuleSet[] = [
  {
    trigger: /[↑↓▲▼♭′·^⁻⁰⁴-⁹ᵏⁿˣ]|\d(?:\*\*|[eE]-)|10[-−]|[msghdLr][-−][123]/,
    rules: [
      [/(?<=\b(?:[A-Za-z]|[ck]m))\^2\b/g, '²'],
      [/(?:(?<=[ (=<]\d)e|(?<=[ (=<]\d\.\d{1,4})[eE])-0?(?=\d\d?\b(?!-))/g, ' × 10^-'], [/(?<=\d ?[x×] ?10)[-−](?=\d\b)|(?<=\.\d{1,3} ?[x×] ?10)[-−](?=\d)/g, '^-'],
      // A unit with a negative exponent is a rate.
      [/[ ·]?(c?m|s|h|d|kg|g|m?L|yr)(?:[-−]([123])|⁻([¹²³]))(?![\d⁰¹²³⁴-⁹])(?<=\d ?[A-Za-zµμ]{1,5}[ ·](?:\w{1,2}[-−⁻].[ ·]?){1,3})/g, ({ groups: [unit, ...exponent] }) => `/${unit}${RATE_EXPONENTS[exponent.join('').normalize('NFKC')]}`],
      [/\b(?<=\d ?(?:[A-Za-zµμ⁻¹²³/]{1,9} ){0,3})([A-Za-z]{1,5})⁻¹(?![⁰¹²³⁴-⁹])/g, 'per $1'],
      [/(?<=\b[a-z])[⁰⁴-⁹ᵏⁿˣ]|(?<=[a-z])⁻[¹²³⁴-⁹]/g, ({ text }) => ` to the power of ${text.normalize('NFKC')}`],
      [/(?<=[\d)]|\b[A-Za-z]{1,2})\^(?=-?[\w(])|(?<=\d)(?: \^ |\*\*)(?=\d)/g, ' to the power of '],
      [/[↑▲](?= ?[\d.]{1,8}%)|(?<=\w )↑(?= (?!arrow|key)\w)/g, ' up '], [/[↓▼](?= ?[\d.]{1,8}%)|(?<=\w )↓(?= (?!arrow|key)\w)/g, ' down '],
      [/(?<=[A-G])♭/g, ' flat'],
      // An end of a strand of DNA, and the decimal point of medical journals.
      [/(?<=\b[35])′(?=[ -]?(?:end|UTR|untranslated|cap|splice|termin))/g, ' prime '],
      [/(?<=[ (–=<-]\d{1,4})·(?=\d{1,5}(?:[%–;,)]|\.$| (?!to the|=)[a-z]))|(?<=\b0)·(?=\d)/g, '.'],
    ],
  },
  {
    trigger: /[/;&@⌘⌥⇧⌃²³]| v\.? |\bex[.:]|\(-?s\)|at[)\]]/,
    rules: [
      [/(?<![\w/])([wW])\/o(?:ut)?\b/g, '$1ithout'],
      [/(?<![\w/]|\d )([wW])\/(?: |(?=\w\w))/g, '$1ith '],
      [/\bb\/c\b/g, 'because'],
      [/(?<=\()ex[.:] (?!VAT|GST)|(?<=[,–—-] )ex: /g, 'for example '],
      [/\bc\/o\b/g, 'care of'],
      [/\bh\/t\b/gi, 'hat tip'],
      [/\bn\/a\b/gi, 'not applicable'],
      [/\by\/y\b/gi, 'year over year'], [/\bq\/q\b/gi, 'quarter over quarter'], [/(?<=% )m\/m\b/gi, 'month over month'],
      [/\bb&w\b|\bB&W(?= (?:film|image|photo|picture|print))/g, 'black and white'],
      [/\bf\/(?=\d)/g, 'f '],
      [/(?<![\w/])\/?([ru])\/(?=[A-Za-z]\w\w)/g, '$1 slash '],
      [/\btl[;/] ?dn?r\b/gi, ({ before, after }) => (/(?:^|[^\w ]) *$/.test(before) && !/^ (?:of|version)/.test(after) ? 'In short' : 'summary')],
      [/\b(K|BB|HR?|SO)\/9\b/g, '$1 per nine'],
      [/(?<=[a-z]{2})\(-?s\)/g, 's'],
      [/(?<=[A-Z][\w.]{1,20}) v\.? (?=[A-Z])/g, ' versus '],
      [/ @ | ?[([]at[)\]] ?(?=[\w-]+(?:\.| ?[([]dot))/g, ' at '], [/ ?[([]dot[)\]] ?/g, '.'],
      [/(\b[a-ln-zA-Z]|\bmc|\||[+−-] ?\w\))²/g, '$1 squared'], [/\b([a-ln-zA-Z])³/g, '$1 cubed'],
      [/⌘[-+]?/g, 'Command '], [/⌥[-+]?/g, 'Option '], [/⇧[-+]?/g, 'Shift '], [/⌃[-+]?/g, 'Control '],
    ],
  },
  {
    trigger: /\w[*#]/,
    rules: [
      [/(?<=\b[A-Za-z])\*(?=word)/g, '-'],
      [/\b(?:[a-z]{1,7}\*{2,6}[a-z]{1,5}\b(?!\*)|(?:f\*c?k|sh\*t|b\*tch|d\*mn)[a-z]*|(?:f|sh?)\*{2,6})/gi, '(expletive)'],
      // A hotel's rating or a grade, unless the asterisk closes an emphasis.
      [/\b([1-5A])\*(?= [a-z]{2})(?<!\*\w[^*]{0,80}\*)/g, '$1-star'],
      [/\b([ADG])#(?![\w#])/g, '$1 sharp'],
    ],
  },
  { trigger: /__/, rules: [[/(?<=[a-z,:] ?)_{3,80}(?=[ .,?!”"])/g, ' blank']] },
  // British copy writes "No 10" without a full stop. A "no." after a verb ends a sentence.
  { trigger: / No \d|no\. ?\d/, rules: [[/(?<=\(|[,–—] |[A-Z][a-z]{2,20} )no\. ?(?=\d)/g, 'number '], [/(?<=[a-z\d,] )No(?= \d{1,3}\b(?![.,]\d|[%-]))/g, 'Number']] },
  // A command's option, and a stock's symbol.
  { trigger: /--[a-z]|\$[A-Z]/, rules: [[/(?<=^|[ (“"])--(?=[a-z]{2})(?!.{0,80}\w-- )/g, 'dash dash '], [/\$(?=[A-Z]{2,})/g, '']] },
  // A price level.
  { trigger: /\$[$)]/, rules: [[/(?<=\(|: )\${1,5}(?=[).,]|$)/g, ({ text }) => `price level ${text.length}`], [/(?<![\w$])\${2,5}(?![\w$])/g, ({ text }) => `${text.length} dollar signs`]] },
  { trigger: /FY/, rules: [[/\bFY ?['’]?(?:20)?([0-4]\d)\b/g, 'fiscal year 20$1']] },
  // A quarter or a half of a year: "2Q25", "Q2'25".
  { trigger: /[1-4][QH]|[QH][1-4]['’]/, rules: [[/\b(?:([1-4])([QH])['’]?|([QH][1-4])['’])(?:20)?([12]\d)\b/g, '$2$1$3 20$4']] },
  { trigger: /° ?[NSEW]/, rules: [[/° ?([NSEW])\b/g, ({ groups: [letter = ''] }) => ` degrees ${DIRECTION_NAMES[letter]}`]] },
  {
    trigger: /\bSt\b|\d [NSEW]\b/,
    rules: [
      [/(?<=\d\d )([NSEW])(?:\.(?= [A-Z\d])|(?= \w+ (?:St|Street|Avenue|Road|Boulevard)\b))/g, ({ groups: [letter = ''] }) => DIRECTION_NAMES[letter] ?? null],
      // Before a name, "St." is a saint, and after a state's, a university.
      [/St(?<=(?:(?:\d| on| off)(?: \w{1,20}){1,3}|High|Main|Wall) St)(?<! [a-z]+ St)(?![\wÀ-ž-]|\.? ?[A-Z][a-z])\.?/g, (match) => `Street${getFinalStop(match)}`],
    ],
  },
  { trigger: /v\d/, rules: [[/(?<![\w/.-])(?:[Vv]ersion )?v(?=\d+\.\d)/g, 'version ']] },
];
