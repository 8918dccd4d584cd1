import { capitalize } from 'es-toolkit/string';
import type { RuleMatch, RuleSet } from '../applyRules';

/** The text in square brackets that is a remark, and no part of its sentence. */
const ASIDE_PATTERN =
  /[,:]|\d [a-zß-ž]|[ ’]\d|added$|^(?:\S+ ){4}|^(?:applause|crosstalk|expletive|inaudible|lacht|laugh\w+|music|pause|redacted)$/i;
/** An arrow, a bullet or a geometric shape between items. */
const SEPARATOR_PATTERN =
  / ?(?:<?[-=]{1,4}>|<-{1,4}|[¦丨｜ᐅᐊ•※\u2190-\u21ff\u2500-\u27bf\u27f0-\u27ff\u2b00-\u2bff]+|>>+|<<+|<>) ?| [·∙⋅›] /g;
/** A bar between spaces or between words. Around a variable, as in "|x|", it is an operator. */
const BAR_PATTERN = /(?:^| )\|+(?: |$)|(?<=[^\s|(]{2}) ?\| ?(?=[^\s|)]{2}|$)/g;

/** An editor's insertion is read as part of its quotation, and a longer remark as an aside. */
function readBrackets({ groups: [words = ''], before }: RuleMatch): string {
  const space = /\w$/.test(before) && /^\w/.test(words) ? ' ' : '';
  return space + (ASIDE_PATTERN.test(words) ? `(${words})` : words);
}

function splitCamelCase({ groups: [name = ''] }: RuleMatch): string {
  return name.replace(/(?<=\w[a-z])(?=[A-Z\d])/g, ' ');
}

/** Removes the symbols that a voice would name, and the punctuation that other rules leave behind. */
export const PUNCTUATION_RULES: RuleSet[] = [
  {
    trigger: /[*`#@<>~_|=+^\\¦丨｜＝ᐅᐊ·›•※\u2190-\u2bff]|[-–—]{2}|::/,
    rules: [
      // A product and a range, in a language that has no words for them.
      [/(?<=\d) ?\* ?(?=\d)/g, ' × '],
      [/(?<=\d) ?~ ?(?=\d)/g, '–'],
      // Japanese and Korean news set off an apposition with an equals sign.
      [/[=＝](?=[\u3040-\u30ff\uac00-\ud7a3])|＝(?=[\u4e00-\u9fff])/g, ', '],
      // A hashtag or a handle.
      [/(?<![\w&À-ӿ])[#@]([A-Za-z]\w*)/g, splitCamelCase],
      // A backtick for an apostrophe, and then the marks of Markdown.
      [/(?<=[a-z])`(?=(?:s|t|ll|re|ve)\b)/g, '’'],
      [/[*`]+|^#+ |(?<=^|\s)#(?=[\dÀ-\uffff])|^\^ |\\(?=[[\]])/g, ''],
      // A placeholder or a type parameter: "<port>".
      [
        /<([a-z][^<>]{0,60})>/gi,
        ({ groups, after }) => ` ${groups[0]}${/^\w/.test(after) ? ' ' : ''}`,
      ],
      [SEPARATOR_PATTERN, ', '],
      [BAR_PATTERN, ', '],
      // A row of one character, and a dash that is typed as two.
      [/[-–—=_~#]{3,}|(?<![\w+])\+{3,}|[-–]{2}/g, ' – '],
      [/[_~]+|(?<=\w)::(?=\w)/g, ' '],
    ],
  },
  {
    trigger: /[[\]{}()]/,
    rules: [
      // An alert in Markdown: "[!NOTE]".
      [/\[!([A-Z]+)\]/g, ({ groups }) => `${capitalize(groups.join(''))}:`],
      [/\[([^[\]]{1,200})\]/g, readBrackets],
      [/[[\]{}]/g, ' '],
      // An optional prefix: "(re)learning".
      [/\(([A-Za-zÀ-ž][a-zà-ž]{0,20}-?)\)(?=[a-zà-ž]{3}|(?<=-\))[A-ZÀ-Þ])/g, '$1'],
      [/\([\s,;]+/g, '('],
      [/[\s,]{1,4}\)/g, ')'],
      [/\(\)/g, ''],
    ],
  },
  {
    // A missing space: "3.Sails", "Note:It sank", "rope,oars".
    trigger: /[,:!?…][A-Za-zÀ-ž]|[\d.]\.[A-Za-zÀ-ӿ]/,
    rules: [
      [/^(\d\d?\.)(?=[A-ZÀ-ÞΑ-ΩА-Я])/g, '$1 '],
      [/([a-zà-ž]{2}[:!?])(?=[A-ZÀ-Þ][A-Za-zà-ž ])/g, '$1 '],
      [/([a-zà-ž]{2}(?:,|…|\.{3}))(?=[A-Za-zÀ-ž])/g, '$1 '],
    ],
  },
  {
    // Repeated marks: "?!", ". . ." and "..".
    trigger: /[!?][!?.]|\. ?\./,
    rules: [
      [/([!?])(?:[!?]+|\.(?!\.))/g, '$1'],
      [/\.{4,}|(?:\. ){2,}\.|…\.+/g, '…'],
      [/(?<=\w)\.\.(?= [^a-z]|$)/g, '.'],
    ],
  },
  {
    trigger: /\s[\s.,;:!?]|[^\S ]|[,:;(][,.:]|^[^A-Za-z"“„1-9]|[^\w.!?:"”)]$/,
    rules: [
      [/^0(?=\d\. )/g, ''],
      [/\s+/g, ' '],
      [/ (?=[.,](?:\s|$))/g, ''],
      [/([,:;]),+|,(?=\.$|:)/g, '$1'],
      // A separator, a bullet or an ellipsis at the start, and a separator or an arrow at the end.
      [/^(?:[\s,:>·–—…]|\.{3}|\. |[-+»›] (?!.*[«‹])){1,12}/g, ''],
      [/(?:[\s>–—]|\s-|, ){1,12}$| »$(?<=^[^«]*)/g, ''],
    ],
  },
];
