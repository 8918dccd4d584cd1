import { translatePhrase } from '../../phrases/buildPhrase';
import type { Rule, RuleMatch, RuleSet } from '../applyRules';
import { SUBSTITUTE_WORDS } from '../vocabulary/signWords';

/** TeX that a script would have typeset. Unlike a price, it has no space inside its dollar signs. */
const FORMULA_PATTERN =
  /\\\((.{1,400}?)\\\)|\\\[(.{1,400}?)\\\]|\$\$((?=[^$]{0,400}[\\^_=])[^$]{1,400})\$\$|(?<![\w$])\$(?![\s$),]|[\d.,]+(?:[\s/–-]|[kmb]))([^$]{0,200}[^\s$(/–-])\$(?![\w$])/gi;
const GREEK_LETTER_PATTERN =
  /\\(alpha|beta|gamma|delta|epsilon|theta|lambda|mu|pi|rho|sigma|tau|phi|omega)\b/gi;
/** A listener can follow a few names, numbers and operators. */
const SIMPLE_FORMULA_PATTERN = /^[\w\s=+<>(),.%²³^≈×≤≥±°−-]{1,30}$/;
// prettier-ignore
const TEX_SIGNS = new Map(Object.entries({
  approx: '≈', sim: '≈', times: '×', cdot: '×', le: '≤', leq: '≤', ge: '≥', geq: '≥', pm: '±', log: ' log',
}));
/** Removes the escapes of Markdown and JSON, and the commands of TeX that only style their text. */
// prettier-ignore
const ESCAPE_RULES: Rule[] = [
  [/[ ~]?\\cite[pt]?\{[^{}]{1,200}\}/g, ''],
  [/(?:\\(?:emph|url|(?:text|math)[a-z]{0,3})\{|\{\\(?:bf|em|it|rm) )([^{}]{1,200})\}/g, '$1'],
  [/\$\\([a-z]+)\$|\\([a-z]+)(?=[ \d$])/g, ({ groups }) => TEX_SIGNS.get(groups.join('')) ?? null],
  [/(?<=\w)\\"(?=[aou])|\\(?=['"_*%&#])/g, ''],
  [/(?<=[.,!?])(?:\\[nr])+|(?<=\w)(?:\\[nr]){2,}/g, ' '],
];
const JSON_PATTERN = /\{ ?["“][\w@-]{1,40}["”]:.{0,500}\}/g;
/** A whole line that is a shell command with several options, or a statement, without code's formatting. */
const CODE_LINE_PATTERN =
  /^(?:\$|apt|apt-get|brew|cargo|curl|docker|git|kubectl|np[mx]|pip3?|python3?|sudo|wget) (?=.{30})(?=.{0,200} --?\w.{0,200} (?:--?\w|\||&&)).*[^.:?!]$|^(?:(?:const|let|var) \w+ =|(?:for|if|while) \().{20,}(?:\);|[{}])$/g;
/** Parentheses, nested up to six deep. */
const GROUP = [2, 3, 4, 5, 6].reduce(
  (inner) => `\\((?:[^()]|${inner}){0,80}\\)`,
  '\\([^()]{0,80}\\)',
);
/** A call, a group that is no remark in words, or a name. */
const TERM = `(?:\\w[\\w.]{0,40}|(?=\\((?![^()]{0,80}[a-z]{3} [a-z])))(?:${GROUP}){1,4}|\\w{1,40}`;
const EXPRESSION_PATTERN = new RegExp(
  `(?:^= )?(?<![\\w.])(?:${TERM})(?: ?[=+−–*/·×^-] ?(?:${TERM})){0,30}`,
  'g',
);
/** Parentheses are silent, so a listener cannot follow nested calls, or a product or quotient of sums. */
const NESTING_PATTERN =
  /\w\([^()]{0,60}\w\(|[+−–][^()]{1,20}\) ?[/*·×]? ?\([^()]{1,20}[+−–]|\(\([^()]{1,20}[+−–]/;

/** Replaces the formulas and data in prose that a listener could not follow. */
export function buildFormulaRules(language: string): RuleSet[] {
  function readFormula({ groups }: RuleMatch): string {
    const formula = groups
      .join('')
      .replace(GREEK_LETTER_PATTERN, ' $1 ')
      .replace(/([_^])\{(-?\w+)\}/g, '$1$2')
      .replace(/\^2\b/g, '²')
      .replace(/\^3\b/g, '³')
      .replace(/(?<!\^)-/g, '−')
      .trim();
    if (SIMPLE_FORMULA_PATTERN.test(formula)) return formula;
    return translatePhrase(SUBSTITUTE_WORDS.formula, language) ?? '';
  }

  function readExpression({ text }: RuleMatch): string | null {
    const isFormula = NESTING_PATTERN.test(text) && /[A-Za-z]/.test(text);
    return isFormula ? (translatePhrase(SUBSTITUTE_WORDS.formula, language) ?? '') : null;
  }

  return [
    {
      trigger: /^[$a-z]/,
      rules: [[CODE_LINE_PATTERN, () => translatePhrase(SUBSTITUTE_WORDS.code, language)]],
    },
    { trigger: /\\/, rules: ESCAPE_RULES },
    {
      trigger: /\{ ?["“]/,
      rules: [[JSON_PATTERN, translatePhrase(SUBSTITUTE_WORDS.code, language) ?? '']],
    },
    {
      trigger: /\([^()]{0,60}(?:\(|\) ?[/*·×]? ?\()/,
      rules: [[EXPRESSION_PATTERN, readExpression]],
    },
    { trigger: /\\[([]|\$[^$]*\S\$/, rules: [[FORMULA_PATTERN, readFormula]] },
  ];
}
