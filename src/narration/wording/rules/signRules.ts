import { type PhraseLanguage } from '../../phrases/buildPhrase';
import type { Rule, RuleMatch, RuleSet } from '../applyRules';
import { getSymbolName, GREEK_LETTER_NAMES, LINKING_WORDS } from '../vocabulary/signWords';

/** The signs that some engines skip and others name by their shape, with what they mean. */
// prettier-ignore
const SIGN_PATTERNS: [RegExp, keyof typeof LINKING_WORDS][] = [
  [/±|\+\/[-−]/g, 'plusOrMinus'],
  [/[≤⩽≦]| <= |<=(?= ?[$£€]?\d)/g, 'atMost'],
  [/[≥⩾≧]| >= |>=(?= ?[$£€]?\d)/g, 'atLeast'],
  [/≠| != /g, 'differsFrom'],
  [/[≈≃]|[~∼](?<![^\s(].|\d .) ?(?=[$£€]?\d)/g, 'about'],
  [/<(?<![^\s(a-zA-Z].) ?(?=[$£€]?\.?\d)|<(?<=[\w)] <)(?= \w)|<(?<=\d<)(?=[a-z]\b)/g, 'lessThan'],
  [/>(?<=(?:^|[\s(])[A-Za-z]{0,4}>) ?(?=[$£€]?\.?\d)(?<!^> )|>(?<=\b[A-Za-z] >)(?= [A-Za-z]\b)/g, 'moreThan'],
  [/#(?<!&#|\b[CF]#) ?(?=\d+\b)|#(?<= #)(?=:| of )|№|\b[nN]\.?[°º] ?(?=\d)/g, 'number'],
  [/§§?/g, 'section'],
  [/×|\*(?<=\d ?\*)(?= ?\d)|x(?<= x)(?=(?:[2-9]|10)\b)/g, 'times'],
  // Both signs also separate the items of a list, so a variable or an equation must show a product.
  [/[*·](?<=[ (][bcknrxz] .)(?= \w)|[*·](?<=\w .)(?= [bcknrxz]\b)|[*·](?<=[ (](?:[kmnxXY].|[A-Z]·))(?=\w\b)|·(?<=\d·)(?=\d)|\*(?<==.{0,60}[\w)] \*)(?= [\w(])/g, 'times'],
  [/÷/g, 'dividedBy'], [/¬(?= ?[A-Za-z(])(?<![\wÀ-ž]¬)/g, 'not'], [/∨/g, 'or'], [/√(?=[\w(])/g, 'root'], [/∈/g, 'elementOf'], [/∞/g, 'infinity'],
  [/=(?<=\(=)(?= ?[\w$£€])/g, 'thatIs'],
  [/=(?<=[\w\s)%(!]=|^=(?= ))={0,2}(?![=>])(?= ?\S)/g, 'equals'],
  // A longer dash can also open an aside.
  [/−|(?:-(?=[$£€]?\d)|–(?=[\d.,]{1,12} ?(?:%|degree|[Gg]rad)))(?<=[a-z:] .|\(.)|-(?<=(?:[Gg]rade:?|[Rr]ating:?|rated) [A-D]-)(?!\w)/g, 'minus'],
  [/[-–](?<=[ (+](?:[ijknxy] |[kn]).| N–)(?= ?\d(?![\w.,%-]\w))/g, 'minus'],
  // Between two words, outside an equation and a keyboard shortcut, a plus sign is a conjunction.
  [/ \+ (?<=[A-Za-zß-ž]{3} \+ )(?<!(?:Alt|Command|Control|Option|Shift|Strg|Win(?:dows)?|equals .{1,80}) \+ )(?=[A-Za-zÀ-ž]{2})(?!.{1,80} equals )/g, 'and'],
  [/ \+ |\+(?<=[\w%]\+)(?!\+)|\+(?<=\(\+)(?= ?\w)|\+(?<= \+)(?=[\d.,]{1,8} ?%)/g, 'plus'],
  [/ &&? |∧|(?:↔|<->)(?<=\w ?(?:↔|<->))(?= ?\w)/g, 'and'],
];

/** A symbol that is read by its name: "the * key", "*.txt". */
const NAMED_SYMBOL_PATTERN =
  /(?<=(?:^| )["“„‘'(])[*|_~^<>←-↓]{1,2}(?=["”“’')])|(?<=\b(?:an?|or|[Pp]ress|[Tt]he|[Uu]se|with|SELECT) )(?:[*|_~^←-↓]|[<>](?= s[iy]))(?=[ ,.)](?!\w\b|[$£€\d]))|~(?<=HEAD~)(?=\d)|\*(?<= \*)(?=\.[a-z])/g;
/** The steps of a process, or a path through menus: "Settings > Privacy". A link's pointer is neither. */
const STEP_SEPARATOR_PATTERN =
  /(?<=[\w)"”]) (?:[→⟶⇒➔➜]|-{1,2}>|=>) (?=["“]?\w)(?!a link|[\w-]+\.[a-z])|(?<=\b[A-Z][\w-]{1,20}(?: [a-z]{1,15})?["”]?) [›>] (?=["“]?[A-Z])/g;

const STEP_CONTEXT_PATTERN =
  /[→⟶⇒➔➜›>]|\b(?:choose|click|go to|menu|navigate|open|select|settings|tap|under)\b/i;

function readGreekLetter({ text, before, after }: RuleMatch): string | null {
  const name = GREEK_LETTER_NAMES[text];
  if (!name) return null;
  return `${/\w$/.test(before) ? ' ' : ''}${name}${/^\w/.test(after) ? ' ' : ''}`;
}

export function buildSignRules(language: PhraseLanguage): RuleSet[] {
  const signRules = SIGN_PATTERNS.map(([pattern, name]): Rule => [
    pattern,
    ({ after }) =>
      ` ${LINKING_WORDS[name][language]}${/^["”“’:;!?]+(?:\W|$)|^-[A-Za-z]/.test(after) ? '' : ' '}`,
  ]);

  function readSymbolNames({ text, before, after }: RuleMatch): string {
    const names = [...text].map((symbol) => getSymbolName(symbol, language) ?? symbol).join(' ');
    return `${/\w$/.test(before) ? ' ' : ''}${names}${/^\.?\w/.test(after) ? ' ' : ''}`;
  }

  /** A single arrow outside a menu shows a change from one thing to another. */
  function readStepSeparator({ text, before, after }: RuleMatch): string {
    const isChange = !/ [›>] /.test(text) && !STEP_CONTEXT_PATTERN.test(before + after);
    return isChange && language === 'en' ? ' to ' : `, ${LINKING_WORDS.then[language]} `;
  }

  return [
    { trigger: /[Α-ω]/, rules: [[/(?<![Ά-ώ])[Α-ω](?![Ά-ώ])/g, readGreekLetter]] },
    {
      trigger: /[*|_~^<>←-↓⟶⇒➔➜›]/,
      rules: [
        [NAMED_SYMBOL_PATTERN, readSymbolNames],
        [/(?<=\d%?) ?(?:→|->) ?(?=[$£€]?\d)|(?<=\w)→(?=\w)/g, ` ${LINKING_WORDS.to[language]} `],
        [STEP_SEPARATOR_PATTERN, readStepSeparator],
      ],
    },
    {
      // A brand or a programming language keeps its English name.
      trigger: /[a-z]\+|[CF]#/,
      rules: [
        [/(?<=[A-Z][a-z]{2,20})\+(?![+\w-])/g, ' plus'],
        [/\b([CF])#(?![\w#])/g, '$1 sharp'],
      ],
    },
    {
      trigger: /[±≤⩽≦≥⩾≧≠≈≃↔·~∼<>#№°º§×*÷=−+&¬∧∨√∈∞]|[ (][x–-][$£€]?\d| [A-D]-|\b[ijknxyN] ?[-–]/,
      rules: signRules,
    },
    {
      // A name that starts with a dot: ".NET", ".pdf".
      trigger: /(?:^|[ (])\.[a-z]/i,
      rules: [
        [/(?<=[ (])\.(?=[a-z]{2}|[A-Z]{2})|^\.(?=[A-Z]{2})/g, `${getSymbolName('.', language)} `],
      ],
    },
  ];
}
