import { translatePhrase } from '../../phrases/buildPhrase';
import type { RuleMatch, RuleSet } from '../applyRules';
import { SUBSTITUTE_WORDS } from '../vocabulary/signWords';

/** TeX that a script would have typeset: "\(x\)", "\[x\]" or "$$x^2$$". */
const FORMULA_PATTERN =
  /\\\((.{1,400}?)\\\)|\\\[(.{1,400}?)\\\]|\$\$((?=[^$]{0,400}[\\^_=])[^$]{1,400})\$\$/g;
/** "$x = 5$". Unlike the text between two prices, it has no space inside its dollar signs. */
const INLINE_FORMULA_PATTERN =
  /(?<![\w$])\$(?![\s$),]|[\d.,]+[\s/–kmb-]|\w+ [a-z]{2})([^$]{0,200}[^\s$(/–-])\$(?![\w$])/gi;
const GREEK_LETTER_PATTERN =
  /\\(alpha|beta|gamma|delta|epsilon|theta|lambda|mu|pi|rho|sigma|tau|phi|omega)\b/gi;
/** A listener can follow a few names, numbers and operators. */
const SIMPLE_FORMULA_PATTERN = /^[\w\s=+<>(),.%^≈×≤≥±°−-]{1,30}$/;
// prettier-ignore
const TEX_SIGNS = new Map(Object.entries({
  approx: '≈', sim: '≈', times: '×', cdot: '×', le: '≤', leq: '≤', ge: '≥', geq: '≥', pm: '±', log: ' log',
}));

/** Reads simple TeX as plain text, and replaces a formula that a listener could not follow. */
export function buildFormulaRules(language: string): RuleSet[] {
  function readFormula({ groups }: RuleMatch): string {
    const formula = groups
      .join('')
      .replace(GREEK_LETTER_PATTERN, ' $1 ')
      .replace(/([_^])\{(-?\w+)\}/g, '$1$2')
      .replaceAll('-', '−')
      .trim();
    if (SIMPLE_FORMULA_PATTERN.test(formula)) return formula;
    return translatePhrase(SUBSTITUTE_WORDS.formula, language) ?? '';
  }

  return [
    {
      trigger: /\\|\$\$/,
      rules: [
        [/[ ~]?\\cite[pt]?\{[^{}]{1,200}\}/g, ''],
        // A command that only styles its text: "\emph{very}".
        [/\\(?:emph|url|(?:text|math)[a-z]{0,3})\{([^{}]{1,200})\}/g, '$1'],
        [
          /\$\\([a-z]+)\$|\\([a-z]+)(?=[ \d$])/g,
          ({ groups }) => TEX_SIGNS.get(groups.join('')) ?? null,
        ],
        // An escaped character: "5\%".
        [/\\(?=['"_*%&#])/g, ''],
        [FORMULA_PATTERN, readFormula],
      ],
    },
    // An object in JSON.
    {
      trigger: /\{/,
      rules: [
        [
          /\{ ?["“][\w@-]{1,40}["”]:.{0,500}\}/g,
          translatePhrase(SUBSTITUTE_WORDS.code, language) ?? '',
        ],
      ],
    },
    { trigger: /\S\$/, rules: [[INLINE_FORMULA_PATTERN, readFormula]] },
  ];
}
