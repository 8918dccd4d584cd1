import type { RuleSet } from '../applyRules';

const ASIDE_PATTERN =
  /[,:]|\d [a-zß-ž]|[ ’]\d|added$|^(?:\S+ ){4}|^(?:applause|crosstalk|expletive|inaudible|lacht|laugh\w+|music|pause|redacted)$/i;

/** Removes the symbols that a voice would name, and the punctuation that other rules leave behind. */
// prettier-ignore
export const PUNCTUATION_RULES: RuleSet[] = [
  {
    trigger: /[*`#@<>~_|=+^\\¦丨｜＝ᐅᐊ·›•※\u2190-\u2bff]|[-–—]{2}|::/,
    rules: [
      [/(?<=\d) ?\* ?(?=\d)/g, ' × '],
      [/(?<=\d) ?~ ?(?=\d)/g, '–'],
      // Japanese and Korean news set off an apposition with an equals sign.
      [/[=＝](?=[\u3040-\u30ff\uac00-\ud7a3])|＝(?=[\u4e00-\u9fff])/g, ', '],
      // The words of a hashtag or a handle.
      [/(?<![\w&À-ӿ])[#@]([A-Za-z]\w*)/g, ({ groups: [tag = ''] }) => tag.replace(/(?<=\w[a-z])(?=[A-Z\d])/g, ' ')],
      [/(?<=[a-z])`(?=(?:s|t|ll|re|ve)\b)/g, '’'],
      [/(?<=[\w:.]{2})\*\*(?=\w\w)/g, ' '],
      [/[*`]+|^#+ |(?<=^|\s)#(?=[\p{L}\d])|^\^ |\\(?=[[\]])/gu, ''],
      [/<([a-z][^<>]{0,60})>(?=\w)/gi, ' $1 '], [/<([a-z][^<>]{0,60})>/gi, ' $1'],
      [/ ?(?:<?[-=]{1,4}>|<-{1,4}|[|¦丨｜ᐅᐊ•※\u2190-\u21ff\u2500-\u27bf\u27f0-\u27ff\u2b00-\u2bff]+|>>+|<<+|<>) ?| [·∙⋅›>] /g, ', '],
      [/[-–—=_~#]{3,}|(?<![\w+])\+{3,}|[-–]{2}/g, ' – '],
      [/[_~]+|(?<=\w)::(?=\w)/g, ' '],
    ],
  },
  {
    trigger: /[[\]{}()]/,
    rules: [
      // An editor's insertion is read as part of its quotation, and a longer remark as an aside.
      [/\[([^[\]]{1,200})\]/g, ({ groups: [words = ''], before }) => `${/\w$/.test(before) && /^\w/.test(words) ? ' ' : ''}${ASIDE_PATTERN.test(words) ? `(${words})` : words}`],
      [/[[\]{}]/g, ' '],
      [/\(([A-Za-zÀ-ž][a-zà-ž]{0,20}-?)\)(?=[a-zà-ž]{3}|(?<=-\))[A-ZÀ-Þ])/g, '$1'],
      [/\([\s,]+/g, '('], [/[\s,]{1,4}\)/g, ')'],
    ],
  },
  {
    // A missing space.
    trigger: /[.,:!?…)][A-Za-zÀ-ӿ]|[A-Za-z]\(/,
    rules: [
      [/(?<=[A-Za-z]{3})\((?=[A-Z]{2}|[A-Za-z]{3,20} [A-Za-z])/g, ' ('],
      [/^(\d\d?\.)(?=[A-ZÀ-ÞΑ-ΩА-Я])/g, '$1 '],
      [/(?<=[a-zà-ž]{2}[:!?]|[a-zà-ž]{3}\.\)| [A-Za-z]{2,20}\))(?=[A-ZÀ-Þ][A-Za-zà-ž ])|(?<=[a-zà-ž]{2}(?:,|…|\.{3}))(?=[A-Za-zÀ-ž])/g, ' '],
      [/(?<= (?:[a-zà-ž]{2,20}|\d{4})\.)(?<! (?:io|os|[b-df-hj-np-tv-xz]{3,5})\.)(?=[A-ZÀ-Þ][a-zà-ž]{0,12},? )/g, ' '],
    ],
  },
  // Empty parentheses go only now, because they show that the dot of "ferry.Sail()" lacks no space.
  { trigger: /\(/, rules: [[/\([\s,;]*\)/g, '']] },
  {
    trigger: /[!?][!?.]|\. ?\./,
    rules: [[/([!?])(?:[!?]+|\.(?!\.))/g, '$1'], [/\.{4,}|(?:\. ){2,}\.|…\.+/g, '…'], [/(?<=\w)\.\.(?= [^a-z]|$)/g, '.']],
  },
  {
    trigger: /\s[\s.,;:!?]|[^\S ]|[,:;(][,.:]|^[^A-Za-z"“„1-9]|[^\w.!?:"”)]$/,
    rules: [
      [/^0(?=\d\. )/g, ''],
      [/\s+/g, ' '],
      [/ (?=[.,](?:\s|$))/g, ''],
      [/([,:;]),+|,(?=\.$|:)/g, '$1'],
      [/^(?:[\s,:>·–—]|[-+»›] (?!.*[«‹])){1,12}|(?:[\s>–—]|\s-|, ){1,12}$| »$(?<=^[^«]*)/g, ''],
    ],
  },
];
