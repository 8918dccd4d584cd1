import { applyReplacements } from './applyReplacements';
import { expandShorthand } from './expandShorthand';

const URL_PATTERN =
  /\b(?:https?:\/\/(?:www\.)?|www\.|(?=[a-z\d.-]{1,60}\.(?:com|org|net|gov|edu|ly|de)\/\S*[\d?=_-]))([\w-]+(?:\.[\w-]+)*)(?:\S*[\w/=])?/gi;
const EMOJI_PATTERN =
  /\p{Extended_Pictographic}\ufe0f?\u200d?|[\u{1f1e6}-\u{1f1ff}]|[\u{1f3fb}-\u{1f3ff}]\u200d?/gu;
const SPEAKABLE_PATTERN = /[\p{L}\p{N}]/u;
/** Most sentences have only such characters, and no replacement applies to them. */
const PLAIN_TEXT_PATTERN = /^["“„]?[a-z\d](?:[a-zà-ÿß\d,'’"“”„%]| (?![ .,])|[.?!-](?![.?!-]))*$/i;

/** What is there for the eye only. */
// prettier-ignore
const REMOVALS: [RegExp, string][] = [
  // Punctuation that the publisher has encoded in UTF-8 twice.
  [/â\u0080[\u0098\u0099]|â€™/g, '’'], [/â\u0080[\u0093\u0094]|â€[“”]/g, '—'], [/â\u0082¬/g, '€'],
  [/â[\u0080-\u009f][\u0080-¿]|Â(?=\s|$)/g, ''],
  [/[\u0080-\u009f\u00ad\u200b\u200e\u200f\u2060-\u2069\ufeff®™℠]|^\u200d/g, ''],
  [/[;,]? ?\b(?:doi: ?10\.[^\s)]*\w|ISBN(?:-1[03])?:? ?[\d-]{9,16}[\dX])/gi, ''],
  [/\b(?:pic\.twitter\.com|https?:\/\/t\.co)\/\w+/g, ''],
  [/ ?[(<[]https?:\/\/[^\s)>\]]+[)>\]]/g, ''],
  [EMOJI_PATTERN, ' '],
  [/(?<=^|[\s.!])(?:[:;]-?[()DPp]+|<3|\^\^|xD)(?=$|[\s.,!])/g, ''],
  // Footnote marks, and the marks of editors and publishing systems.
  [/ ?\[(?:(?:note )?\d{1,3}(?:[,–-] ?\d{1,3})*|citation needed|edit|bearbeiten[^\]]*)\]|[†‡↩]|(?<=[.,;:!?”"])[⁰¹²³⁴-⁹]+/gi, ''],
  [/\[\/[a-z_]+\]|\[[a-z_]+ [a-z_]+=[^\]]*\]|<\/?(?:a|b|i|p|br|div|em|img|span|strong)(?: [a-z-]+=[^<>]*| ?\/)>|<\/[a-z]+>/g, ''],
  [/[[(] ?(?:…|\.{3}) ?[\])]/g, '…'],
  [/ ?\([⌘⌥⇧⌃]\)|[(（]来源：[^)）]{1,30}[)）]/g, ''],
  // Citations, stock symbols, and asides about links and pictures.
  [/ ?\((?:(?:see |e\.g\.,? |vgl\. )?[A-Z][A-Za-zÀ-ž’'-]+(?: et al\.?,?| (?:&|and) [A-Z][A-Za-zÀ-ž’'-]+,?|,) (?:19|20)\d\d[a-z]?(?:[,:] ?(?:pp?\.|S\.)? ?[\d–-]+)?(?:; )?)+\)/g, ''],
  [/ ?\((?:(?:NYSE|NASDAQ|Nasdaq|TSX|LSE|ASX|OTC)\w*: ?[\w.]+|[A-Z\d]{1,6}\.[A-Z]{1,2})\)/g, ''],
  [/,? ?\(?opens (?:in )?(?:a )?new (?:tab|window)\)?| ?[([](?:pdf|link|source|read more|pictured[^()]{0,20}|(?:photo|image|foto|bild)(?: credit)?:[^()]{1,60})[)\]]/gi, ''],
];

/** Symbols that a voice would name, and the punctuation that their removal leaves behind. */
// prettier-ignore
const SYMBOL_REPLACEMENTS: [RegExp, string][] = [
  [/(?<=\d) ?\* ?(?=\d)/g, ' × '],
  // German marks a word for all genders as "Leser*innen", spoken with a short break.
  [/(?<=\p{Ll})[*:_](?=in(?:nen)?\b)/gu, '-'],
  [/(?<=\d) ?~ ?(?=\d)/g, '–'],
  [/[*`]+|^#+ |(?<=^|\s)#(?=\p{L})/gu, ''],
  [/<([a-z][^<>]{0,60})>(?=\w)/gi, ' $1 '], [/<([a-z][^<>]{0,60})>/gi, ' $1'],
  [/[-–—=_~+#]{3,}|--/g, ' – '],
  [/[_~]+|(?<=^\d{1,2}\.|\p{Ll}{2}:)(?=\p{Lu}\p{L})/gu, ' '],
  [/^0(?=\d\. )/g, ''],
  [/\$ (?=\d)/g, '$'],
  [/ ?(?:[-=]+>|[|¦•●▪■□◆►▶▸→⇒➔➜➤←↓✓✗★☆※]+|>>+|<<+) ?| [·›>] /g, ', '],
  [/([!?])[!?]+/g, '$1'],
  [/\.{4,}|(?:\. ){2,}\./g, '…'],
  [/\(\s*[,;]?\s*\)|\[\s*\]/g, ''],
  [/\s+/g, ' '],
  [/ (?=[.,](?:\s|$))/g, ''],
  [/([,:;]),+|,(?=\.$)/g, '$1'],
  [/^(?:[\s,>·–—]|[-+»›] (?!.*[«‹]))+|(?:[\s>–—]|\s-|, )+$| »$(?<=^[^«]*)/g, ''],
];

/**
 * Rewrites what a voice would spell out or misread. Of a URL, only the host remains. Returns an
 * empty string if `sentence` has nothing else to say.
 */
export function cleanSpokenText(sentence: string, language: string): string {
  if (PLAIN_TEXT_PATTERN.test(sentence) && !sentence.includes('www.')) {
    return expandShorthand(sentence, language);
  }
  const text = applyReplacements(sentence, REMOVALS);
  if (!isSpeakable(text.replace(URL_PATTERN, ''))) return '';
  const words = expandShorthand(text.replace(URL_PATTERN, '$1'), language);
  return applyReplacements(words, SYMBOL_REPLACEMENTS);
}

export function isSpeakable(text: string): boolean {
  return SPEAKABLE_PATTERN.test(text);
}
