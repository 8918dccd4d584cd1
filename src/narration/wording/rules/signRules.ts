import { type PhraseLanguage } from '../../phrases/buildPhrase';
import type { Rule, RuleMatch, RuleSet } from '../applyRules';
import { getSymbolName, LINKING_WORDS } from '../vocabulary/signWords';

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
  [/÷/g, 'dividedBy'],
  [/=(?<=[\w\s)%(]=)={0,2}(?![=>])(?= ?\S)/g, 'equals'],
  // A longer dash can also open an aside.
  [/−|(?:-(?=[$£€]?\d)|–(?=[\d.,]{1,12} ?(?:%|degree|[Gg]rad)))(?<=[a-z:] .|\(.)|-(?<=(?:[Gg]rade:?|[Rr]ating:?|rated) [A-D]-)(?!\w)/g, 'minus'],
  [/ \+ |\+(?<=[\w%]\+)(?!\+)/g, 'plus'],
  [/ &&? |(?:↔|<->)(?<=\w ?(?:↔|<->))(?= ?\w)/g, 'and'],
];

/** A symbol that is read by its name: "the * key", "~/bin", "*.txt". */
const NAMED_SYMBOL_PATTERN =
  /(?<=(?:^| )["“„‘'(])[*|_~^<>←-↓]{1,2}(?=["”“’')])|(?<=\b(?:an?|or|[Pp]ress|[Tt]he|[Uu]se|with|SELECT) )(?:[*|_~^←-↓]|[<>](?= s[iy]))(?=[ ,.)](?!\w\b|[$£€\d]))|~(?=\/)|~(?<=HEAD~)(?=\d)|\*(?<= \*)(?=\.[a-z])/g;
/** The steps of a process, or a path through menus: "Settings > Privacy". A link's pointer is neither. */
const STEP_SEPARATOR_PATTERN =
  /(?<=[\w)"”]) (?:[→⟶⇒➔➜]|-{1,2}>|=>) (?=["“]?\w)(?!a link|[\w-]+\.[a-z])|(?<=\b[A-Z][\w-]{1,20}(?: [a-z]{1,15})?["”]?) [›>] (?=["“]?[A-Z])/g;

export function buildSignRules(language: PhraseLanguage): RuleSet[] {
  const signRules = SIGN_PATTERNS.map(([pattern, name]): Rule => [
    pattern,
    ({ after }) =>
      ` ${LINKING_WORDS[name][language]}${/^["”“’:;!?]+(?:\W|$)|^-[A-Za-z]/.test(after) ? '' : ' '}`,
  ]);

  function readSymbolNames({ text, before, after }: RuleMatch): string {
    const names = [...text].map((symbol) => getSymbolName(symbol, language) ?? symbol).join(' ');
    return `${/\w$/.test(before) ? ' ' : ''}${names}${/^(?:\/|\.?\w)/.test(after) ? ' ' : ''}`;
  }

  return [
    {
      trigger: /[*|_~^<>←-↓⟶⇒➔➜›]/,
      rules: [
        [NAMED_SYMBOL_PATTERN, readSymbolNames],
        [/(?<=\d%?) ?(?:→|->) ?(?=[$£€]?\d)|(?<=\w)→(?=\w)/g, ` ${LINKING_WORDS.to[language]} `],
        [STEP_SEPARATOR_PATTERN, `, ${LINKING_WORDS.then[language]} `],
      ],
    },
    { trigger: /[±≤⩽≦≥⩾≧≠≈≃↔·~∼<>#№°º§×*÷=−+&]|[ (][x–-][$£€]?\d| [A-D]-/, rules: signRules },
    {
      // A name that starts with a dot: ".NET", ".pdf".
      trigger: /(?:^|[ (])\.[a-z]/i,
      rules: [
        [/(?<=[ (])\.(?=[a-z]{2}|[A-Z]{2})|^\.(?=[A-Z]{2})/g, `${getSymbolName('.', language)} `],
      ],
    },
  ];
}
