import { type PhraseLanguage } from '../../phrases/buildPhrase';
import type { Rule, RuleSet } from '../applyRules';
import { CODE_SYMBOL_NAMES, LINKING_WORDS } from '../vocabulary/signWords';

/** The signs that some engines skip and others name by their shape, with what they mean. */
// prettier-ignore
const SIGN_PATTERNS: [RegExp, keyof typeof LINKING_WORDS][] = [
  [/±|\+\/[-−]/g, 'plusOrMinus'],
  [/≤|<=(?= ?[$£€]?\d)/g, 'atMost'],
  [/≥|>=(?= ?[$£€]?\d)/g, 'atLeast'],
  [/≠| != /g, 'differsFrom'],
  [/≈|[~∼](?<![^\s(].|\d .) ?(?=[$£€]?\d)/g, 'about'],
  [/<(?<![^\s(a-zA-Z].) ?(?=[$£€]?\.?\d)|<(?<=\b[A-Za-z] <)(?= [A-Za-z]\b)/g, 'lessThan'],
  [/>(?<![^\s(].) ?(?=[$£€]?\d)(?<!^> )|>(?<=\b[A-Za-z] >)(?= [A-Za-z]\b)/g, 'moreThan'],
  [/#(?<!&#|\b[CF]#) ?(?=\d+\b)|#(?<= #)(?=:| of )|№|\b[nN]\.?[°º] ?(?=\d)/g, 'number'],
  [/§§?/g, 'section'],
  [/×|\*(?<=\d ?\*)(?= ?\d)|x(?<= x)(?=(?:[2-9]|10)\b)/g, 'times'],
  [/÷/g, 'dividedBy'],
  [/=(?<=[\w\s)%(]=)={0,2}(?![=>])(?= ?\S)/g, 'equals'],
  // A longer dash can also open an aside.
  [/−|(?:-(?=[$£€]?\d)|–(?=[\d.,]{1,12} ?(?:%|degree|[Gg]rad)))(?<=[a-z:] .|\(.)|-(?<=(?:[Gg]rade:?|[Rr]ating:?|rated) [A-D]-)(?!\w)/g, 'minus'],
  [/ \+ |\+(?<=[\w%]\+)(?!\+)/g, 'plus'],
  [/ &&? /g, 'and'],
];

export function buildSignRules(language: PhraseLanguage): RuleSet[] {
  const signRules = SIGN_PATTERNS.map(([pattern, name]): Rule => [
    pattern,
    ({ after }) =>
      ` ${LINKING_WORDS[name][language]}${/^["”“’:;!?]+(?:\W|$)|^-[A-Za-z]/.test(after) ? '' : ' '}`,
  ]);
  return [
    {
      trigger: /[→⇒➔➜›>]/,
      rules: [
        [/(?<=\d%?) ?(?:→|->) ?(?=[$£€]?\d)/g, ` ${LINKING_WORDS.to[language]} `],
        // A path through menus: "Settings > Privacy".
        [
          /(?<=\b[A-Z][\w-]{1,20}(?: [a-z]{1,15})?["”]?) (?:[→⇒➔➜›>]|-{1,2}>) (?=["“]?[A-Z])/g,
          `, ${LINKING_WORDS.then[language]} `,
        ],
      ],
    },
    { trigger: /[±≤≥≠≈~∼<>#№°º§×*÷=−+&]|[ (][x–-][$£€]?\d| [A-D]-/, rules: signRules },
    {
      // A name that starts with a dot: ".NET", ".pdf".
      trigger: /(?:^|[ (])\.[a-z]/i,
      rules: [
        [
          /(?<=[ (])\.(?=[a-z]{2}|[A-Z]{2})|^\.(?=[A-Z]{2})/g,
          `${CODE_SYMBOL_NAMES['.']?.[language]} `,
        ],
      ],
    },
  ];
}
